import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { flattenPages, getNextOffset } from "@/api/pagination";
import { TRANSIENT_QUERY } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";
import { useDebouncedValue } from "@/hooks/app/debounced-value";
import type { ExerciseFilters } from "@/utils/exercise-filters";

type Exercise = Schemas["Exercise"];
/** Null stands for an empty query, for which no request is sent. */
type SearchPage = Schemas["PaginatedExerciseList"] | null;

const DEBOUNCE_DELAY_MS = 100;

function selectMatches({ pages }: InfiniteData<SearchPage>): Exercise[] | null {
  return pages[0] ?
      flattenPages({ pages: pages.filter((page) => page !== null) })
    : null;
}

/**
 * The server's matches, best first, or null for an empty `query`. Each query has its own cache
 * entry, so a slow response never replaces a newer one, and the previous data stays meanwhile.
 */
function useExerciseSearch(
  query: string,
  filters: ExerciseFilters
): UseInfiniteQueryResult<Exercise[] | null> {
  const parameters = {
    q: useDebouncedValue(query, DEBOUNCE_DELAY_MS),
    bodyRegion: filters.bodyRegions,
    equipment: filters.equipment,
    source: filters.source === "all" ? undefined : filters.source,
    favorite: filters.collection === "favorites",
  };

  return useInfiniteQuery({
    ...TRANSIENT_QUERY,
    queryKey: queryKeys.exerciseSearch(parameters),
    queryFn: async ({ pageParam: offset, signal }): Promise<SearchPage> =>
      parameters.q === "" ?
        null
      : readData(
          getApi().GET("/exercises", {
            params: { query: { ...parameters, offset } },
            signal,
          })
        ),
    initialPageParam: 0,
    getNextPageParam: (page) => page && getNextOffset(page),
    select: selectMatches,
    placeholderData: keepPreviousData,
    // The catalog answers at once after a failure.
    retry: false,
  });
}

export { useExerciseSearch };
