import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import {
  feedbackDraftActions,
  getDraftAnswers,
} from "@/context/feedback-draft-store";
import type { CalendarDate } from "@/utils/calendar-date";
import { type FeedbackAnswers, feedbackSchema } from "@/utils/feedback-form";
import { toFeedbackAnswers } from "@/utils/feedback-request";

import { useDailyFeedback } from "./daily-feedback";

/** Starts from the draft for `date`, or else from its last answers. Each change saves the draft. */
function useFeedbackForm(date: CalendarDate): UseFormReturn<FeedbackAnswers> {
  const { feedback, refusedEntries } = useDailyFeedback(date);
  const lastRequest = refusedEntries.at(-1)?.request ?? feedback;
  const form = useForm<FeedbackAnswers>({
    resolver: zodResolver(feedbackSchema),
    defaultValues:
      getDraftAnswers(date) ??
      (lastRequest ? toFeedbackAnswers(lastRequest) : { comment: "" }),
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          feedbackDraftActions.saveDraft({ date, answers: values }),
      }),
    [date, subscribe]
  );

  return form;
}

export { useFeedbackForm };
