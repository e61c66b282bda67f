import { drizzle } from "drizzle-orm/sql-js";
import initSqlJs from "sql.js";

/** Real SQLite in memory. A file keeps its content across `close`, and opens only with its key. */
function createDatabaseDriver() {
  const files = new Map();
  return {
    async openFile(fileName, hexKey) {
      const { Database } = await initSqlJs();
      if (!files.has(fileName))
        files.set(fileName, { hexKey, client: new Database() });
      const file = files.get(fileName);
      if (file.hexKey !== hexKey)
        throw new Error(`hexKey does not decrypt ${fileName}`);
      return { database: drizzle(file.client), close: async () => {} };
    },
    deleteFile: async (fileName) => void files.delete(fileName),
  };
}

export { createDatabaseDriver };
