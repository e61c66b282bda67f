import {
  create,
  type StateCreator,
  type StoreApi,
  type UseBoundStore,
} from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { storeStorage } from "@/db/store-storage";

const storeLoaders: (() => unknown)[] = [];

/**
 * Creates a zustand store whose state, apart from `actions`, is written to the signed-in account's
 * database on each change. `name` and the state's shape are a stored format: change either only
 * together with a database migration.
 */
function createAccountStore<State extends { actions: object }>(
  name: string,
  createState: StateCreator<State>
): UseBoundStore<StoreApi<State>> {
  let initialState: State;
  const useStore = create<State>()(
    persist(
      (set, get, store) => {
        initialState = createState(set, get, store);
        return initialState;
      },
      {
        name,
        storage: createJSONStorage(() => storeStorage),
        partialize: ({ actions, ...state }) => state,
        // Starting from the initial state drops whatever the previous account left in memory.
        merge: (storedState) => ({
          ...initialState,
          ...(storedState as Partial<State>),
        }),
      }
    )
  );
  storeLoaders.push(() => useStore.persist.rehydrate());
  return useStore;
}

/** Loads every account store from the open database, or resets them when none is open. */
function reloadAccountStores(): void {
  for (const loadStore of storeLoaders) loadStore();
}

export { createAccountStore, reloadAccountStores };
