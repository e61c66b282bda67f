import { useNavigation } from "@react-navigation/native";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import useLatestCallback from "use-latest-callback";

import { checklistActions } from "@/context/checklist-store";
import { playerActions, useStoredSession } from "@/context/player-store";
import { useClockValue } from "@/hooks/app/clock";
import { useToday } from "@/hooks/app/today";
import { useChecklist } from "@/hooks/feedback/checklist";
import { addRound, type Checklist, findRow } from "@/utils/checklist";
import { reconcileSession } from "@/utils/player/reconciliation";
import {
  createSession,
  findFinishedItem,
  reduceSession,
} from "@/utils/player/reducer";
import {
  type CurrentItem,
  isSessionExpired,
  type PlayerActionType,
  type PlayerSession,
} from "@/utils/player/session";

type Player = {
  session: PlayerSession;
  checklist: Checklist;
  /** Undefined when the session is finished. */
  currentItem: CurrentItem | undefined;
  dispatch: (type: PlayerActionType) => void;
};

function getCurrentItem(
  { items, itemIndex }: PlayerSession,
  { rows }: Checklist
): CurrentItem | undefined {
  const sessionItem = items[itemIndex];
  const row = rows[itemIndex];
  return sessionItem && row && { ...row.item, ...sessionItem };
}

/** Returns the stored session, brought up to date with the program, or null if none is open. */
function usePlayer(): Player | null {
  const storedSession = useStoredSession();
  const today = useToday();
  const checklist = useChecklist(storedSession?.date ?? today);
  const isExpired = useClockValue(
    (now) => storedSession !== null && isSessionExpired(storedSession, now)
  );
  const session =
    storedSession &&
    checklist &&
    reconcileSession(storedSession, checklist.rows);

  const dispatch = useLatestCallback((type: PlayerActionType): void => {
    const now = Date.now();
    if (!session || !checklist || isSessionExpired(session, now)) return;
    const nextSession = reduceSession(session, { type, now });
    if (nextSession === session) return;

    const finishedItem = findFinishedItem(session, nextSession);
    const finishedRow = finishedItem && findRow(checklist, finishedItem.id);
    if (finishedRow) {
      checklistActions.saveRow(checklist, addRound(finishedRow));
      void notificationAsync(NotificationFeedbackType.Success);
    }
    playerActions.saveSession(nextSession);
  });

  if (!session || !checklist || isExpired) return null;
  const currentItem = getCurrentItem(session, checklist);
  return { session, checklist, currentItem, dispatch };
}

/**
 * Returns a function that opens the player on the item `itemId` of `checklist`, or else on its first
 * unfinished item. It resumes a session that is already there.
 */
function useOpenPlayer(): (checklist: Checklist, itemId?: string) => void {
  const navigation = useNavigation();
  const player = usePlayer();

  return (checklist, itemId) => {
    const currentId =
      player?.session.date === checklist.date ?
        player.currentItem?.id
      : undefined;
    const canResume =
      currentId !== undefined && (!itemId || itemId === currentId);
    if (!canResume)
      playerActions.saveSession(createSession(checklist, Date.now(), itemId));
    navigation.navigate("Player");
  };
}

export type { Player };
export { useOpenPlayer, usePlayer };
