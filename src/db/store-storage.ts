import { eq } from "drizzle-orm";
import type { StateStorage } from "zustand/middleware";

import { getDatabase, isDatabaseOpen } from "./account-database";
import { storeStates } from "./schema/store-states";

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
    getDatabase()
      .insert(storeStates)
      .values({ name, state })
      .onConflictDoUpdate({ target: storeStates.name, set: { state } })
      .run();
  },

  removeItem(name) {
    getDatabase().delete(storeStates).where(eq(storeStates.name, name)).run();
  },
};

export { storeStorage };
