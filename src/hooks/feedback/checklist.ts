import { useStoredChecklist } from "@/context/checklist-store";
import { useOwnPatientId } from "@/context/user-context";
import { useActiveProgram, usePrograms } from "@/hooks/programs/programs";
import type { CalendarDate } from "@/utils/calendar-date";
import { buildChecklist, type Checklist } from "@/utils/checklist";

import { useDailyFeedback } from "./daily-feedback";

/** Returns the signed-in patient's checks for `date`, or null without an active program. */
function useChecklist(date: CalendarDate): Checklist | null {
  const patientId = useOwnPatientId();
  const program = useActiveProgram(patientId).data;
  const programs = usePrograms(patientId).data;
  const storedChecklist = useStoredChecklist(date);
  const { feedback } = useDailyFeedback(date);

  if (!program) return null;
  return buildChecklist({ date, program, storedChecklist, feedback, programs });
}

export { useChecklist };
