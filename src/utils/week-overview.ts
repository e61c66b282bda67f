import type { Schemas } from "@/api/types";

import {
  addCalendarDays,
  type CalendarDate,
  getDayOfWeek,
} from "./calendar-date";
import {
  type CompletionCounts,
  countCompletion,
  type StoredChecklist,
} from "./checklist";
import { getScheduledItems, isWithinProgram, listWeekDates } from "./schedule";

/** `inactive` is a date with nothing scheduled that lies outside the current program. */
type DayStatus = "completed" | "incomplete" | "upcoming" | "rest" | "inactive";

type DayOverview = CompletionCounts & { date: CalendarDate; status: DayStatus };

type WeekSources = {
  program: Schemas["Program"];
  todayChecklist: StoredChecklist;
  storedChecklists: StoredChecklist[];
  /** The server's figures, which are out of date while the phone is offline. */
  adherenceDays: Schemas["AdherenceDay"][];
  /** The dates whose feedback is still in the outbox. */
  queuedDates: CalendarDate[];
};

function isProgramInForce(
  program: Schemas["Program"],
  date: CalendarDate
): boolean {
  const isAssigned = program.assignedOn !== null && program.assignedOn <= date;
  return isAssigned && isWithinProgram(program, date);
}

function countDay(date: CalendarDate, sources: WeekSources): CompletionCounts {
  const { program, todayChecklist, queuedDates } = sources;
  if (date === todayChecklist.date) return countCompletion(todayChecklist);

  const serverDay = sources.adherenceDays.find((day) => day.date === date);
  if (serverDay?.hasFeedback && !queuedDates.includes(date)) return serverDay;

  const checklist = sources.storedChecklists.find((day) => day.date === date);
  if (checklist) return countCompletion(checklist);
  if (serverDay) return serverDay;

  const items =
    isProgramInForce(program, date) ? getScheduledItems(program, date) : [];
  return { completedCount: 0, scheduledCount: items.length };
}

function getDayStatus(
  date: CalendarDate,
  { completedCount, scheduledCount }: CompletionCounts,
  { program, todayChecklist }: WeekSources
): DayStatus {
  if (scheduledCount === 0)
    return isProgramInForce(program, date) ? "rest" : "inactive";
  if (date > todayChecklist.date) return "upcoming";
  return completedCount === scheduledCount ? "completed" : "incomplete";
}

/** Returns the week of `todayChecklist`, from Sunday to Saturday. */
function buildWeekOverview(sources: WeekSources): DayOverview[] {
  const today = sources.todayChecklist.date;
  const sunday = addCalendarDays(today, -getDayOfWeek(today));
  return listWeekDates(sunday).map((date) => {
    const { completedCount, scheduledCount } = countDay(date, sources);
    const counts = { completedCount, scheduledCount };
    return { ...counts, date, status: getDayStatus(date, counts, sources) };
  });
}

export type { DayOverview };
export { buildWeekOverview };
