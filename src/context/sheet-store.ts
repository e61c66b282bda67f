import { create } from "zustand";

type SheetState = { openSheetCount: number };

const INITIAL_STATE: SheetState = { openSheetCount: 0 };

const useSheetStore = create<SheetState>(() => INITIAL_STATE);

function changeOpenSheetCount(delta: number): void {
  useSheetStore.setState(({ openSheetCount }) => ({
    openSheetCount: openSheetCount + delta,
  }));
}

/** Counts a sheet as open until the returned function is called. */
function registerOpenSheet(): () => void {
  changeOpenSheetCount(1);
  return () => changeOpenSheetCount(-1);
}

function useHasOpenSheet(): boolean {
  return useSheetStore(({ openSheetCount }) => openSheetCount > 0);
}

export { registerOpenSheet, useHasOpenSheet };
