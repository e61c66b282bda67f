import { eq } from "drizzle-orm";
import { createStore, type StoreApi, useStore } from "zustand";

import {
  outboxEntries,
  type OutboxEntry,
  type OutboxPayload,
} from "@/db/schema/outbox-entries";
import type { Database } from "@/device/database-driver";

import { useAccount } from "./account-context";
import type { Account } from "./account-data";

type EntryChanges = Partial<Pick<OutboxEntry, "payload" | "errorCode">>;

type OutboxState = {
  /** The rows of the outbox table, oldest first. */
  entries: OutboxEntry[];
  actions: {
    insertEntry: (payload: OutboxPayload) => void;
    updateEntry: (id: string, changes: EntryChanges) => void;
    deleteEntry: (id: string) => void;
  };
};

/** The error code of an entry that keeps failing although the server has not refused it. */
const DEFERRED_ERROR_CODE = "delivery_deferred";

const storesByAccount = new WeakMap<Account, StoreApi<OutboxState>>();

/** Each action writes to `database` first, so the state never holds an entry that a restart loses. */
function createOutboxStore(database: Database): StoreApi<OutboxState> {
  function selectEntries(): OutboxEntry[] {
    return database
      .select()
      .from(outboxEntries)
      .orderBy(outboxEntries.sequence)
      .all();
  }

  return createStore<OutboxState>((set) => ({
    entries: selectEntries(),
    actions: {
      insertEntry(payload) {
        database
          .insert(outboxEntries)
          .values({ id: payload.request.id, payload })
          .run();
        set({ entries: selectEntries() });
      },

      updateEntry(id, changes) {
        database
          .update(outboxEntries)
          .set(changes)
          .where(eq(outboxEntries.id, id))
          .run();
        set({ entries: selectEntries() });
      },

      deleteEntry(id) {
        database.delete(outboxEntries).where(eq(outboxEntries.id, id)).run();
        set({ entries: selectEntries() });
      },
    },
  }));
}

function getOutboxStore(account: Account): StoreApi<OutboxState> {
  const store =
    storesByAccount.get(account) ?? createOutboxStore(account.database);
  storesByAccount.set(account, store);
  return store;
}

function getOutbox(account: Account): OutboxState {
  return getOutboxStore(account).getState();
}

function useOutboxEntries(): OutboxEntry[] {
  return useStore(getOutboxStore(useAccount()), (state) => state.entries);
}

export { DEFERRED_ERROR_CODE, getOutbox, getOutboxStore, useOutboxEntries };
