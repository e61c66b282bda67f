import { createCrashReporter } from "./crash-reporter";
import { createDatabaseDriver } from "./database-driver";
import { createFileStorage } from "./file-storage";
import { createNotificationScheduler } from "./notification-scheduler";
import { createPrinter } from "./printer";
import { createVideoCompressor } from "./video-compressor";

function createSecureStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

/** A new phone with empty storage. Tests reach it through `getDevice()`. */
function createFakeDevice() {
  return {
    apiUrl: "https://api.muruna.test",
    crashReporter: createCrashReporter(),
    databaseDriver: createDatabaseDriver(),
    DatePicker: "DatePicker",
    fileStorage: createFileStorage(),
    mediaPicker: { pickMedia: jest.fn(async () => []) },
    notificationScheduler: createNotificationScheduler(),
    openSystemSettings: jest.fn(async () => {}),
    printer: createPrinter(),
    secureStorage: createSecureStorage(),
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    videoCompressor: createVideoCompressor(),
  };
}

export { createFakeDevice };
