import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { getDay } from "date-fns/getDay";
import { parseISO } from "date-fns/parseISO";

/** A Gregorian date as `YYYY-MM-DD`. String order is chronological order. */
type CalendarDate = string;

const DAYS_PER_WEEK = 7;
const ALL_DAYS_OF_WEEK = [0, 1, 2, 3, 4, 5, 6];

/** Returns the date that `instant` falls on in the device's time zone. */
function toCalendarDate(instant: Date): CalendarDate {
  return format(instant, "yyyy-MM-dd");
}

/** Returns local midnight of `date`. `new Date(date)` would return UTC midnight. */
function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** The result is negative when `end` is before `start`. */
function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(
    parseCalendarDate(end),
    parseCalendarDate(start)
  );
}

/** Returns 0 for Sunday to 6 for Saturday, as in `daysOfWeek`. */
function getDayOfWeek(date: CalendarDate): number {
  return getDay(parseCalendarDate(date));
}

export {
  addCalendarDays,
  ALL_DAYS_OF_WEEK,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDayOfWeek,
  getToday,
  parseCalendarDate,
  toCalendarDate,
};
export type { CalendarDate };
