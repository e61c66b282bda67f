import { useMemo } from "react";

import type { Schemas } from "@/api/types";
import { useAccount } from "@/context/account-context";
import type { Account } from "@/context/account-data";
import { getOutbox, useOutboxEntries } from "@/context/outbox-store";
import { reportError } from "@/device/error-reporting";
import { getDevice } from "@/device/services";

type FeedbackRequest = Schemas["FeedbackCreateRequest"];

type QueuedFeedback = {
  id: string;
  request: FeedbackRequest;
  errorCode: string | null;
};

type OutboxActions = {
  retryEntry: (id: string) => void;
  removeEntry: (id: string) => void;
};

/** Deletes the entry with `id` and its attachment. */
function removeOutboxEntry(account: Account, id: string): void {
  const { entries, actions } = getOutbox(account);
  const payload = entries.find((entry) => entry.id === id)?.payload;
  actions.deleteEntry(id);
  if (payload?.kind === "message" && payload.attachment)
    getDevice()
      .fileStorage.deleteFile(payload.attachment.path)
      .catch(reportError);
}

/**
 * Queues `request` in place of refused feedback for the same date. Pending feedback stays, since the
 * server may accept it and refuse `request`, as it does when the patient was archived in between.
 */
function enqueueFeedback(account: Account, request: FeedbackRequest): void {
  const { entries, actions } = getOutbox(account);
  actions.insertEntry({ kind: "feedback", request });
  for (const { id, payload, errorCode } of entries) {
    const isSameDate =
      payload.kind === "feedback" && payload.request.date === request.date;
    if (isSameDate && errorCode !== null) actions.deleteEntry(id);
  }
}

function useEnqueueFeedback(): (request: FeedbackRequest) => void {
  const account = useAccount();
  return (request) => enqueueFeedback(account, request);
}

/** Returns pending and refused feedback, oldest first. */
function useQueuedFeedback(): QueuedFeedback[] {
  const entries = useOutboxEntries();
  return useMemo(
    () =>
      entries.flatMap(({ id, payload, errorCode }) =>
        payload.kind === "feedback" ?
          { id, request: payload.request, errorCode }
        : []
      ),
    [entries]
  );
}

function useOutboxActions(): OutboxActions {
  const account = useAccount();
  return {
    retryEntry: (id) =>
      getOutbox(account).actions.updateEntry(id, { errorCode: null }),
    removeEntry: (id) => removeOutboxEntry(account, id),
  };
}

/** Counts pending and refused entries. */
function useUnsentCount(): number {
  return useOutboxEntries().length;
}

export {
  enqueueFeedback,
  removeOutboxEntry,
  useEnqueueFeedback,
  useOutboxActions,
  useQueuedFeedback,
  useUnsentCount,
};
