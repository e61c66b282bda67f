import { randomUUID } from "expo-crypto";

import { useStoredChecklist } from "@/context/checklist-store";
import { useToday } from "@/hooks/app/today";
import { useEnqueueFeedback } from "@/hooks/sync/outbox";
import type { CalendarDate } from "@/utils/calendar-date";
import { type CompletionCounts, countCompletion } from "@/utils/checklist";
import type { FeedbackAnswers } from "@/utils/feedback-form";
import {
  buildFeedbackRequest,
  toCompletionReport,
} from "@/utils/feedback-request";

import { useChecklist } from "./checklist";
import { useDailyFeedback } from "./daily-feedback";

type FeedbackSubmission = {
  counts: CompletionCounts;
  submitFeedback: (answers: FeedbackAnswers) => void;
};

/** Returns null when `date` has no program that feedback could name. */
function useFeedbackSubmission(date: CalendarDate): FeedbackSubmission | null {
  const isToday = useToday() === date;
  const currentChecklist = useChecklist(date);
  const storedChecklist = useStoredChecklist(date);
  const { feedback } = useDailyFeedback(date);
  const enqueueFeedback = useEnqueueFeedback();

  // Checks keep their own revision once their date has passed or has nothing scheduled any more.
  const checklist =
    isToday && currentChecklist?.rows.length ?
      currentChecklist
    : (storedChecklist ?? currentChecklist);
  if (!checklist) return null;

  // New scores alone keep the entry's revision and completed items.
  const report =
    feedback && !currentChecklist?.isFeedbackOutdated ?
      feedback
    : toCompletionReport(checklist);

  function submitFeedback(answers: FeedbackAnswers): void {
    enqueueFeedback(
      buildFeedbackRequest({
        id: randomUUID(),
        report,
        answers,
        replacedFeedback: feedback,
        now: Date.now(),
      })
    );
  }

  return { counts: countCompletion(checklist), submitFeedback };
}

export { useFeedbackSubmission };
