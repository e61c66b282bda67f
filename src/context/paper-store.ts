import { getLocales } from "expo-localization";

import { getDefaultPaper, type Paper } from "@/utils/pdf/paper";

import { createAccountStore } from "./account-store";

type PaperState = {
  paper: Paper | null;
  actions: { setPaper: (paper: Paper) => void };
};

const usePaperStore = createAccountStore<PaperState>("paper", (set) => ({
  paper: null,
  actions: { setPaper: (paper) => set({ paper }) },
}));

const paperActions = usePaperStore.getState().actions;

/** Returns the paper that the user last chose, or else the one of the phone's region. */
function usePaper(): Paper {
  const paper = usePaperStore((state) => state.paper);
  return paper ?? getDefaultPaper(getLocales()[0].regionCode);
}

export { paperActions, usePaper };
