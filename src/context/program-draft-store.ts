import { useShallow } from "zustand/react/shallow";

import type { Schemas } from "@/api/types";
import {
  toDraftExercise,
  type DraftItem,
  type ProgramDraft,
} from "@/utils/program-draft";

import { createAccountStore } from "./account-store";

type DraftActions = {
  /** Makes `draft` the open one, in place of any other draft for the same patient. */
  openDraft: (draft: ProgramDraft) => void;
  removeDraft: (programId: string) => void;
  removeUnchangedDrafts: () => void;
  /** Updates the drafts' copies of `exercises`. This is not an unsaved change. */
  refreshExercises: (exercises: Schemas["Exercise"][]) => void;
  // The remaining actions edit the open draft.
  updateDraft: (changes: Partial<ProgramDraft>) => void;
  updateItem: (itemId: string, changes: Partial<DraftItem>) => void;
  updateItems: (getChanges: (item: DraftItem) => Partial<DraftItem>) => void;
  insertItem: (item: DraftItem, index: number) => void;
  moveItem: (fromIndex: number, toIndex: number) => void;
  removeItem: (itemId: string) => void;
};

type DraftState = {
  /** At most one for each patient, so that turning to the next one loses nothing. The first is open. */
  drafts: ProgramDraft[];
};

const INITIAL_STATE: DraftState = { drafts: [] };

const useDraftStore = createAccountStore<
  DraftState & { actions: DraftActions }
>("program-drafts", (set, get) => {
  function updateDraft(changes: Partial<ProgramDraft>): void {
    const [openDraft, ...otherDrafts] = get().drafts;
    if (!openDraft) return;
    const updatedDraft = { ...openDraft, ...changes, hasUnsavedChanges: true };
    set({ drafts: [updatedDraft, ...otherDrafts] });
  }

  function copyItems(): DraftItem[] {
    return [...(get().drafts[0]?.items ?? [])];
  }

  const actions: DraftActions = {
    openDraft(draft) {
      const otherDrafts = get().drafts.filter(
        ({ patient, hasUnsavedChanges }) =>
          hasUnsavedChanges && patient.id !== draft.patient.id
      );
      set({ drafts: [draft, ...otherDrafts] });
    },
    removeDraft(programId) {
      set({
        drafts: get().drafts.filter((draft) => draft.programId !== programId),
      });
    },
    removeUnchangedDrafts() {
      set({ drafts: get().drafts.filter((draft) => draft.hasUnsavedChanges) });
    },
    refreshExercises(exercises) {
      function refreshItem(item: DraftItem): DraftItem {
        const exercise = exercises.find(({ id }) => id === item.exercise.id);
        return exercise ?
            { ...item, exercise: toDraftExercise(exercise) }
          : item;
      }
      set({
        drafts: get().drafts.map((draft) => ({
          ...draft,
          items: draft.items.map(refreshItem),
        })),
      });
    },
    updateDraft,
    updateItem(itemId, changes) {
      actions.updateItems(({ id }) => (id === itemId ? changes : {}));
    },
    updateItems(getChanges) {
      updateDraft({
        items: copyItems().map((item) => ({ ...item, ...getChanges(item) })),
      });
    },
    insertItem(item, index) {
      const items = copyItems();
      items.splice(index, 0, item);
      updateDraft({ items });
    },
    moveItem(fromIndex, toIndex) {
      const items = copyItems();
      const movedItems = items.splice(fromIndex, 1);
      items.splice(toIndex, 0, ...movedItems);
      updateDraft({ items });
    },
    removeItem(itemId) {
      updateDraft({ items: copyItems().filter(({ id }) => id !== itemId) });
    },
  };
  return { ...INITIAL_STATE, actions };
});

const draftActions = useDraftStore.getState().actions;

function getOpenDraft(): ProgramDraft | undefined {
  return useDraftStore.getState().drafts[0];
}

/**
 * Returns `select` of the open draft, or undefined when none is open. The result is compared
 * shallowly, so a component renders again only when a value that it selected has changed.
 */
function useOpenDraft<Selection>(
  select: (draft: ProgramDraft) => Selection
): Selection | undefined {
  return useDraftStore(
    useShallow(({ drafts: [openDraft] }) => openDraft && select(openDraft))
  );
}

function useHasOpenDraft(): boolean {
  return useDraftStore(({ drafts }) => drafts.length > 0);
}

function useDraftItem(itemId: string): DraftItem | undefined {
  return useOpenDraft(({ items }) => items.find(({ id }) => id === itemId));
}

function useIsExerciseInDraft(exerciseId: string): boolean {
  return !!useOpenDraft(({ items }) =>
    items.some(({ exercise }) => exercise.id === exerciseId)
  );
}

function selectUnsavedDraft(
  { drafts }: DraftState,
  patientId: string
): ProgramDraft | undefined {
  return drafts.find(
    ({ patient, hasUnsavedChanges }) =>
      hasUnsavedChanges && patient.id === patientId
  );
}

function getUnsavedDraft(patientId: string): ProgramDraft | undefined {
  return selectUnsavedDraft(useDraftStore.getState(), patientId);
}

function useUnsavedDraft(patientId: string): ProgramDraft | undefined {
  return useDraftStore((state) => selectUnsavedDraft(state, patientId));
}

export {
  draftActions,
  getOpenDraft,
  getUnsavedDraft,
  useDraftItem,
  useHasOpenDraft,
  useIsExerciseInDraft,
  useOpenDraft,
  useUnsavedDraft,
};
