import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { fetchAllCursorPages } from "@/api/pagination";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";

type CatalogExercise = Schemas["CatalogExercise"];

// The catalog is large and seldom changes, but its signed media URLs expire after 30 minutes.
const REFETCH_INTERVAL_MS = 10 * 60_000;

function fetchCatalog(signal: AbortSignal): Promise<CatalogExercise[]> {
  return fetchAllCursorPages((cursor) =>
    readData(
      getApi().GET("/exercise-catalog", {
        params: { query: { cursor } },
        signal,
      })
    )
  );
}

function getExerciseCatalogOptions(): UseQueryOptions<CatalogExercise[]> {
  return {
    queryKey: queryKeys.exerciseCatalog,
    queryFn: ({ signal }) => fetchCatalog(signal),
    staleTime: REFETCH_INTERVAL_MS,
    refetchInterval: REFETCH_INTERVAL_MS,
  };
}

/** The therapist's whole library, which is also its offline copy. */
function useExerciseCatalog(): UseQueryResult<CatalogExercise[]> {
  return useQuery(getExerciseCatalogOptions());
}

export { getExerciseCatalogOptions, useExerciseCatalog };
