import { compareAsc } from "date-fns/compareAsc";
import { parseISO } from "date-fns/parseISO";

import type { Schemas } from "@/api/types";
import type {
  LocalAttachment,
  MessagePayload,
} from "@/db/schema/outbox-entries";

import { type CalendarDate, toCalendarDate } from "./calendar-date";

type QueuedMessage = MessagePayload & { errorCode: string | null };
type RemoteAttachment = { url: string; width: number; height: number };
type Attachment = LocalAttachment | RemoteAttachment;

/** `received` is the other side's message. The other states belong to the viewer's own. */
type MessageState = "received" | "pending" | "failed" | "sent" | "read";

type ThreadMessage = {
  id: string;
  body: string;
  attachment: Attachment | null;
  sentAt: string;
  state: MessageState;
  errorCode: string | null;
};

type ThreadRow = ThreadMessage & {
  /** Set on the first message of each day. */
  separatorDate: CalendarDate | null;
};

function getStoredState(
  { senderId, readAt }: Schemas["Message"],
  viewerId: string
): MessageState {
  if (senderId !== viewerId) return "received";
  return readAt ? "read" : "sent";
}

function convertStoredMessage(
  message: Schemas["Message"],
  viewerId: string
): ThreadMessage {
  const {
    attachmentUrl: url,
    attachmentWidth: width,
    attachmentHeight: height,
  } = message;
  return {
    id: message.id,
    body: message.body,
    attachment: url && width && height ? { url, width, height } : null,
    sentAt: message.sentAt,
    state: getStoredState(message, viewerId),
    errorCode: null,
  };
}

function convertQueuedMessage({
  request,
  attachment,
  queuedAt,
  errorCode,
}: QueuedMessage): ThreadMessage {
  return {
    id: request.id,
    body: request.body,
    attachment,
    sentAt: queuedAt,
    state: errorCode === null ? "pending" : "failed",
    errorCode,
  };
}

/** Pending messages sort last, since the server will give them the time of their arrival. */
function compareMessages(first: ThreadMessage, second: ThreadMessage): number {
  const isFirstPending = first.state === "pending";
  const isSecondPending = second.state === "pending";
  if (isFirstPending || isSecondPending)
    return Number(isFirstPending) - Number(isSecondPending);
  return compareAsc(first.sentAt, second.sentAt);
}

function addSeparatorDates(messages: ThreadMessage[]): ThreadRow[] {
  let latestDate: CalendarDate = "";
  return messages.map((message) => {
    const date = toCalendarDate(parseISO(message.sentAt));
    if (date <= latestDate) return { ...message, separatorDate: null };
    latestDate = date;
    return { ...message, separatorDate: date };
  });
}

/** Returns one row per message, newest first. A message that is both stored and queued counts as stored. */
function buildThreadRows(
  storedMessages: Schemas["Message"][],
  queuedMessages: QueuedMessage[],
  viewerId: string
): ThreadRow[] {
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const messages = [
    ...storedMessages
      .map((message) => convertStoredMessage(message, viewerId))
      .reverse(),
    ...queuedMessages
      .map(convertQueuedMessage)
      .filter(({ id }) => !storedIds.has(id)),
  ];
  return addSeparatorDates(messages.sort(compareMessages)).reverse();
}

export type { Attachment, QueuedMessage, ThreadMessage, ThreadRow };
export { buildThreadRows };
