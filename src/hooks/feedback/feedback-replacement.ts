import { useEffect, useEffectEvent, useRef } from "react";

import { useStoredChecklist } from "@/context/checklist-store";
import { useToday } from "@/hooks/app/today";
import type { StoredChecklist } from "@/utils/checklist";
import { toFeedbackAnswers } from "@/utils/feedback-request";

import { useChecklist } from "./checklist";
import { useDailyFeedback } from "./daily-feedback";
import { useFeedbackSubmission } from "./feedback-submission";

/** Queues a replacement with the same scores whenever today's checks differ from its feedback. */
function useFeedbackReplacement(): void {
  const today = useToday();
  const checklist = useChecklist(today);
  const storedChecklist = useStoredChecklist(today);
  const { feedback, refusedEntries } = useDailyFeedback(today);
  const submission = useFeedbackSubmission(today);
  const submittedChecklistRef = useRef<StoredChecklist>(undefined);
  // A replacement would discard the answers of a refused entry, so the patient resubmits those.
  const isReplacementDue =
    checklist?.isFeedbackOutdated && refusedEntries.length === 0;

  const queueReplacement = useEffectEvent((): void => {
    // One attempt for each change: a server that keeps its own entry must not cause a loop.
    if (!feedback || submittedChecklistRef.current === storedChecklist) return;
    submittedChecklistRef.current = storedChecklist;
    submission?.submitFeedback(toFeedbackAnswers(feedback));
  });

  useEffect(() => {
    if (isReplacementDue) queueReplacement();
  }, [isReplacementDue, storedChecklist]);
}

export { useFeedbackReplacement };
