import {
  getCurrentSide,
  getSetNumber,
  isSessionExpired,
  listItemProgress,
} from "@/utils/player/session";
import { applyActions, buildSession } from "@test/player-session";

it.each([
  [0, "right", 1],
  [1, "right", 2],
  [2, "left", 1],
  [3, "left", 2],
])(
  "after %d sets of a two-sided item, is on the %s side in set %d",
  (finishedSetCount, expectedSide, expectedNumber) => {
    const item = { side: "both", sets: 2, finishedSetCount };

    expect([getCurrentSide(item), getSetNumber(item)]).toEqual([
      expectedSide,
      expectedNumber,
    ]);
  }
);

it("lists the progress of completed, current and later items", () => {
  const session = applyActions(
    buildSession([{ isCompleted: true }, { sets: 4 }, {}]),
    ["finishSet"]
  );

  expect(listItemProgress(session)).toEqual([1, 0.25, 0]);
});

it.each([
  [
    "hours later on its own date",
    "2027-01-08T08:00",
    "2027-01-08T22:00",
    false,
  ],
  ["in use across midnight", "2027-01-08T23:58", "2027-01-09T00:04", false],
  ["on the next morning", "2027-01-08T23:58", "2027-01-09T08:00", true],
])(
  "decides whether a session has expired %s",
  (_description, updatedAt, now, expectedResult) => {
    const session = { date: "2027-01-08", updatedAt: Date.parse(updatedAt) };

    expect(isSessionExpired(session, Date.parse(now))).toBe(expectedResult);
  }
);
