import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";

type Me = Schemas["Me"];
type MeUpdate = Schemas["PatchedMeUpdateRequest"];

function fetchMe(signal: AbortSignal): Promise<Me> {
  return readData(getApi().GET("/me", { signal }));
}

function useMe(): UseQueryResult<Me> {
  return useQuery({
    queryKey: queryKeys.me,
    queryFn: ({ signal }) => fetchMe(signal),
    // A patient's access may have ended or returned while the app was closed.
    refetchOnMount: "always",
    refetchOnWindowFocus: "always",
  });
}

function useUpdateMe(): UseMutationResult<Me, Error, MeUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(getApi().PATCH("/me", { body })),
    onSuccess: (user) => {
      queryClient.setQueryData(queryKeys.me, user);
      // The review thresholds decide which patients are flagged.
      void queryClient.invalidateQueries({
        queryKey: queryKeys.patientSummaries,
      });
    },
  });
}

export { useMe, useUpdateMe };
