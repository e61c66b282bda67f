import { eq, sql } from "drizzle-orm";
import type { StateStorage } from "zustand/middleware";

import type { Database } from "@/device/database-driver";

import { getDatabase, isDatabaseOpen } from "./account-database";
import { storeStates } from "./schema/store-states";

type UpsertStatement = {
  run: (row: typeof storeStates.$inferInsert) => unknown;
};

const upsertStatements = new WeakMap<Database, UpsertStatement>();

function prepareUpsertStatement(database: Database): UpsertStatement {
  return database
    .insert(storeStates)
    .values({ name: sql.placeholder("name"), state: sql.placeholder("state") })
    .onConflictDoUpdate({
      target: storeStates.name,
      set: { state: sql`excluded.state` },
    })
    .prepare();
}

/**
 * Drizzle's Expo driver finalizes no statement, so each one holds its parameters in native memory
 * until the database closes. A draft is written on every keystroke and must reuse one.
 */
function getUpsertStatement(database: Database): UpsertStatement {
  const statement =
    upsertStatements.get(database) ?? prepareUpsertStatement(database);
  upsertStatements.set(database, statement);
  return statement;
}

/** zustand storage in the open database. While signed out it is empty and drops writes. */
const storeStorage: StateStorage = {
  getItem(name) {
    if (!isDatabaseOpen()) return null;
    const [row] = getDatabase()
      .select()
      .from(storeStates)
      .where(eq(storeStates.name, name))
      .all();
    return row?.state ?? null;
  },

  setItem(name, state) {
    if (!isDatabaseOpen()) return;
    getUpsertStatement(getDatabase()).run({ name, state });
  },

  removeItem(name) {
    getDatabase().delete(storeStates).where(eq(storeStates.name, name)).run();
  },
};

export { storeStorage };
