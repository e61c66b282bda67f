import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { flattenPages, getNextCursor } from "@/api/pagination";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";

type Feedback = Schemas["Feedback"];
type FeedbackPage = Schemas["PaginatedFeedbackList"];
type Cursor = string | undefined;

function fetchFeedbackPage(
  patientId: string,
  cursor: Cursor,
  signal: AbortSignal
): Promise<FeedbackPage> {
  return readData(
    getApi().GET("/patients/{id}/feedback", {
      params: { path: { id: patientId }, query: { cursor } },
      signal,
    })
  );
}

function getFeedbackEntriesOptions(
  patientId: string
): UseInfiniteQueryOptions<FeedbackPage, Error, Feedback[], QueryKey, Cursor> {
  return {
    queryKey: queryKeys.feedback(patientId),
    queryFn: ({ pageParam, signal }) =>
      fetchFeedbackPage(patientId, pageParam, signal),
    initialPageParam: undefined,
    getNextPageParam: getNextCursor,
    select: flattenPages,
  };
}

/** The data holds the entries of every loaded page, newest first. */
function useFeedbackEntries(
  patientId: string
): UseInfiniteQueryResult<Feedback[]> {
  return useInfiniteQuery(getFeedbackEntriesOptions(patientId));
}

export { getFeedbackEntriesOptions, useFeedbackEntries };
