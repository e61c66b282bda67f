import type { Schemas } from "@/api/types";

import {
  addCalendarDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getDayOfWeek,
} from "./calendar-date";

type Program = Schemas["Program"];

function isWithinProgram(
  { startDate, endDate }: Program,
  date: CalendarDate
): boolean {
  return startDate <= date && (endDate === null || date <= endDate);
}

/** Returns the items of `program` that are due on `date`. Outside its dates, none are. */
function getScheduledItems(
  program: Program,
  date: CalendarDate
): Schemas["ProgramItem"][] {
  if (!isWithinProgram(program, date)) return [];
  const dayOfWeek = getDayOfWeek(date);
  return program.items.filter(({ daysOfWeek }) =>
    daysOfWeek.includes(dayOfWeek)
  );
}

/** Returns seven consecutive dates, starting with `firstDate`. */
function listWeekDates(firstDate: CalendarDate): CalendarDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, offset) =>
    addCalendarDays(firstDate, offset)
  );
}

/** Returns the first date after `date` that has a scheduled item, or null if none is left. */
function findNextScheduledDate(
  program: Program,
  date: CalendarDate
): CalendarDate | null {
  const firstDate =
    date < program.startDate ? program.startDate : addCalendarDays(date, 1);
  return (
    listWeekDates(firstDate).find(
      (candidate) => getScheduledItems(program, candidate).length > 0
    ) ?? null
  );
}

export {
  findNextScheduledDate,
  getScheduledItems,
  isWithinProgram,
  listWeekDates,
};
