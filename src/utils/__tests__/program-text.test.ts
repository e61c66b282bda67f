import { formatProgramPeriod } from "@/utils/program-text";
import { buildProgram } from "@test/factories";

it.each([
  ["Since 1 January 2020", {}],
  ["Starts 9 January 2020", { startDate: "2020-01-09" }],
  ["1 January 2020 to 1 February 2020", { endDate: "2020-02-01" }],
  [
    "1 January 2020 to 5 January 2020",
    { status: "archived", endDate: "2020-02-01", archivedOn: "2020-01-05" },
  ],
  ["1 January 2020", { status: "archived", archivedOn: "2020-01-01" }],
  [
    "Replaced before it started",
    { status: "archived", startDate: "2020-01-09", archivedOn: "2020-01-05" },
  ],
  [
    "Edited 3 January 2020",
    { status: "draft", updatedAt: "2020-01-03T12:00:00" },
  ],
])("formats a program's period as %j", (expectedText, overrides) => {
  expect(formatProgramPeriod(buildProgram(overrides), "2020-01-08", "en")).toBe(
    expectedText
  );
});
