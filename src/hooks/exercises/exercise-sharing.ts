import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import { showErrorToast } from "@/hooks/forms/server-errors";

type SharingChange = { exerciseId: string; isShared: boolean };

function setExerciseSharing({
  exerciseId,
  isShared,
}: SharingChange): Promise<unknown> {
  const options = { params: { path: { id: exerciseId } } };
  return readData(
    isShared ?
      getApi().PUT("/exercises/{id}/share", options)
    : getApi().DELETE("/exercises/{id}/share", options)
  );
}

/** The mutation stays pending until the exercise queries show the change. */
function useSetExerciseSharing(): UseMutationResult<
  unknown,
  Error,
  SharingChange
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: setExerciseSharing,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.exercises }),
    onError: (error) => showErrorToast(error),
  });
}

export { useSetExerciseSharing };
