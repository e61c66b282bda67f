import { useToday } from "@/hooks/app/today";
import { isChecklistComplete } from "@/utils/checklist";

import { useChecklist } from "./checklist";
import { useDailyFeedback } from "./daily-feedback";

/** Feedback in the outbox counts as sent, since the patient has nothing left to do. */
function useIsTodayFinishedAndSent(): boolean {
  const today = useToday();
  const checklist = useChecklist(today);
  const { feedback } = useDailyFeedback(today);
  return !!feedback && !!checklist && isChecklistComplete(checklist);
}

export { useIsTodayFinishedAndSent };
