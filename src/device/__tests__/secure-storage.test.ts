import * as SecureStore from "expo-secure-store";

import { secureStorage } from "../secure-storage";

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

it("stores an item so that no backup restores it to another phone", async () => {
  await secureStorage.setItem("tokens", "value");

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("tokens", "value", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});

it("returns a stored item", async () => {
  await secureStorage.setItem("tokens", "value");

  expect(await secureStorage.getItem("tokens")).toBe("value");
});

it("returns null for a deleted item", async () => {
  await secureStorage.setItem("tokens", "value");

  await secureStorage.deleteItem("tokens");

  expect(await secureStorage.getItem("tokens")).toBeNull();
});
