import {
  type QueryClient,
  type QueryFunctionContext,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { getNextCursor } from "@/api/pagination";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";
import {
  addMessages,
  appendOlderPage,
  EMPTY_HISTORY,
  mergeNewestPage,
  type MessageHistory,
} from "@/utils/message-history";

type OlderMessages = {
  hasOlder: boolean;
  hasFailed: boolean;
  loadOlder: () => void;
};

/** A history that was not updated for this long drops its older pages, whose signed attachment URLs expire. */
const OLDER_PAGES_IDLE_TIMEOUT_MS = 10 * 60_000;

async function fetchPage(
  patientId: string,
  cursor?: string,
  signal?: AbortSignal
): Promise<MessageHistory> {
  const page = await readData(
    getApi().GET("/patients/{id}/messages", {
      params: { path: { id: patientId }, query: { cursor } },
      signal,
    })
  );
  return { messages: page.results, olderCursor: getNextCursor(page) ?? null };
}

/** Fetches the newest page only. An infinite query would refetch every loaded page on each event. */
async function fetchHistory(
  patientId: string,
  { client, queryKey, signal }: QueryFunctionContext
): Promise<MessageHistory> {
  const page = await fetchPage(patientId, undefined, signal);
  const state = client.getQueryState<MessageHistory>(queryKey);
  if (
    !state?.data ||
    Date.now() - state.dataUpdatedAt > OLDER_PAGES_IDLE_TIMEOUT_MS
  )
    return page;
  return mergeNewestPage(state.data, page);
}

function getMessageHistoryOptions(
  patientId: string
): UseQueryOptions<MessageHistory> {
  return {
    queryKey: queryKeys.messages(patientId),
    queryFn: (context) => fetchHistory(patientId, context),
  };
}

function useMessageHistory(patientId: string): UseQueryResult<MessageHistory> {
  return useQuery(getMessageHistoryOptions(patientId));
}

/** Before the first page has loaded, every stored message is older than the queued ones. */
function useOlderMessages(patientId: string): OlderMessages {
  const queryClient = useQueryClient();
  const { data: history, isFetching, refetch } = useMessageHistory(patientId);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (cursor: string) => fetchPage(patientId, cursor),
    onSuccess(page, cursor) {
      queryClient.setQueryData<MessageHistory>(
        queryKeys.messages(patientId),
        (cachedHistory) =>
          cachedHistory?.olderCursor === cursor ?
            appendOlderPage(cachedHistory, page)
          : undefined
      );
    },
  });

  if (!history)
    return {
      hasOlder: true,
      hasFailed: !isFetching,
      loadOlder: () => void refetch(),
    };
  return {
    hasOlder: history.olderCursor !== null,
    hasFailed: isError,
    loadOlder() {
      if (history.olderCursor !== null && !isPending)
        mutate(history.olderCursor);
    },
  };
}

function cacheMessage(
  queryClient: QueryClient,
  message: Schemas["Message"]
): void {
  queryClient.setQueryData<MessageHistory>(
    queryKeys.messages(message.threadPatientId),
    (history = EMPTY_HISTORY) => addMessages(history, [message])
  );
}

export {
  cacheMessage,
  getMessageHistoryOptions,
  useMessageHistory,
  useOlderMessages,
};
