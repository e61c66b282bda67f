import {
  type QueryFunctionContext,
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
const NOT_MODIFIED_STATUS = 304;

/** Revalidates the cached catalog by hand, since the API forbids the phone's HTTP cache. */
async function fetchCatalog({
  client,
  queryKey,
  signal,
}: QueryFunctionContext): Promise<CatalogExercise[]> {
  const cachedCatalog = client.getQueryData<CatalogExercise[]>(queryKey);
  const cachedEtag = client.getQueryData<string>(queryKeys.exerciseCatalogEtag);
  const firstRequest = getApi().GET("/exercise-catalog", {
    params: { header: { "If-None-Match": cachedCatalog && cachedEtag } },
    signal,
  });
  const { status, headers } = (await firstRequest).response;
  if (cachedCatalog && status === NOT_MODIFIED_STATUS) return cachedCatalog;

  const catalog = await fetchAllCursorPages((cursor) =>
    readData(
      cursor === undefined ? firstRequest : (
        getApi().GET("/exercise-catalog", {
          params: { query: { cursor } },
          signal,
        })
      )
    )
  );
  // The catalog is stored first, so that a stored ETag never describes a newer one.
  if (!signal.aborted) {
    client.setQueryData(queryKey, catalog);
    client.setQueryData(
      queryKeys.exerciseCatalogEtag,
      headers.get("ETag") ?? ""
    );
  }
  return catalog;
}

function getExerciseCatalogOptions(): UseQueryOptions<CatalogExercise[]> {
  return {
    queryKey: queryKeys.exerciseCatalog,
    queryFn: fetchCatalog,
    staleTime: REFETCH_INTERVAL_MS,
    refetchInterval: REFETCH_INTERVAL_MS,
  };
}

/** The therapist's whole library, which is also its offline copy. */
function useExerciseCatalog(): UseQueryResult<CatalogExercise[]> {
  return useQuery(getExerciseCatalogOptions());
}

export { getExerciseCatalogOptions, useExerciseCatalog };
