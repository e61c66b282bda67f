import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { fetchAllCursorPages } from "@/api/pagination";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import { showErrorToast } from "@/hooks/forms/server-errors";

type FavoriteChange = { exerciseId: string; isFavorite: boolean };

async function fetchFavoriteIds(signal: AbortSignal): Promise<string[]> {
  const favorites = await fetchAllCursorPages((cursor) =>
    readData(
      getApi().GET("/favorite-exercises", {
        params: { query: { cursor } },
        signal,
      })
    )
  );
  return favorites.map(({ exerciseId }) => exerciseId);
}

function saveFavorite({
  exerciseId,
  isFavorite,
}: FavoriteChange): Promise<unknown> {
  const options = { params: { path: { id: exerciseId } } };
  return readData(
    isFavorite ?
      getApi().PUT("/exercises/{id}/favorite", options)
    : getApi().DELETE("/exercises/{id}/favorite", options)
  );
}

function getFavoriteIdsOptions(): UseQueryOptions<string[]> {
  return {
    queryKey: queryKeys.favoriteExercises,
    queryFn: ({ signal }) => fetchFavoriteIds(signal),
  };
}

function useFavoriteIds(): UseQueryResult<string[]> {
  return useQuery(getFavoriteIdsOptions());
}

/** Shows the change at once, and reverts it if the request fails. */
function useSetFavorite(): UseMutationResult<unknown, Error, FavoriteChange> {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.favoriteExercises;

  function updateCache({ exerciseId, isFavorite }: FavoriteChange): void {
    queryClient.setQueryData<string[]>(queryKey, (ids = []) => {
      const otherIds = ids.filter((id) => id !== exerciseId);
      return isFavorite ? [...otherIds, exerciseId] : otherIds;
    });
  }

  return useMutation({
    mutationKey: queryKey,
    // Requests in one scope run in order, so the last tap wins.
    scope: { id: "favorites" },
    mutationFn: saveFavorite,
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey });
      updateCache(change);
    },
    onError: (error, change) => {
      updateCache({ ...change, isFavorite: !change.isFavorite });
      showErrorToast(error);
    },
    onSettled: () => {
      // A refetch would hide the changes of requests that are still queued.
      const isLastRequest =
        queryClient.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastRequest) void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export { getFavoriteIdsOptions, useFavoriteIds, useSetFavorite };
