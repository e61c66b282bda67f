import { addCalendarDays, type CalendarDate } from "@/utils/calendar-date";
import type { FeedbackAnswers } from "@/utils/feedback-form";

import { createAccountStore } from "./account-store";

type FeedbackDraft = { date: CalendarDate; answers: Partial<FeedbackAnswers> };
type FeedbackDraftState = { drafts: FeedbackDraft[] };
type FeedbackDraftActions = {
  saveDraft: (draft: FeedbackDraft) => void;
  removeDraft: (date: CalendarDate) => void;
};

const INITIAL_STATE: FeedbackDraftState = { drafts: [] };

const useFeedbackDraftStore = createAccountStore<
  FeedbackDraftState & { actions: FeedbackDraftActions }
>("feedback-drafts", (set) => ({
  ...INITIAL_STATE,
  actions: {
    saveDraft(draft) {
      // Feedback for an earlier date can no longer be submitted.
      const oldestDate = addCalendarDays(draft.date, -1);
      set(({ drafts }) => ({
        drafts: [
          ...drafts.filter(
            ({ date }) => date >= oldestDate && date !== draft.date
          ),
          draft,
        ],
      }));
    },
    removeDraft(date) {
      set(({ drafts }) => ({
        drafts: drafts.filter((draft) => draft.date !== date),
      }));
    },
  },
}));

const feedbackDraftActions = useFeedbackDraftStore.getState().actions;

function getDraftAnswers(
  date: CalendarDate
): Partial<FeedbackAnswers> | undefined {
  const { drafts } = useFeedbackDraftStore.getState();
  return drafts.find((draft) => draft.date === date)?.answers;
}

export { feedbackDraftActions, getDraftAnswers };
