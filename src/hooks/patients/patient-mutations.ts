import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";
import { EVENT_KEYS } from "@/hooks/sync/event-keys";

type Patient = Schemas["Patient"];
type PatientMutation<Variables = void> = UseMutationResult<
  Patient,
  Error,
  Variables
>;

/** Caches the patient that `mutationFn` returns, and invalidates whatever else shows them. */
function usePatientMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<Patient>
): PatientMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (patient) => {
      queryClient.setQueryData(queryKeys.patient(patient.id), patient);
      for (const queryKey of EVENT_KEYS["patient:updated"](patient.id))
        void queryClient.invalidateQueries({ queryKey });
    },
  });
}

function useCreatePatient(): PatientMutation<Schemas["PatientCreateRequest"]> {
  return usePatientMutation((body) =>
    readData(getApi().POST("/patients", { body }))
  );
}

function useUpdatePatient({
  id,
}: Patient): PatientMutation<Schemas["PatchedPatientUpdateRequest"]> {
  return usePatientMutation((body) =>
    readData(
      getApi().PATCH("/patients/{id}", { params: { path: { id } }, body })
    )
  );
}

function useArchivePatient({ id }: Patient): PatientMutation {
  return usePatientMutation(() =>
    readData(
      getApi().POST("/patients/{id}/archive", { params: { path: { id } } })
    )
  );
}

function useRestorePatient({ id }: Patient): PatientMutation {
  return usePatientMutation(() =>
    readData(
      getApi().POST("/patients/{id}/restore", { params: { path: { id } } })
    )
  );
}

function useReissueInvite(patient: Patient): PatientMutation {
  const params = { path: { id: patient.id } };
  return usePatientMutation(async () => {
    const invite = await readData(
      getApi().POST("/patients/{id}/invite", { params })
    );
    return { ...patient, invite };
  });
}

function useRevokeInvite(patient: Patient): PatientMutation {
  const params = { path: { id: patient.id } };
  return usePatientMutation(async () => {
    await readData(getApi().DELETE("/patients/{id}/invite", { params }));
    return {
      ...patient,
      invite: patient.invite && { ...patient.invite, status: "revoked" },
    };
  });
}

function useResendInvite({
  id,
}: Patient): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () =>
      readData(
        getApi().POST("/patients/{id}/invite/resend", {
          params: { path: { id } },
        })
      ),
  });
}

export {
  useArchivePatient,
  useCreatePatient,
  useReissueInvite,
  useResendInvite,
  useRestorePatient,
  useRevokeInvite,
  useUpdatePatient,
};
