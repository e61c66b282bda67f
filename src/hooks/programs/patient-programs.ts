import type { FetchStatus } from "@tanstack/react-query";

import type { Schemas } from "@/api/types";
import { usePatient } from "@/hooks/patients/patient";

import { findActiveProgram, usePrograms } from "./programs";

type PatientWithPrograms = {
  patient: Schemas["Patient"];
  programs: Schemas["Program"][];
  activeProgram: Schemas["Program"] | null;
};

type CombinedQuery = {
  data: PatientWithPrograms | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
};

/** Combines two queries for `QueryView`. Until both have data, it has the state of one without. */
function usePatientWithPrograms(patientId: string): CombinedQuery {
  const patientQuery = usePatient(patientId);
  const programsQuery = usePrograms(patientId);
  const patient = patientQuery.data;
  const programs = programsQuery.data;
  const { error, fetchStatus } = patient ? programsQuery : patientQuery;

  return {
    data: patient &&
      programs && {
        patient,
        programs,
        activeProgram: findActiveProgram(programs),
      },
    error,
    fetchStatus,
    refetch: () =>
      Promise.all([patientQuery.refetch(), programsQuery.refetch()]),
  };
}

export { usePatientWithPrograms };
export type { PatientWithPrograms };
