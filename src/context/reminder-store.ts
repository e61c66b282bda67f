import type { TimeOfDay } from "@/utils/reminder-plan";

import { createAccountStore } from "./account-store";

type ReminderSettings = {
  isEnabled: boolean;
  /** Distinct and in ascending order. */
  times: TimeOfDay[];
  isOfferDismissed: boolean;
};

type ReminderActions = {
  setIsEnabled: (isEnabled: boolean) => void;
  setTimes: (times: TimeOfDay[]) => void;
  dismissOffer: () => void;
};

const INITIAL_STATE: ReminderSettings = {
  isEnabled: false,
  times: ["18:00"],
  isOfferDismissed: false,
};

const useReminderStore = createAccountStore<
  ReminderSettings & { actions: ReminderActions }
>("reminders", (set) => ({
  ...INITIAL_STATE,
  actions: {
    setIsEnabled: (isEnabled) => set({ isEnabled, isOfferDismissed: true }),
    setTimes: (times) => set({ times: [...new Set(times)].sort() }),
    dismissOffer: () => set({ isOfferDismissed: true }),
  },
}));

const reminderActions = useReminderStore.getState().actions;

function useReminderSettings(): ReminderSettings {
  return useReminderStore();
}

export { reminderActions, useReminderSettings };
