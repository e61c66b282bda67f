import { File } from "expo-file-system";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { databaseDriver } from "../database-driver";

jest.mock("expo-sqlite", () => ({
  // Both platforms give a path here, not a URI.
  defaultDatabaseDirectory: "/mock/document/SQLite",
  deleteDatabaseAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
}));

const client = { execAsync: jest.fn(), closeAsync: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  openDatabaseAsync.mockResolvedValue(client);
});

it("sets the raw SQLCipher key before any other statement", async () => {
  await databaseDriver.openFile("user.db", "0a1b");

  expect(client.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'0a1b'"`);
});

it("enables write-ahead logging", async () => {
  await databaseDriver.openFile("user.db", "0a1b");

  expect(client.execAsync).toHaveBeenCalledWith("PRAGMA journal_mode = WAL");
});

it("closes the native connection", async () => {
  const connection = await databaseDriver.openFile("user.db", "0a1b");

  await connection.close();

  expect(client.closeAsync).toHaveBeenCalledTimes(1);
});

it("deletes an existing database", async () => {
  new File("file:///mock/document/SQLite/user.db").create({
    intermediates: true,
  });

  await databaseDriver.deleteFile("user.db");

  expect(deleteDatabaseAsync).toHaveBeenCalledWith("user.db");
});

it("skips a missing database, for which expo-sqlite would throw", async () => {
  await databaseDriver.deleteFile("missing.db");

  expect(deleteDatabaseAsync).not.toHaveBeenCalled();
});
