import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { hasErrorCode } from "@/api/errors";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";

type Clinic = Schemas["Clinic"];
type ClinicMutation<Input> = UseMutationResult<unknown, Error, Input>;

async function fetchClinic(signal: AbortSignal): Promise<Clinic | null> {
  try {
    return await readData(getApi().GET("/clinic", { signal }));
  } catch (error) {
    if (hasErrorCode(error, "not_found")) return null;
    throw error;
  }
}

/** The data is null for a therapist without a clinic. */
function useClinic(): UseQueryResult<Clinic | null> {
  return useQuery({
    queryKey: queryKeys.clinic,
    queryFn: ({ signal }) => fetchClinic(signal),
    // No socket event reports a change of membership.
    staleTime: 0,
  });
}

function useClinicMutation<Input>(
  mutationFn: (input: Input) => Promise<unknown>
): ClinicMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async () => {
      // Membership decides which exercises and templates are visible.
      void queryClient.invalidateQueries({ queryKey: queryKeys.exercises });
      void queryClient.invalidateQueries({ queryKey: queryKeys.templates });
      void queryClient.invalidateQueries({ queryKey: queryKeys.me });
      await queryClient.invalidateQueries({ queryKey: queryKeys.clinic });
    },
  });
}

function useCreateClinic(): ClinicMutation<string> {
  return useClinicMutation((name) =>
    readData(getApi().POST("/clinic", { body: { name } }))
  );
}

function useRenameClinic(): ClinicMutation<string> {
  return useClinicMutation((name) =>
    readData(getApi().PATCH("/clinic", { body: { name } }))
  );
}

function useJoinClinic(): ClinicMutation<string> {
  return useClinicMutation((code) =>
    readData(getApi().POST("/clinic/join", { body: { code } }))
  );
}

function useLeaveClinic(): ClinicMutation<void> {
  return useClinicMutation(() => readData(getApi().POST("/clinic/leave")));
}

function useSetClinicAdmin(): ClinicMutation<{
  id: string;
  isClinicAdmin: boolean;
}> {
  return useClinicMutation(({ id, ...body }) =>
    readData(
      getApi().PATCH("/clinic/therapists/{id}", {
        params: { path: { id } },
        body,
      })
    )
  );
}

function useRemoveColleague(): ClinicMutation<string> {
  return useClinicMutation((id) =>
    readData(
      getApi().DELETE("/clinic/therapists/{id}", { params: { path: { id } } })
    )
  );
}

function useCreateClinicInvite(): UseMutationResult<
  Schemas["ClinicInvite"],
  Error,
  void
> {
  return useMutation({
    mutationFn: () => readData(getApi().POST("/clinic/invites")),
  });
}

export {
  useClinic,
  useCreateClinic,
  useCreateClinicInvite,
  useJoinClinic,
  useLeaveClinic,
  useRemoveColleague,
  useRenameClinic,
  useSetClinicAdmin,
};
