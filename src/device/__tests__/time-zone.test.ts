import { getCalendars } from "expo-localization";

import { getTimeZone } from "../time-zone";

it.each([
  ["Asia/Dubai", "Asia/Dubai"],
  [null, "UTC"],
])("maps the phone's time zone %p to %p", (timeZone, expected) => {
  getCalendars.mockReturnValueOnce([{ timeZone }]);

  expect(getTimeZone()).toBe(expected);
});
