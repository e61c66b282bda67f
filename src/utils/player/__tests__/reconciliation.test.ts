import { reconcileSession } from "@/utils/player/reconciliation";
import { applyActions, buildRows, buildSession } from "@test/player-session";

// Two of the first item's three sets are finished, and its rest is running.
const session = applyActions(
  buildSession([{}, {}]),
  ["finishSet"],
  ["skipRest"],
  ["finishSet"]
);

it("changes nothing when the program is unchanged", () => {
  expect(reconcileSession(session, buildRows([{}, {}]))).toEqual(session);
});

it("keeps the countdown running when another item is edited", () => {
  const { countdown } = reconcileSession(session, buildRows([{}, { reps: 5 }]));

  expect(countdown).toEqual({
    status: "running",
    durationMs: 20_000,
    endsAt: 20_000,
  });
});

it("follows the current item when the items are reordered", () => {
  expect(
    reconcileSession(session, buildRows([{}, {}]).reverse()).itemIndex
  ).toBe(1);
});

it("includes an added item", () => {
  expect(reconcileSession(session, buildRows([{}, {}, {}])).items).toHaveLength(
    3
  );
});

it("waits with a notice when the current dosage is edited", () => {
  expect(
    reconcileSession(session, buildRows([{ holdSec: 5 }, {}]))
  ).toMatchObject({
    phase: "ready",
    countdown: null,
    isItemEdited: true,
  });
});

it.each([
  ["leaves one set when fewer are now prescribed", { sets: 2 }, 1],
  ["starts over when the side is changed", { side: "left" }, 0],
  ["keeps the sets when a new program has the same exercise", { id: "new" }, 2],
])("%s", (_description, edit, expectedCount) => {
  const { items } = reconcileSession(session, buildRows([edit, {}]));

  expect(items[0].finishedSetCount).toBe(expectedCount);
});

it("moves on when the current item is removed", () => {
  expect(reconcileSession(session, buildRows([{}, {}]).slice(1))).toMatchObject(
    {
      items: [{ id: "item-1" }],
      itemIndex: 0,
      phase: "reps",
    }
  );
});

it("moves on when the current item is checked on Today", () => {
  expect(
    reconcileSession(session, buildRows([{ isCompleted: true }, {}])).itemIndex
  ).toBe(1);
});

it("finishes when nothing is scheduled any more", () => {
  expect(reconcileSession(session, []).phase).toBe("finished");
});
