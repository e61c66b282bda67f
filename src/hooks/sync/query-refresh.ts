import type { QueryClient, QueryKey } from "@tanstack/react-query";

/** Refetches the queries under `queryKey` with requests that start after this call. */
async function refreshQueries(
  queryClient: QueryClient,
  queryKey: QueryKey
): Promise<void> {
  // React Query joins a first load instead of restarting it, and that response may predate the change.
  const loadingQueries = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: "fetching",
    predicate: ({ state }) => state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({
    predicate: (query) => loadingQueries.includes(query),
  });
}

export { refreshQueries };
