import { createAccountStore } from "./account-store";

/** The program version whose changes the patient last acknowledged. */
type SeenRevision = { programId: string; version: number };
type SeenRevisionState = { revision: SeenRevision | null };
type SeenRevisionActions = { markAsSeen: (revision: SeenRevision) => void };

const INITIAL_STATE: SeenRevisionState = { revision: null };

const useSeenRevisionStore = createAccountStore<
  SeenRevisionState & { actions: SeenRevisionActions }
>("seen-revision", (set) => ({
  ...INITIAL_STATE,
  actions: { markAsSeen: (revision) => set({ revision }) },
}));

const seenRevisionActions = useSeenRevisionStore.getState().actions;

function useSeenRevision(): SeenRevision | null {
  return useSeenRevisionStore(({ revision }) => revision);
}

export { seenRevisionActions, useSeenRevision };
