import { drizzle } from "drizzle-orm/sql-js";
import { createStore, del, get, set } from "idb-keyval";
import initSqlJs from "sql.js";
import sqliteWasmUrl from "sql.js/dist/sql-wasm-browser.wasm";

import type { DatabaseDriver } from "@/device/database-driver";

const store = createStore("databases", "files");

/**
 * Unencrypted SQLite in memory, copied to IndexedDB after each write.
 * expo-sqlite's synchronous API, which Drizzle uses, truncates results in a browser.
 */
const databaseDriver: DatabaseDriver = {
  async openFile(fileName) {
    const sqlJs = await initSqlJs({ locateFile: () => sqliteWasmUrl });
    const client = new sqlJs.Database(await get<Uint8Array>(fileName, store));
    let pendingSave: Promise<void> | null = null;

    // Statements and transactions are synchronous, so the microtask runs between them.
    function scheduleSave(query: string): void {
      if (query.startsWith("select")) return;
      pendingSave ??= Promise.resolve().then(() => {
        pendingSave = null;
        return set(fileName, client.export(), store);
      });
    }

    async function close(): Promise<void> {
      await pendingSave;
      client.close();
    }

    return {
      database: drizzle(client, { logger: { logQuery: scheduleSave } }),
      close,
    };
  },

  deleteFile: (fileName) => del(fileName, store),
};

export { databaseDriver };
