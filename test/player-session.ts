import { createSession, reduceSession } from "@/utils/player/reducer";

import { buildProgramItem } from "./factories";

/** Returns one checklist row for each of `items`, with the ids item-0, item-1 and so on. */
function buildRows(items) {
  return items.map(({ isCompleted = false, ...fields }, index) => ({
    item: buildProgramItem({
      id: `item-${index}`,
      exerciseId: `exercise-${index}`,
      ...fields,
    }),
    isCompleted,
  }));
}

/** Returns a session that starts at time 0. */
function buildSession(items, firstItemId?) {
  return createSession(
    { date: "2027-01-08", rows: buildRows(items) },
    0,
    firstItemId
  );
}

/** Each of `actions` is an action type and its time in milliseconds. */
function applyActions(session, ...actions) {
  return actions.reduce(
    (state, [type, now = 0]) => reduceSession(state, { type, now }),
    session
  );
}

export { applyActions, buildRows, buildSession };
