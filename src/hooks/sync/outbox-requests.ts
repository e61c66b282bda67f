import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { ApiError } from "@/api/errors";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";
import { uploadMedia } from "@/api/upload";
import type { Account } from "@/context/account-data";
import { getOutbox } from "@/context/outbox-store";
import type { MessagePayload, OutboxPayload } from "@/db/schema/outbox-entries";
import { reportError } from "@/device/error-reporting";
import { getMediaPath } from "@/device/media-cache";
import { getDevice } from "@/device/services";
import { cacheMessage } from "@/hooks/messages/messages";

import { EVENT_KEYS } from "./event-keys";
import { refreshQueries } from "./query-refresh";

type DeliveryContext = {
  account: Account;
  signal: AbortSignal;
  /** Call it after each `await`, since another account may have been opened meanwhile. */
  throwIfStopped: () => void;
};

/** Puts `feedback` into the first cached page, so that it shows even if the refetch fails. */
function cacheFeedback(
  queryClient: QueryClient,
  feedback: Schemas["Feedback"]
): void {
  queryClient.setQueryData<InfiniteData<Schemas["PaginatedFeedbackList"]>>(
    queryKeys.feedback(feedback.patientId),
    (data) => {
      const [firstPage, ...otherPages] = data?.pages ?? [];
      if (!data || !firstPage) return undefined;
      const results = [
        feedback,
        ...firstPage.results.filter(({ date }) => date !== feedback.date),
      ].sort((first, second) => second.date.localeCompare(first.date));
      return { ...data, pages: [{ ...firstPage, results }, ...otherPages] };
    }
  );
}

async function sendFeedback(
  { account: { queryClient }, signal, throwIfStopped }: DeliveryContext,
  body: Schemas["FeedbackCreateRequest"]
): Promise<void> {
  const feedback = await readData(getApi().POST("/feedback", { body, signal }));
  throwIfStopped();
  cacheFeedback(queryClient, feedback);
  // Only the server computes adherence, so the entry stays queued until that has been refetched.
  await Promise.all(
    EVENT_KEYS["feedback:submitted"](feedback.patientId).map((queryKey) =>
      refreshQueries(queryClient, queryKey)
    )
  );
}

/** Returns the request with its attachment's key. The key is stored, so a retry skips the upload. */
async function uploadAttachment(
  { account, signal, throwIfStopped }: DeliveryContext,
  payload: MessagePayload
): Promise<MessagePayload["request"]> {
  const { attachment } = payload;
  if (!attachment || payload.request.attachmentKey) return payload.request;
  // The upload would report a missing file as a network error, and block the outbox for good.
  if (!getDevice().fileStorage.getUri(attachment.path))
    throw new ApiError(404, { code: "not_found" });

  const attachmentKey = await uploadMedia(attachment.path, { signal });
  throwIfStopped();
  const request = { ...payload.request, attachmentKey };
  getOutbox(account).actions.updateEntry(request.id, {
    payload: { ...payload, request },
  });
  return request;
}

/** Keeps the file at `path` as the downloaded copy of `url`. */
async function cacheAttachment(
  userId: string,
  path: string,
  url: string
): Promise<void> {
  const { fileStorage } = getDevice();
  const uri = fileStorage.getUri(path);
  if (uri)
    await fileStorage
      .copyFile(uri, getMediaPath(userId, url))
      .catch(reportError);
}

async function sendMessage(
  context: DeliveryContext,
  payload: MessagePayload
): Promise<void> {
  const { account, signal, throwIfStopped } = context;
  const { patientId, attachment } = payload;

  const body = await uploadAttachment(context, payload);
  throwIfStopped();
  const message = await readData(
    getApi().POST("/patients/{id}/messages", {
      params: { path: { id: patientId } },
      body,
      signal,
    })
  );
  throwIfStopped();
  if (attachment && message.attachmentUrl) {
    await cacheAttachment(
      account.userId,
      attachment.path,
      message.attachmentUrl
    );
    throwIfStopped();
  }
  cacheMessage(account.queryClient, message);
  for (const queryKey of EVENT_KEYS["message:new"](patientId))
    void refreshQueries(account.queryClient, queryKey);
}

/** Resolves once the server has stored `payload` and the cached queries show it. */
function sendPayload(
  context: DeliveryContext,
  payload: OutboxPayload
): Promise<void> {
  return payload.kind === "feedback" ?
      sendFeedback(context, payload.request)
    : sendMessage(context, payload);
}

export { sendPayload };
