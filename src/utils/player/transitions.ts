import {
  countSets,
  isItemDue,
  type Phase,
  type PlayerSession,
  type SessionItem,
} from "./session";

const PHASE_SECONDS = { prepare: 5, relax: 3, rest: 20, switchSides: 15 };

function updateItem(
  session: PlayerSession,
  itemIndex: number,
  changes: Partial<SessionItem>
): PlayerSession {
  const items = session.items.map((item, index) =>
    index === itemIndex ? { ...item, ...changes } : item
  );
  return { ...session, items };
}

function enterPhase(session: PlayerSession, phase: Phase): PlayerSession {
  return { ...session, phase, countdown: null, isItemEdited: false };
}

function startCountdown(
  session: PlayerSession,
  phase: Phase,
  seconds: number,
  startsAt: number
): PlayerSession {
  const durationMs = seconds * 1000;
  return {
    ...enterPhase(session, phase),
    countdown: { status: "running", durationMs, endsAt: startsAt + durationMs },
  };
}

/** Waits before the next unfinished set of the item at `itemIndex`, or else before its last. */
function openItem(session: PlayerSession, itemIndex: number): PlayerSession {
  const item = session.items[itemIndex];
  const moved = { ...session, itemIndex, repIndex: 0 };
  if (!item) return enterPhase(moved, "finished");

  const finishedSetCount = Math.min(item.finishedSetCount, countSets(item) - 1);
  return enterPhase(
    updateItem(moved, itemIndex, { finishedSetCount }),
    item.holdSec > 0 ? "ready" : "reps"
  );
}

/** Opens the first due item at or after `startIndex`. Without one, the session is finished. */
function openDueItem(
  session: PlayerSession,
  startIndex: number
): PlayerSession {
  const dueIndex = session.items.findIndex(
    (item, index) => index >= startIndex && isItemDue(item)
  );
  return openItem(session, dueIndex === -1 ? session.items.length : dueIndex);
}

function startPreparation(session: PlayerSession, now: number): PlayerSession {
  return startCountdown(session, "prepare", PHASE_SECONDS.prepare, now);
}

function finishSet(
  session: PlayerSession,
  item: SessionItem,
  now: number
): PlayerSession {
  const { itemIndex } = session;
  const finishedSetCount = item.finishedSetCount + 1;
  if (finishedSetCount === countSets(item)) {
    const changes = { finishedSetCount, isRoundFinished: true };
    return openDueItem(updateItem(session, itemIndex, changes), itemIndex + 1);
  }

  const phase = finishedSetCount === item.sets ? "switchSides" : "rest";
  return startCountdown(
    { ...updateItem(session, itemIndex, { finishedSetCount }), repIndex: 0 },
    phase,
    PHASE_SECONDS[phase],
    now
  );
}

/** Enters the phase after a countdown. It starts at `endedAt`, so late ticks cause no drift. */
function finishCountdown(
  session: PlayerSession,
  item: SessionItem,
  endedAt: number
): PlayerSession {
  if (session.phase !== "hold") {
    return item.holdSec > 0 ?
        startCountdown(session, "hold", item.holdSec, endedAt)
      : enterPhase(session, "reps");
  }

  const repIndex = session.repIndex + 1;
  if (repIndex === item.reps) return finishSet(session, item, endedAt);
  return startCountdown(
    { ...session, repIndex },
    "relax",
    PHASE_SECONDS.relax,
    endedAt
  );
}

function isSetInProgress({ phase }: PlayerSession): boolean {
  return phase === "prepare" || phase === "hold" || phase === "relax";
}

function canStepBack(session: PlayerSession, item: SessionItem): boolean {
  return (
    isSetInProgress(session) ||
    item.finishedSetCount > 0 ||
    session.itemIndex > 0
  );
}

/** Returns to the start of this set, or else to the previous set, or else to the previous item. */
function stepBack(session: PlayerSession, item: SessionItem): PlayerSession {
  const { itemIndex } = session;
  if (isSetInProgress(session)) return openItem(session, itemIndex);
  if (item.finishedSetCount === 0) return openItem(session, itemIndex - 1);

  const finishedSetCount = item.finishedSetCount - 1;
  return openItem(
    updateItem(session, itemIndex, { finishedSetCount }),
    itemIndex
  );
}

export {
  canStepBack,
  finishCountdown,
  finishSet,
  openDueItem,
  openItem,
  startPreparation,
  stepBack,
};
