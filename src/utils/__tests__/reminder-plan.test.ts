import { format } from "date-fns/format";

import { planReminders } from "@/utils/reminder-plan";
import { buildProgram, buildProgramItem } from "@test/factories";

const MONDAY_NOON = new Date(2027, 0, 4, 12);

/** Plans a Monday, Wednesday and Friday program that ends on Sunday 10 January. */
function planLocalTimes(input = {}, programFields = {}) {
  const program = buildProgram({
    endDate: "2027-01-10",
    items: [buildProgramItem({ daysOfWeek: [1, 3, 5] })],
    ...programFields,
  });
  const instants = planReminders({
    program,
    times: ["18:00"],
    now: MONDAY_NOON,
    isTodayFinishedAndSent: false,
    ...input,
  });
  return instants.map((instant) => format(instant, "EEE d MMM HH:mm"));
}

it("plans only the scheduled days up to the end date", () => {
  expect(planLocalTimes()).toEqual([
    "Mon 4 Jan 18:00",
    "Wed 6 Jan 18:00",
    "Fri 8 Jan 18:00",
  ]);
});

it("plans nothing until Wednesday once Monday is finished and sent", () => {
  expect(planLocalTimes({ isTodayFinishedAndSent: true })).toEqual([
    "Wed 6 Jan 18:00",
    "Fri 8 Jan 18:00",
  ]);
});

it("skips the times that have passed today", () => {
  expect(
    planLocalTimes({ times: ["12:00", "18:00"] }, { endDate: "2027-01-06" })
  ).toEqual(["Mon 4 Jan 18:00", "Wed 6 Jan 12:00", "Wed 6 Jan 18:00"]);
});

it("starts at a future start date", () => {
  expect(
    planLocalTimes({}, { startDate: "2027-06-01", endDate: "2027-06-03" })
  ).toEqual(["Wed 2 Jun 18:00"]);
});

it("plans at most 64 reminders", () => {
  expect(
    planLocalTimes({ times: ["08:00", "13:00", "18:00"] }, { endDate: null })
  ).toHaveLength(64);
});

it.each([
  ["without a program", { program: null }, {}],
  ["without times", { times: [] }, { endDate: null }],
  ["after the program has ended", {}, { endDate: "2027-01-03" }],
])("plans nothing %s", (_name, input, programFields) => {
  expect(planLocalTimes(input, programFields)).toEqual([]);
});
