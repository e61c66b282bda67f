import type { Checklist } from "@/utils/checklist";

import {
  type Countdown,
  getRemainingMs,
  type PlayerActionType,
  type PlayerSession,
  type SessionItem,
  toSessionItem,
} from "./session";
import {
  canStepBack,
  finishCountdown,
  finishSet,
  openDueItem,
  openItem,
  startPreparation,
  stepBack,
} from "./transitions";

type PlayerAction = { type: PlayerActionType; now: number };

/** A later tick means that the app was suspended or that the clock was changed. */
const MAX_TICK_DELAY_MS = 3000;
const DOUBLE_TAP_INTERVAL_MS = 1000;

/** Starts at the item `firstItemId`, or else at the first item that is not completed. */
function createSession(
  { date, rows }: Checklist,
  now: number,
  firstItemId?: string
): PlayerSession {
  const session: PlayerSession = {
    date,
    items: rows.map(toSessionItem),
    itemIndex: 0,
    repIndex: 0,
    phase: "ready",
    countdown: null,
    isItemEdited: false,
    lastActionType: null,
    updatedAt: now,
  };
  const itemIndex = session.items.findIndex(({ id }) => id === firstItemId);
  return itemIndex === -1 ?
      openDueItem(session, 0)
    : openItem(session, itemIndex);
}

function pauseCountdown(
  session: PlayerSession,
  { durationMs }: Countdown,
  remainingMs: number
): PlayerSession {
  return {
    ...session,
    countdown: { status: "paused", durationMs, remainingMs },
  };
}

function applyTick(
  session: PlayerSession,
  item: SessionItem,
  now: number
): PlayerSession {
  const { countdown } = session;
  if (countdown?.status !== "running") return session;

  const { durationMs, endsAt } = countdown;
  const isInterrupted =
    now > endsAt + MAX_TICK_DELAY_MS ||
    now < endsAt - durationMs - MAX_TICK_DELAY_MS;
  if (isInterrupted) return pauseCountdown(session, countdown, durationMs);
  return now >= endsAt ? finishCountdown(session, item, endsAt) : session;
}

/** The second tap would otherwise count a set of the next item. */
function isDoubleTap(
  { lastActionType, updatedAt }: PlayerSession,
  now: number
): boolean {
  return (
    lastActionType === "finishSet" &&
    Math.abs(now - updatedAt) < DOUBLE_TAP_INTERVAL_MS
  );
}

function applyAction(
  session: PlayerSession,
  item: SessionItem,
  { type, now }: PlayerAction
): PlayerSession {
  const { phase, countdown } = session;
  switch (type) {
    case "start":
      return phase === "ready" ? startPreparation(session, now) : session;
    case "finishSet":
      if (phase !== "reps" || isDoubleTap(session, now)) return session;
      return finishSet(session, item, now);
    case "back":
      return canStepBack(session, item) ? stepBack(session, item) : session;
    case "skip":
      return openDueItem(session, session.itemIndex + 1);
    case "tick":
      return applyTick(session, item, now);
    case "pause":
      if (countdown?.status !== "running") return session;
      return pauseCountdown(session, countdown, getRemainingMs(countdown, now));
    case "interrupt":
      if (countdown?.status !== "running") return session;
      return pauseCountdown(session, countdown, countdown.durationMs);
    case "resume": {
      if (countdown?.status !== "paused") return session;
      const { durationMs, remainingMs } = countdown;
      const endsAt = now + remainingMs;
      return {
        ...session,
        countdown: { status: "running", durationMs, endsAt },
      };
    }
    case "skipRest":
      return isResting(session) ? finishCountdown(session, item, now) : session;
  }
}

function isResting({ phase }: PlayerSession): boolean {
  return phase === "rest" || phase === "switchSides";
}

/** Returns `session` itself when `action` changes nothing, as most ticks do. */
function reduceSession(
  session: PlayerSession,
  action: PlayerAction
): PlayerSession {
  const item = session.items[session.itemIndex];
  const nextSession = item ? applyAction(session, item, action) : session;
  return nextSession === session ? session : (
      { ...nextSession, lastActionType: action.type, updatedAt: action.now }
    );
}

/** Returns the item whose round the step from `session` to `nextSession` finished. */
function findFinishedItem(
  session: PlayerSession,
  nextSession: PlayerSession
): SessionItem | undefined {
  return nextSession.items.find(
    (item, index) =>
      item.isRoundFinished && !session.items[index]?.isRoundFinished
  );
}

export { createSession, findFinishedItem, isResting, reduceSession };
