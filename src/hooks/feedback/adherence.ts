import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";

type Adherence = Schemas["Adherence"];
type AdherenceDayCount = 7 | 30 | 90;

function fetchAdherence(
  patientId: string,
  dayCount: AdherenceDayCount,
  signal: AbortSignal
): Promise<Adherence> {
  return readData(
    getApi().GET("/patients/{id}/adherence", {
      params: { path: { id: patientId }, query: { days: dayCount } },
      signal,
    })
  );
}

function getAdherenceOptions(
  patientId: string,
  dayCount: AdherenceDayCount
): UseQueryOptions<Adherence> {
  return {
    queryKey: [...queryKeys.adherence(patientId), dayCount],
    queryFn: ({ signal }) => fetchAdherence(patientId, dayCount, signal),
  };
}

function useAdherence(
  patientId: string,
  dayCount: AdherenceDayCount
): UseQueryResult<Adherence> {
  return useQuery(getAdherenceOptions(patientId, dayCount));
}

export type { AdherenceDayCount };
export { getAdherenceOptions, useAdherence };
