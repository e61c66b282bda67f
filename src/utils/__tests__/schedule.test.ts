import { findNextScheduledDate, getScheduledItems } from "@/utils/schedule";
import { buildProgram, buildProgramItem } from "@test/factories";

// 4 January 2027 is a Monday.
const program = buildProgram({
  startDate: "2027-01-04",
  endDate: "2027-01-17",
  items: [
    buildProgramItem({ id: "mon-wed-fri", daysOfWeek: [1, 3, 5] }),
    buildProgramItem({ id: "sunday", daysOfWeek: [0] }),
  ],
});

it.each([
  ["the start date", "2027-01-04", ["mon-wed-fri"]],
  ["a rest day", "2027-01-05", []],
  ["the end date, a Sunday", "2027-01-17", ["sunday"]],
  ["a date before the start", "2027-01-03", []],
  ["a date after the end", "2027-01-18", []],
])("returns the items of %s", (_description, date, expectedIds) => {
  expect(getScheduledItems(program, date).map(({ id }) => id)).toEqual(
    expectedIds
  );
});

it.each([
  ["a scheduled day", "2027-01-04", "2027-01-06"],
  ["a date weeks before the start", "2026-12-01", "2027-01-04"],
  ["the end date", "2027-01-17", null],
])(
  "finds the next scheduled date after %s",
  (_description, date, expectedDate) => {
    expect(findNextScheduledDate(program, date)).toBe(expectedDate);
  }
);
