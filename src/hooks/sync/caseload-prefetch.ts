import type { QueryClient, QueryKey } from "@tanstack/react-query";

import { queryKeys } from "@/api/query-keys";
import type { Schemas } from "@/api/types";
import { getAdherenceOptions } from "@/hooks/feedback/adherence";
import { getFeedbackEntriesOptions } from "@/hooks/feedback/feedback-entries";
import { getMessageHistoryOptions } from "@/hooks/messages/messages";
import { getPatientOptions } from "@/hooks/patients/patient";
import { getProgramsOptions } from "@/hooks/programs/programs";
import { listImageUrls, listRecentAttachmentUrls } from "@/utils/media-urls";
import type { MessageHistory } from "@/utils/message-history";

type PatientSummary = Schemas["PatientSummary"];
type Caseload = { summaries: PatientSummary[]; threads: Schemas["Thread"][] };

/** Calls `fetchQueries`, unless all of its queries once succeeded for an equal `source`. */
async function fetchIfChanged(
  queryClient: QueryClient,
  fingerprintKey: QueryKey,
  source: unknown,
  fetchQueries: () => Promise<unknown>[]
): Promise<void> {
  const fingerprint = JSON.stringify(source);
  if (queryClient.getQueryData(fingerprintKey) === fingerprint) return;

  const results = await Promise.allSettled(fetchQueries());
  if (results.every(({ status }) => status === "fulfilled"))
    queryClient.setQueryData(fingerprintKey, fingerprint);
}

/** `summary` includes the patient's date, so the record is fetched again at least daily. */
function prefetchRecord(
  queryClient: QueryClient,
  { id, unreadCount, ...summary }: PatientSummary
): Promise<void> {
  return fetchIfChanged(
    queryClient,
    [...queryKeys.prefetchFingerprint(id), "record"],
    summary,
    () => [
      queryClient.query(getPatientOptions(id)),
      queryClient.query(getProgramsOptions(id)),
      queryClient.query(getAdherenceOptions(id, 30)),
      queryClient.infiniteQuery(getFeedbackEntriesOptions(id)),
    ]
  );
}

function prefetchThread(
  queryClient: QueryClient,
  patientId: string,
  lastMessage?: Schemas["Message"]
): Promise<void> {
  return fetchIfChanged(
    queryClient,
    [...queryKeys.prefetchFingerprint(patientId), "thread"],
    [lastMessage?.id, lastMessage?.readAt],
    () => [queryClient.query(getMessageHistoryOptions(patientId))]
  );
}

/** Drops what was prefetched for patients who have since been archived or deleted. */
function evictFormerPatients(
  queryClient: QueryClient,
  summaries: PatientSummary[]
): void {
  const currentIds = new Set<unknown>(summaries.map(({ id }) => id));
  const formerIds = queryClient
    .getQueriesData({ queryKey: queryKeys.allPrefetchFingerprints })
    .map(([[, patientId]]) => patientId)
    .filter((patientId) => !currentIds.has(patientId));
  queryClient.removeQueries({
    type: "inactive",
    predicate: ({ queryKey }) =>
      formerIds.some((patientId) => queryKey.includes(patientId)),
  });
}

/** Caches what has changed of each patient's record and thread, one patient at a time. */
async function prefetchCaseload(
  queryClient: QueryClient,
  { summaries, threads }: Caseload,
  signal: AbortSignal
): Promise<void> {
  evictFormerPatients(queryClient, summaries);
  const lastMessages = new Map(
    threads.map(({ patientId, lastMessage }) => [patientId, lastMessage])
  );
  for (const summary of summaries) {
    if (signal.aborted) return;
    await Promise.all([
      prefetchRecord(queryClient, summary),
      prefetchThread(queryClient, summary.id, lastMessages.get(summary.id)),
    ]);
  }
}

/** Returns the images that the patient's cached thread and programs show, also in their PDFs. */
function listCachedImageUrls(
  queryClient: QueryClient,
  patientId: string
): string[] {
  const programs = queryClient.getQueryData<Schemas["Program"][]>(
    queryKeys.programs(patientId)
  );
  const history = queryClient.getQueryData<MessageHistory>(
    queryKeys.messages(patientId)
  );
  return [
    ...listImageUrls(programs?.flatMap(({ items }) => items) ?? []),
    ...listRecentAttachmentUrls(history?.messages ?? []),
  ];
}

export { listCachedImageUrls, prefetchCaseload };
