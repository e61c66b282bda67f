import type { ChecklistRow } from "@/utils/checklist";
import { matchItemIds } from "@/utils/item-matching";

import { type PlayerSession, type SessionItem, toSessionItem } from "./session";
import { openDueItem, openItem } from "./transitions";

function isSameMovement(item: SessionItem, other: SessionItem): boolean {
  return item.exerciseId === other.exerciseId && item.side === other.side;
}

function isSamePrescription(item: SessionItem, other: SessionItem): boolean {
  return (
    isSameMovement(item, other) &&
    item.sets === other.sets &&
    item.reps === other.reps &&
    item.holdSec === other.holdSec
  );
}

function copyProgress(item: SessionItem, previous?: SessionItem): SessionItem {
  if (!previous) return item;
  const isUnchecked = previous.isCompleted && !item.isCompleted;
  if (isUnchecked || !isSameMovement(item, previous)) return item;
  const { isRoundFinished, finishedSetCount } = previous;
  return { ...item, isRoundFinished, finishedSetCount };
}

/** Applies to `session` what changed outside the player: program edits, and checks made on Today. */
function reconcileSession(
  session: PlayerSession,
  rows: ChecklistRow[]
): PlayerSession {
  const scheduledItems = rows.map(toSessionItem);
  const previousIds = matchItemIds(scheduledItems, session.items);
  const items = scheduledItems.map((item) =>
    copyProgress(
      item,
      session.items.find(({ id }) => id === previousIds.get(item.id))
    )
  );
  const updated = { ...session, items };

  const previousItem = session.items[session.itemIndex];
  if (!previousItem) return openItem(updated, items.length);

  const itemIndex = items.findIndex(
    ({ id }) => previousIds.get(id) === previousItem.id
  );
  const item = items[itemIndex];
  if (!item) return { ...openDueItem(updated, 0), isItemEdited: true };
  if (item.isCompleted && !previousItem.isCompleted)
    return openDueItem(updated, 0);
  if (!isSamePrescription(item, previousItem))
    return { ...openItem(updated, itemIndex), isItemEdited: true };
  return { ...updated, itemIndex };
}

export { reconcileSession };
