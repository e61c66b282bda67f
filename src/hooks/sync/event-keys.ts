import type { QueryKey } from "@tanstack/react-query";

import { queryKeys } from "@/api/query-keys";
import type { EventName } from "@/api/socket";

function getProgressKeys(patientId: string): QueryKey[] {
  return [queryKeys.adherence(patientId), queryKeys.patientSummaries];
}

function getMessageKeys(patientId: string): QueryKey[] {
  return [
    queryKeys.messages(patientId),
    queryKeys.threads,
    queryKeys.unreadCount,
    queryKeys.patientSummaries,
  ];
}

/** The queries that each server event makes stale. */
const EVENT_KEYS: Record<EventName, (patientId: string) => QueryKey[]> = {
  "program:updated": (patientId) => [
    queryKeys.programs(patientId),
    ...getProgressKeys(patientId),
  ],
  "feedback:submitted": (patientId) => [
    queryKeys.feedback(patientId),
    ...getProgressKeys(patientId),
  ],
  "message:new": getMessageKeys,
  "message:read": getMessageKeys,
  "patient:updated": (patientId) => [
    queryKeys.me,
    queryKeys.patient(patientId),
    queryKeys.programs(patientId),
    queryKeys.threads,
    queryKeys.unreadCount,
    ...getProgressKeys(patientId),
  ],
};

export { EVENT_KEYS };
