import { addCalendarDays, type CalendarDate } from "@/utils/calendar-date";
import {
  type Checklist,
  type ChecklistRow,
  replaceRow,
  type StoredChecklist,
  toStoredChecklist,
} from "@/utils/checklist";

import { createAccountStore } from "./account-store";

type ChecklistState = { checklists: StoredChecklist[] };
type ChecklistActions = {
  /** Stores `checklist` with `row` in place of the row of the same item. */
  saveRow: (checklist: Checklist, row: ChecklistRow) => void;
};

// The week at a glance reads this far back.
const RETENTION_DAY_COUNT = 7;

const INITIAL_STATE: ChecklistState = { checklists: [] };

const useChecklistStore = createAccountStore<
  ChecklistState & { actions: ChecklistActions }
>("checklists", (set) => ({
  ...INITIAL_STATE,
  actions: {
    saveRow(checklist, row) {
      const oldestDate = addCalendarDays(checklist.date, -RETENTION_DAY_COUNT);
      set(({ checklists }) => ({
        checklists: [
          ...checklists.filter(
            ({ date }) => date >= oldestDate && date !== checklist.date
          ),
          toStoredChecklist(replaceRow(checklist, row, Date.now())),
        ],
      }));
    },
  },
}));

const checklistActions = useChecklistStore.getState().actions;

function useStoredChecklists(): StoredChecklist[] {
  return useChecklistStore(({ checklists }) => checklists);
}

function useStoredChecklist(date: CalendarDate): StoredChecklist | undefined {
  return useChecklistStore(({ checklists }) =>
    checklists.find((checklist) => checklist.date === date)
  );
}

export { checklistActions, useStoredChecklist, useStoredChecklists };
