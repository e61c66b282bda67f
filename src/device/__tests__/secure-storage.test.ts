import * as SecureStore from "expo-secure-store";

import { fileStorage } from "../file-storage";
import { secureStorage } from "../secure-storage";

jest.mock("expo-secure-store", () => {
  const items = new Map();
  const getItemId = (key, options) => `${options.keychainService}/${key}`;
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
    getItemAsync: async (key, options) =>
      items.get(getItemId(key, options)) ?? null,
    setItemAsync: jest.fn(
      async (key, value, options) =>
        void items.set(getItemId(key, options), value)
    ),
    deleteItemAsync: async (key, options) =>
      void items.delete(getItemId(key, options)),
  };
});

it("stores an item so that no backup restores it to another phone", async () => {
  await secureStorage.setItem("tokens", "value");

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    "tokens",
    "value",
    expect.objectContaining({
      keychainAccessible: "afterFirstUnlockThisDeviceOnly",
    })
  );
});

it("returns a stored item", async () => {
  await secureStorage.setItem("tokens", "value");

  expect(await secureStorage.getItem("tokens")).toBe("value");
});

it("returns null for an item of an earlier installation", async () => {
  await secureStorage.setItem("tokens", "value");

  await fileStorage.deleteFile("installation-id");

  expect(await secureStorage.getItem("tokens")).toBeNull();
});

it("returns null for a deleted item", async () => {
  await secureStorage.setItem("tokens", "value");

  await secureStorage.deleteItem("tokens");

  expect(await secureStorage.getItem("tokens")).toBeNull();
});
