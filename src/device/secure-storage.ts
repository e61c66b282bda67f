import { randomUUID } from "expo-crypto";
import * as SecureStore from "expo-secure-store";

import { getFile } from "./file-storage";

type SecureStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
};

function loadOrCreateInstallationId(): string {
  const file = getFile("installation-id");
  if (!file.exists) file.write(randomUUID());
  return file.textSync();
}

function getOptions(): SecureStore.SecureStoreOptions {
  return {
    // iOS keeps keychain items after an uninstall. They must not sign the next installation in.
    keychainService: loadOrCreateInstallationId(),
    // THIS_DEVICE_ONLY keeps tokens and database keys out of backups.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  };
}

const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, getOptions()),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, getOptions()),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, getOptions()),
};

export type { SecureStorage };
export { secureStorage };
