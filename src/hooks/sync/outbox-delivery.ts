import { useEffect } from "react";

import { useIsOnline } from "@/api/connection";
import {
  ApiError,
  getErrorCode,
  hasErrorCode,
  isRefusal,
  isRequestError,
  NetworkError,
} from "@/api/errors";
import { queryKeys } from "@/api/query-keys";
import { useAccount } from "@/context/account-context";
import { type Account, isAccountOpen } from "@/context/account-data";
import {
  DEFERRED_ERROR_CODE,
  getOutbox,
  getOutboxStore,
} from "@/context/outbox-store";
import type { OutboxEntry } from "@/db/schema/outbox-entries";
import { reportError } from "@/device/error-reporting";
import { getBackoffMs } from "@/utils/backoff";

import { removeOutboxEntry } from "./outbox";
import { sendPayload } from "./outbox-requests";

const MAX_ATTEMPT_COUNT = 5;
const DEFERRAL_MS = 5 * 60_000;

/** Whether `error` may be specific to one entry, unlike a lost connection or a rate limit. */
function isEntryFailure(error: unknown): boolean {
  return error instanceof ApiError ?
      error.status >= 500
    : !(error instanceof NetworkError);
}

/**
 * Sends the pending entries of `account` one at a time, oldest first, until the returned function is
 * called or the account closes. A refused entry is skipped. Any other failure is retried with backoff,
 * and an entry that keeps failing is deferred, so that it blocks no later one.
 */
function startOutboxDelivery(account: Account): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  let isSending = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let requeueTimer: ReturnType<typeof setTimeout> | undefined;

  function isStopped(): boolean {
    return signal.aborted || !isAccountOpen(account);
  }

  function throwIfStopped(): void {
    if (isStopped()) throw new Error("Outbox delivery has stopped");
  }

  function deferEntry(id: string): void {
    getOutbox(account).actions.updateEntry(id, {
      errorCode: DEFERRED_ERROR_CODE,
    });
    clearTimeout(requeueTimer);
    requeueTimer = setTimeout(requeueDeferredEntries, DEFERRAL_MS);
  }

  async function sendEntry({ id, payload }: OutboxEntry): Promise<void> {
    try {
      await sendPayload({ account, signal, throwIfStopped }, payload);
      throwIfStopped();
      removeOutboxEntry(account, id);
    } catch (error) {
      if (isStopped()) return;
      if (!isRequestError(error)) reportError(error);
      if (isEntryFailure(error) && failureCount + 1 >= MAX_ATTEMPT_COUNT)
        return deferEntry(id);
      if (!isRefusal(error)) throw error;
      getOutbox(account).actions.updateEntry(id, {
        errorCode: getErrorCode(error),
      });
      if (hasErrorCode(error, "access_ended"))
        void account.queryClient.invalidateQueries({ queryKey: queryKeys.me });
    }
  }

  async function sendNextEntry(): Promise<void> {
    const entry = getOutbox(account).entries.find(
      ({ errorCode }) => errorCode === null
    );
    if (!entry || isSending || isStopped()) return;

    clearTimeout(retryTimer);
    isSending = true;
    try {
      await sendEntry(entry);
    } catch {
      retryTimer = setTimeout(sendNextEntry, getBackoffMs(failureCount++));
      return;
    } finally {
      isSending = false;
    }
    failureCount = 0;
    void sendNextEntry();
  }

  function requeueDeferredEntries(): void {
    if (isStopped()) return;
    const { entries, actions } = getOutbox(account);
    for (const { id, errorCode } of entries)
      if (errorCode === DEFERRED_ERROR_CODE)
        actions.updateEntry(id, { errorCode: null });
  }

  requeueDeferredEntries();
  const unsubscribe = getOutboxStore(account).subscribe(sendNextEntry);
  void sendNextEntry();

  return () => {
    unsubscribe();
    clearTimeout(retryTimer);
    clearTimeout(requeueTimer);
    abortController.abort();
  };
}

/** Delivers the outbox while online. A reconnection restarts delivery without any delay. */
function useOutboxDelivery(): void {
  const account = useAccount();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) return startOutboxDelivery(account);
  }, [account, isOnline]);
}

export { startOutboxDelivery, useOutboxDelivery };
