import {
  addCalendarDays,
  countDaysBetween,
  getDayOfWeek,
  parseCalendarDate,
  toCalendarDate,
} from "@/utils/calendar-date";

it("files a time just after local midnight under the new date", () => {
  expect(toCalendarDate(new Date(2027, 0, 5, 0, 55))).toBe("2027-01-05");
});

it("parses a calendar date as local midnight", () => {
  expect(parseCalendarDate("2027-01-04")).toEqual(new Date(2027, 0, 4));
});

it.each([
  ["2026-12-31", 1, "2027-01-01"],
  ["2028-03-01", -1, "2028-02-29"],
])("adds to %s a day count of %i", (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

it("counts days as negative when the end is before the start", () => {
  expect(countDaysBetween("2027-01-08", "2027-01-05")).toBe(-3);
});

it("numbers Sunday as 0", () => {
  expect(getDayOfWeek("2027-01-10")).toBe(0);
});
