import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { fetchAllPages } from "@/api/pagination";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";

type ExerciseDosage = Schemas["ExerciseDosage"];

const PAGE_SIZE = 200;

function fetchRecentDosages(signal: AbortSignal): Promise<ExerciseDosage[]> {
  return fetchAllPages((offset) =>
    readData(
      getApi().GET("/recent-dosages", {
        params: { query: { offset, limit: PAGE_SIZE } },
        signal,
      })
    )
  );
}

function getRecentDosagesOptions(): UseQueryOptions<ExerciseDosage[]> {
  return {
    queryKey: queryKeys.recentDosages,
    queryFn: ({ signal }) => fetchRecentDosages(signal),
  };
}

/** The dosage that the therapist last gave each exercise, latest first. */
function useRecentDosages(): UseQueryResult<ExerciseDosage[]> {
  return useQuery(getRecentDosagesOptions());
}

export { getRecentDosagesOptions, useRecentDosages };
