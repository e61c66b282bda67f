import { type CalendarDate, getToday } from "@/utils/calendar-date";

import { useClockValue } from "./clock";

/** Returns the phone's date, and re-renders when it changes. */
function useToday(): CalendarDate {
  return useClockValue(getToday);
}

export { useToday };
