import type { ExerciseFormValues } from "@/utils/exercise-form";

import { createAccountStore } from "./account-store";

/** A custom exercise, or an edit of one, that has not reached the server yet. */
type ExerciseDraft = {
  /** The exercise's id. The device generates it for a new one, so a retry creates no duplicate. */
  id: string;
  isNew: boolean;
  values: ExerciseFormValues;
  /** Why the last upload failed. Null if it was canceled or interrupted. */
  errorCode: string | null;
};

type ExerciseDraftState = { drafts: ExerciseDraft[] };

type ExerciseDraftActions = {
  storeDraft: (draft: ExerciseDraft) => void;
  removeDraft: (draftId: string) => void;
};

const INITIAL_STATE: ExerciseDraftState = { drafts: [] };

const useExerciseDraftStore = createAccountStore<
  ExerciseDraftState & { actions: ExerciseDraftActions }
>("exercise-drafts", (set) => ({
  ...INITIAL_STATE,
  actions: {
    storeDraft: (draft) =>
      set(({ drafts }) => ({
        drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)],
      })),
    removeDraft: (draftId) =>
      set(({ drafts }) => ({
        drafts: drafts.filter(({ id }) => id !== draftId),
      })),
  },
}));

const exerciseDraftActions = useExerciseDraftStore.getState().actions;

function getExerciseDraft(
  draftId: string | undefined
): ExerciseDraft | undefined {
  return useExerciseDraftStore
    .getState()
    .drafts.find(({ id }) => id === draftId);
}

function useExerciseDrafts(): ExerciseDraft[] {
  return useExerciseDraftStore(({ drafts }) => drafts);
}

export { exerciseDraftActions, getExerciseDraft, useExerciseDrafts };
export type { ExerciseDraft };
