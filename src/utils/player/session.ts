import type { Schemas } from "@/api/types";
import { type CalendarDate, toCalendarDate } from "@/utils/calendar-date";
import type { ChecklistRow } from "@/utils/checklist";

/**
 * - `ready`: an exercise with a hold waits for Start, then counts down through `prepare`.
 * - `hold` and `relax`: one repetition with a hold, and the gap before the next.
 * - `reps`: a set without a hold waits for its tap.
 * - `rest` and `switchSides`: the countdown between two sets.
 */
type Phase =
  | "ready"
  | "prepare"
  | "hold"
  | "relax"
  | "reps"
  | "rest"
  | "switchSides"
  | "finished";

/** `interrupt` reports that a countdown ran while the patient could not see it. */
type PlayerActionType =
  | "start"
  | "finishSet"
  | "back"
  | "skip"
  | "tick"
  | "pause"
  | "resume"
  | "interrupt"
  | "skipRest";

/** Times are epoch milliseconds. */
type Countdown =
  | { status: "running"; durationMs: number; endsAt: number }
  | { status: "paused"; durationMs: number; remainingMs: number };

type SessionItem = Pick<
  Schemas["ProgramItem"],
  "id" | "exerciseId" | "side" | "sets" | "reps" | "holdSec"
> & {
  /** Whether the item is checked for the day. */
  isCompleted: boolean;
  /** Whether this session has counted a round of the item. It counts at most one. */
  isRoundFinished: boolean;
  /** Counts the sets of both sides. */
  finishedSetCount: number;
};

/** The program item that the player shows, with the session's progress through it. */
type CurrentItem = Schemas["ProgramItem"] & SessionItem;

/** One pass through the items that are scheduled on `date`. */
type PlayerSession = {
  /** The date that the rounds belong to, also after midnight. */
  date: CalendarDate;
  items: SessionItem[];
  /** Equals `items.length` in the `finished` phase. */
  itemIndex: number;
  repIndex: number;
  phase: Phase;
  /** Null in a phase that waits for a tap. */
  countdown: Countdown | null;
  /** True from an edit of the current item until the next phase. */
  isItemEdited: boolean;
  /** The action that last changed the session, at `updatedAt`. */
  lastActionType: PlayerActionType | null;
  updatedAt: number;
};

const SESSION_IDLE_TIMEOUT_MS = 30 * 60_000;

function toSessionItem({ item, isCompleted }: ChecklistRow): SessionItem {
  const { id, exerciseId, side, sets, reps, holdSec } = item;
  return {
    id,
    exerciseId,
    side,
    sets,
    reps,
    holdSec,
    isCompleted,
    isRoundFinished: false,
    finishedSetCount: 0,
  };
}

function isItemDue({ isCompleted, isRoundFinished }: SessionItem): boolean {
  return !isCompleted && !isRoundFinished;
}

function countSets({ sets, side }: SessionItem): number {
  return side === "both" ? 2 * sets : sets;
}

/** Returns the number of the current set on the current side, starting at 1. */
function getSetNumber({ sets, finishedSetCount }: SessionItem): number {
  return (finishedSetCount % sets) + 1;
}

/** For `both`, all right-side sets come first, so the patient changes position once. */
function getCurrentSide(item: SessionItem): Schemas["Side"] {
  if (item.side !== "both") return item.side;
  return item.finishedSetCount < item.sets ? "right" : "left";
}

/** Returns how much of each item is done, from 0 to 1. */
function listItemProgress(session: PlayerSession): number[] {
  return session.items.map((item, index) => {
    const isCurrent = index === session.itemIndex;
    if (!isCurrent && !isItemDue(item)) return 1;
    const setProgress = isCurrent ? session.repIndex / item.reps : 0;
    return (item.finishedSetCount + setProgress) / countSets(item);
  });
}

function getRemainingMs(countdown: Countdown, now: number): number {
  if (countdown.status === "paused") return countdown.remainingMs;
  return Math.min(Math.max(countdown.endsAt - now, 0), countdown.durationMs);
}

/** A session outlives its date only while it is in use. */
function isSessionExpired(session: PlayerSession, now: number): boolean {
  return (
    toCalendarDate(new Date(now)) !== session.date &&
    Math.abs(now - session.updatedAt) > SESSION_IDLE_TIMEOUT_MS
  );
}

export type {
  Countdown,
  CurrentItem,
  Phase,
  PlayerActionType,
  PlayerSession,
  SessionItem,
};
export {
  countSets,
  getCurrentSide,
  getRemainingMs,
  getSetNumber,
  isItemDue,
  isSessionExpired,
  listItemProgress,
  toSessionItem,
};
