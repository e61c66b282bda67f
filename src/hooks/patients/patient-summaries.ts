import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { fetchAllPages } from "@/api/pagination";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";

type PatientSummary = Schemas["PatientSummary"];
type PatientScope = "unarchived" | "archived";

const PAGE_SIZE = 1000;

function fetchPatientSummaries(
  scope: PatientScope,
  signal: AbortSignal
): Promise<PatientSummary[]> {
  const status = scope === "archived" ? scope : undefined;
  return fetchAllPages((offset) =>
    readData(
      getApi().GET("/patient-summaries", {
        params: { query: { status, offset, limit: PAGE_SIZE } },
        signal,
      })
    )
  );
}

function getPatientSummariesOptions(
  scope: PatientScope = "unarchived"
): UseQueryOptions<PatientSummary[]> {
  return {
    queryKey: [...queryKeys.patientSummaries, scope],
    queryFn: ({ signal }) => fetchPatientSummaries(scope, signal),
  };
}

/** Every patient in `scope`: those to review first, and each group by name. */
function usePatientSummaries(
  scope?: PatientScope
): UseQueryResult<PatientSummary[]> {
  return useQuery(getPatientSummariesOptions(scope));
}

/** Undefined until the list has loaded, and for an archived patient. */
function usePatientSummary(patientId: string): PatientSummary | undefined {
  return usePatientSummaries().data?.find(({ id }) => id === patientId);
}

export { usePatientSummaries, usePatientSummary };
