import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { flattenPages, getNextCursor } from "@/api/pagination";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";

type Thread = Schemas["Thread"];
type ThreadPage = Schemas["PaginatedThreadList"];
type Cursor = string | undefined;

function fetchThreadPage(
  cursor: Cursor,
  signal: AbortSignal
): Promise<ThreadPage> {
  return readData(
    getApi().GET("/threads", { params: { query: { cursor } }, signal })
  );
}

/** The therapist's threads, latest message first. */
function useThreads(): UseInfiniteQueryResult<Thread[]> {
  return useInfiniteQuery({
    queryKey: queryKeys.threads,
    queryFn: ({ pageParam, signal }) => fetchThreadPage(pageParam, signal),
    initialPageParam: undefined as Cursor,
    getNextPageParam: getNextCursor,
    select: flattenPages,
  });
}

export { useThreads };
