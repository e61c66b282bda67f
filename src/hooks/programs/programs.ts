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

type Program = Schemas["Program"];

function fetchPrograms(
  patientId: string,
  signal: AbortSignal
): Promise<Program[]> {
  return fetchAllPages((offset) =>
    readData(
      getApi().GET("/programs", {
        params: { query: { patient: patientId, offset } },
        signal,
      })
    )
  );
}

function getProgramsOptions(patientId: string): UseQueryOptions<Program[]> {
  return {
    queryKey: queryKeys.programs(patientId),
    queryFn: ({ signal }) => fetchPrograms(patientId, signal),
  };
}

function findActiveProgram(programs: Program[]): Program | null {
  return programs.find(({ status }) => status === "active") ?? null;
}

function usePrograms(patientId: string): UseQueryResult<Program[]> {
  return useQuery(getProgramsOptions(patientId));
}

function useActiveProgram(patientId: string): UseQueryResult<Program | null> {
  return useQuery({
    ...getProgramsOptions(patientId),
    select: findActiveProgram,
  });
}

/** The data is null when the program no longer exists. */
function useProgram(
  patientId: string,
  programId: string
): UseQueryResult<Program | null> {
  return useQuery({
    ...getProgramsOptions(patientId),
    select: (programs) => programs.find(({ id }) => id === programId) ?? null,
  });
}

export {
  findActiveProgram,
  getProgramsOptions,
  useActiveProgram,
  useProgram,
  usePrograms,
};
