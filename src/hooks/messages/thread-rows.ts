import { useMemo } from "react";

import { useOutboxEntries } from "@/context/outbox-store";
import { useUser } from "@/context/user-context";
import {
  buildThreadRows,
  type QueuedMessage,
  type ThreadRow,
} from "@/utils/thread-rows";

import { useMessageHistory } from "./messages";

/** Returns the thread's pending and refused messages, oldest first. */
function useQueuedMessages(patientId: string): QueuedMessage[] {
  const entries = useOutboxEntries();
  return useMemo(
    () =>
      entries.flatMap(({ payload, errorCode }) =>
        payload.kind === "message" && payload.patientId === patientId ?
          { ...payload, errorCode }
        : []
      ),
    [entries, patientId]
  );
}

/** Returns the thread's stored and queued messages, newest first. */
function useThreadRows(patientId: string): ThreadRow[] {
  const { id: userId } = useUser();
  const storedMessages = useMessageHistory(patientId).data?.messages;
  const queuedMessages = useQueuedMessages(patientId);

  return useMemo(
    () => buildThreadRows(storedMessages ?? [], queuedMessages, userId),
    [storedMessages, queuedMessages, userId]
  );
}

export { useQueuedMessages, useThreadRows };
