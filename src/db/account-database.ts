import type { ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import { getRandomBytesAsync } from "expo-crypto";

import type { Database, DatabaseConnection } from "@/device/database-driver";
import { getDevice } from "@/device/services";

import migrations from "./migrations/migrations";

const KEY_BYTE_COUNT = 32;

let connection: DatabaseConnection | null = null;

function getFileName(userId: string): string {
  return `${userId}.db`;
}

function getKeyName(userId: string): string {
  return `database-key.${userId}`;
}

async function loadOrCreateKey(userId: string): Promise<string> {
  const { databaseDriver, secureStorage } = getDevice();
  const storedKey = await secureStorage.getItem(getKeyName(userId));
  if (storedKey) return storedKey;

  // A file without a key was restored from another phone's backup and is unreadable.
  await databaseDriver.deleteFile(getFileName(userId));
  const bytes = await getRandomBytesAsync(KEY_BYTE_COUNT);
  const hexKey = Array.from(bytes, (byte) =>
    byte.toString(16).padStart(2, "0")
  ).join("");
  await secureStorage.setItem(getKeyName(userId), hexKey);
  return hexKey;
}

/** Opens and migrates the database of `userId`. One database is open at a time. */
async function openDatabase(userId: string): Promise<Database> {
  const hexKey = await loadOrCreateKey(userId);
  connection = await getDevice().databaseDriver.openFile(
    getFileName(userId),
    hexKey
  );
  // The migrator's type names the Expo driver, but it uses only the synchronous SQLite dialect.
  await migrate(connection.database as ExpoSQLiteDatabase, migrations);
  return connection.database;
}

function isDatabaseOpen(): boolean {
  return connection !== null;
}

function getDatabase(): Database {
  if (!connection)
    throw new Error("getDatabase was called with no signed-in account");
  return connection.database;
}

async function closeDatabase(): Promise<void> {
  const closingConnection = connection;
  connection = null;
  await closingConnection?.close();
}

async function deleteDatabase(userId: string): Promise<void> {
  await getDevice().secureStorage.deleteItem(getKeyName(userId));
  await getDevice().databaseDriver.deleteFile(getFileName(userId));
}

export {
  closeDatabase,
  deleteDatabase,
  getDatabase,
  isDatabaseOpen,
  openDatabase,
};
