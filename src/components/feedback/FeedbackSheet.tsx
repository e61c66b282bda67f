import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Sheet } from "@/components/ui/Sheet";
import { feedbackDraftActions } from "@/context/feedback-draft-store";
import { useToday } from "@/hooks/app/today";
import { useFeedbackForm } from "@/hooks/feedback/feedback-form";
import { useFeedbackSubmission } from "@/hooks/feedback/feedback-submission";
import type { CalendarDate } from "@/utils/calendar-date";
import type { FeedbackAnswers } from "@/utils/feedback-form";

import { MissingScoreNotice } from "./MissingScoreNotice";
import { ScoreField } from "./ScoreField";

type FeedbackSheetProps = {
  date: CalendarDate;
  onClose: () => void;
  /** Runs after `onClose` when the feedback was queued. */
  onSubmit?: () => void;
};

/** The feedback form for `date`. It is open while it is mounted, and closing it keeps the answers. */
function FeedbackSheet({
  date,
  onClose,
  onSubmit,
}: FeedbackSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const isToday = useToday() === date;
  const { control, handleSubmit } = useFeedbackForm(date);
  const submission = useFeedbackSubmission(date);
  const isSubmittedRef = useRef(false);

  if (!submission) return null;
  const { counts, submitFeedback } = submission;

  function submitAnswers(answers: FeedbackAnswers): void {
    // The button can be pressed again while the sheet slides out.
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    submitFeedback(answers);
    feedbackDraftActions.removeDraft(date);
    void notificationAsync(NotificationFeedbackType.Success);
    onClose();
    onSubmit?.();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(
        isToday ? "today.feedback.title" : "today.feedback.yesterdayTitle"
      )}
      subtitle={t("today.completedOfScheduled", {
        completedCount: counts.completedCount,
        count: counts.scheduledCount,
      })}
      footer={
        <>
          <MissingScoreNotice control={control} />
          <Button
            label={t("today.feedback.send")}
            onPress={() => void handleSubmit(submitAnswers)()}
          />
        </>
      }
    >
      <ScoreField control={control} name="pain" />
      <ScoreField control={control} name="difficulty" />
      <FormTextField
        control={control}
        name="comment"
        label={t("today.feedback.comment")}
        placeholder={t("today.feedback.commentPlaceholder")}
        isOptional
        multiline
      />
    </Sheet>
  );
}

export { FeedbackSheet };
