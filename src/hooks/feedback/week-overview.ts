import type { Schemas } from "@/api/types";
import { useStoredChecklists } from "@/context/checklist-store";
import { useQueuedFeedback } from "@/hooks/sync/outbox";
import type { Checklist } from "@/utils/checklist";
import { buildWeekOverview, type DayOverview } from "@/utils/week-overview";

import { useAdherence } from "./adherence";

function useWeekOverview(
  program: Schemas["Program"],
  todayChecklist: Checklist
): DayOverview[] {
  const adherenceDays = useAdherence(program.patientId, 7).data?.days ?? [];
  const storedChecklists = useStoredChecklists();
  const queuedDates = useQueuedFeedback().map(({ request }) => request.date);

  return buildWeekOverview({
    program,
    todayChecklist,
    storedChecklists,
    adherenceDays,
    queuedDates,
  });
}

export { useWeekOverview };
