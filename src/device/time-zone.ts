import { getCalendars } from "expo-localization";

/** Returns the phone's IANA time zone. */
function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}

export { getTimeZone };
