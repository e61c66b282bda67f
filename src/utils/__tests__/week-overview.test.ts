import { buildWeekOverview } from "@/utils/week-overview";
import { buildProgram, buildProgramItem } from "@test/factories";

const MONDAY = "2027-01-04";
const WEDNESDAY = "2027-01-06";

const items = [
  buildProgramItem({ daysOfWeek: [1, 3, 5] }),
  buildProgramItem({ daysOfWeek: [1, 3, 5] }),
];

function buildChecks(date, checks) {
  return {
    date,
    rows: checks.map((isCompleted, index) => ({
      item: items[index],
      isCompleted,
    })),
  };
}

function buildServerMonday(completedCount, hasFeedback = true) {
  return { date: MONDAY, scheduledCount: 2, completedCount, hasFeedback };
}

function buildWeek(sources = {}) {
  return buildWeekOverview({
    program: buildProgram({ items }),
    todayChecklist: buildChecks(WEDNESDAY, [true, false]),
    storedChecklists: [],
    adherenceDays: [],
    queuedDates: [],
    ...sources,
  });
}

it("derives Sunday to Saturday from the program when the server's figures are missing", () => {
  expect(buildWeek().map(({ status }) => status)).toEqual([
    "rest",
    "incomplete",
    "rest",
    "incomplete",
    "rest",
    "upcoming",
    "rest",
  ]);
});

it("counts today from its checks", () => {
  expect(buildWeek()[3]).toMatchObject({
    date: WEDNESDAY,
    completedCount: 1,
    scheduledCount: 2,
  });
});

it("keeps a completed day completed after an item is added", () => {
  const week = buildWeek({
    program: buildProgram({ items: [...items, buildProgramItem()] }),
    adherenceDays: [buildServerMonday(2)],
  });

  expect(week[1].status).toBe("completed");
});

it("keeps a past rest day after the items become daily", () => {
  const week = buildWeek({
    program: buildProgram(),
    adherenceDays: [
      { date: "2027-01-05", scheduledCount: 0, completedCount: 0 },
    ],
  });

  expect(week[2].status).toBe("rest");
});

it("shows checks that the server has not received", () => {
  const week = buildWeek({
    adherenceDays: [buildServerMonday(0, false)],
    storedChecklists: [buildChecks(MONDAY, [true, true])],
  });

  expect(week[1].status).toBe("completed");
});

it.each([
  ["the server's entry to the phone's checks", [], 1],
  ["a queued replacement to the server's entry", [MONDAY], 2],
])("prefers %s", (_description, queuedDates, expectedCount) => {
  const week = buildWeek({
    adherenceDays: [buildServerMonday(1)],
    storedChecklists: [buildChecks(MONDAY, [true, true])],
    queuedDates,
  });

  expect(week[1].completedCount).toBe(expectedCount);
});

it("shows no missed day before the program was assigned", () => {
  const week = buildWeek({
    program: buildProgram({ items, assignedOn: WEDNESDAY }),
  });

  expect(week[1].status).toBe("inactive");
});
