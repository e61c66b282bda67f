import type { Schemas } from "@/api/types";
import { useOwnPatientId } from "@/context/user-context";
import { useQueuedFeedback } from "@/hooks/sync/outbox";
import type { CalendarDate } from "@/utils/calendar-date";

import { useFeedbackEntries } from "./feedback-entries";

type DailyFeedback = {
  /** The date's latest submission that the server has not refused. */
  feedback: Schemas["FeedbackCreateRequest"] | undefined;
  /** Whether `feedback` is still in the outbox. */
  isPending: boolean;
  refusedEntries: ReturnType<typeof useQueuedFeedback>;
};

/** Returns the signed-in patient's feedback for `date`, from the server and the outbox together. */
function useDailyFeedback(date: CalendarDate): DailyFeedback {
  const storedEntries = useFeedbackEntries(useOwnPatientId()).data;
  const queuedEntries = useQueuedFeedback().filter(
    ({ request }) => request.date === date
  );
  const pendingEntry = queuedEntries.findLast(({ errorCode }) => !errorCode);

  return {
    feedback:
      pendingEntry?.request ??
      storedEntries?.find((entry) => entry.date === date),
    isPending: pendingEntry !== undefined,
    refusedEntries: queuedEntries.filter(({ errorCode }) => errorCode),
  };
}

export { useDailyFeedback };
