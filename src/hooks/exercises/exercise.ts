import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { TRANSIENT_QUERY } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";

type Exercise = Schemas["Exercise"];

/** Starts from the catalog's copy, so it opens at once and offline. */
function useExercise(id: string): UseQueryResult<Exercise> {
  const queryClient = useQueryClient();
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: queryKeys.exercise(id),
    queryFn: ({ signal }): Promise<Exercise> =>
      readData(
        getApi().GET("/exercises/{id}", { params: { path: { id } }, signal })
      ),
    initialData: () =>
      queryClient
        .getQueryData<Exercise[]>(queryKeys.exerciseCatalog)
        ?.find((exercise) => exercise.id === id),
    initialDataUpdatedAt: 0,
  });
}

function useExerciseUsage(
  id: string
): UseQueryResult<Schemas["ExerciseUsage"]> {
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: queryKeys.exerciseUsage(id),
    queryFn: ({ signal }) =>
      readData(
        getApi().GET("/exercises/{id}/usage", {
          params: { path: { id } },
          signal,
        })
      ),
  });
}

function useDeleteCustomExercise(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) =>
      readData(
        getApi().DELETE("/exercises/{id}", { params: { path: { id } } })
      ),
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: queryKeys.exercises }),
  });
}

export { useDeleteCustomExercise, useExercise, useExerciseUsage };
