import { drizzle } from "drizzle-orm/expo-sqlite";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import { File } from "expo-file-system";
import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseAsync,
} from "expo-sqlite";

type Database = BaseSQLiteDatabase<"sync", unknown>;
type DatabaseConnection = { database: Database; close: () => Promise<void> };

type DatabaseDriver = {
  /** Opens or creates `fileName`. `hexKey` is the 32-byte encryption key. */
  openFile: (fileName: string, hexKey: string) => Promise<DatabaseConnection>;
  /** Does nothing when `fileName` does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
};

const databaseDriver: DatabaseDriver = {
  async openFile(fileName, hexKey) {
    const client = await openDatabaseAsync(fileName);
    // SQLCipher takes the x'…' form as a raw key and skips key derivation.
    await client.execAsync(`PRAGMA key = "x'${hexKey}'"`);
    // Writes block the JavaScript thread, and this mode needs the fewest disk flushes for each.
    await client.execAsync("PRAGMA journal_mode = WAL");
    return { database: drizzle(client), close: () => client.closeAsync() };
  },

  async deleteFile(fileName) {
    const file = new File(`file://${defaultDatabaseDirectory}`, fileName);
    if (file.exists) await deleteDatabaseAsync(fileName);
  },
};

export type { Database, DatabaseConnection, DatabaseDriver };
export { databaseDriver };
