import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Schemas } from "@/api/types";

/** An image at `path` of the file storage. */
type LocalAttachment = { path: string; width: number; height: number };

type FeedbackPayload = {
  kind: "feedback";
  request: Schemas["FeedbackCreateRequest"];
};

type MessagePayload = {
  kind: "message";
  patientId: string;
  /** `attachmentKey` is set once `attachment` has been uploaded. */
  request: Schemas["MessageCreateRequest"];
  attachment: LocalAttachment | null;
  queuedAt: string;
};

type OutboxPayload = FeedbackPayload | MessagePayload;

const outboxEntries = sqliteTable("outbox_entries", {
  sequence: integer("sequence").primaryKey({ autoIncrement: true }),
  /** The request's id, by which the server recognizes a retry. */
  id: text("id").notNull().unique(),
  payload: text("payload", { mode: "json" }).$type<OutboxPayload>().notNull(),
  /** Why the entry was refused or deferred. Null while it is pending. */
  errorCode: text("error_code"),
});

type OutboxEntry = typeof outboxEntries.$inferSelect;

export type { LocalAttachment, MessagePayload, OutboxEntry, OutboxPayload };
export { outboxEntries };
