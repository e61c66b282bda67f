import { compareDesc } from "date-fns/compareDesc";
import { isAfter } from "date-fns/isAfter";

import type { Schemas } from "@/api/types";

type Message = Schemas["Message"];

/** Consecutive messages of a thread, newest first. */
type MessageHistory = {
  messages: Message[];
  /** Null when `messages` reach the start of the thread. */
  olderCursor: string | null;
};

const EMPTY_HISTORY: MessageHistory = { messages: [], olderCursor: null };

/** Returns the union, newest first. Of two messages with one id, the one in `preferred` stays. */
function mergeMessages(preferred: Message[], others: Message[]): Message[] {
  const preferredIds = new Set(preferred.map(({ id }) => id));
  return [
    ...preferred,
    ...others.filter(({ id }) => !preferredIds.has(id)),
  ].sort((first, second) => compareDesc(first.sentAt, second.sentAt));
}

/** A read receipt covers the sender's earlier messages too, including those that were not refetched. */
function propagateReadReceipts(messages: Message[]): Message[] {
  const readAtBySender = new Map<string, string | null>();
  return messages.map((message) => {
    const readAt =
      message.readAt ?? readAtBySender.get(message.senderId) ?? null;
    readAtBySender.set(message.senderId, readAt);
    return { ...message, readAt };
  });
}

/** Keeps the messages older than `page` only if no gap separates them from it. */
function mergeNewestPage(
  history: MessageHistory,
  page: MessageHistory
): MessageHistory {
  const pageEnd = page.messages.at(-1);
  if (!pageEnd) return history;

  const isContiguous = history.messages.some(({ id }) => id === pageEnd.id);
  if (isContiguous) {
    const messages = mergeMessages(page.messages, history.messages);
    return { ...history, messages: propagateReadReceipts(messages) };
  }
  // These were delivered from the outbox while `page` was being fetched.
  const newerMessages = history.messages.filter(({ sentAt }) =>
    isAfter(sentAt, pageEnd.sentAt)
  );
  return addMessages(page, newerMessages);
}

function addMessages(
  history: MessageHistory,
  messages: Message[]
): MessageHistory {
  return { ...history, messages: mergeMessages(history.messages, messages) };
}

function appendOlderPage(
  history: MessageHistory,
  page: MessageHistory
): MessageHistory {
  return {
    ...addMessages(history, page.messages),
    olderCursor: page.olderCursor,
  };
}

export type { MessageHistory };
export { addMessages, appendOlderPage, EMPTY_HISTORY, mergeNewestPage };
