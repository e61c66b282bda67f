import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";

type Patient = Schemas["Patient"];

function fetchPatient(id: string, signal: AbortSignal): Promise<Patient> {
  return readData(
    getApi().GET("/patients/{id}", { params: { path: { id } }, signal })
  );
}

function getPatientOptions(patientId: string): UseQueryOptions<Patient> {
  return {
    queryKey: queryKeys.patient(patientId),
    queryFn: ({ signal }) => fetchPatient(patientId, signal),
  };
}

function usePatient(patientId: string): UseQueryResult<Patient> {
  return useQuery(getPatientOptions(patientId));
}

export { getPatientOptions, usePatient };
