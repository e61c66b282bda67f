import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import type { Schemas } from "@/api/types";

import { type CalendarDate, toCalendarDate } from "./calendar-date";
import { findNextScheduledDate, getScheduledItems } from "./schedule";

/** A local time as `HH:mm`. String order is chronological order. */
type TimeOfDay = string;

type ReminderPlanInput = {
  program: Schemas["Program"] | null;
  /** In ascending order. */
  times: TimeOfDay[];
  now: Date;
  isTodayFinishedAndSent: boolean;
};

/** iOS keeps at most this many scheduled notifications per app. */
const MAX_REMINDER_COUNT = 64;
/** A date without a daylight-saving change, on which every time of day exists. */
const REFERENCE_DATE = "2024-01-10";

function parseTimeOfDay(
  time: TimeOfDay,
  date: CalendarDate = REFERENCE_DATE
): Date {
  return parseISO(`${date}T${time}`);
}

function toTimeOfDay(instant: Date): TimeOfDay {
  return format(instant, "HH:mm");
}

/** Returns the instants of the upcoming reminders in the phone's time zone, earliest first. */
function planReminders({
  program,
  times,
  now,
  isTodayFinishedAndSent,
}: ReminderPlanInput): Date[] {
  if (!program || times.length === 0) return [];

  const today = toCalendarDate(now);
  const isDueToday =
    !isTodayFinishedAndSent && getScheduledItems(program, today).length > 0;
  const instants: Date[] = [];
  let date = isDueToday ? today : findNextScheduledDate(program, today);
  while (date !== null && instants.length < MAX_REMINDER_COUNT) {
    for (const time of times) {
      const instant = parseTimeOfDay(time, date);
      if (instant > now) instants.push(instant);
    }
    date = findNextScheduledDate(program, date);
  }
  return instants.slice(0, MAX_REMINDER_COUNT);
}

export type { TimeOfDay };
export { parseTimeOfDay, planReminders, toTimeOfDay };
