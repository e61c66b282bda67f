import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { fetchAllPages } from "@/api/pagination";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";

type Revision = Schemas["ProgramRevision"];

function fetchRevisions(id: string, signal: AbortSignal): Promise<Revision[]> {
  return fetchAllPages((offset) =>
    readData(
      getApi().GET("/programs/{id}/revisions", {
        params: { path: { id }, query: { offset } },
        signal,
      })
    )
  );
}

/** Every version of a program, newest first. */
function useRevisions(
  patientId: string,
  programId: string
): UseQueryResult<Revision[]> {
  return useQuery({
    queryKey: queryKeys.revisions(patientId, programId),
    queryFn: ({ signal }) => fetchRevisions(programId, signal),
  });
}

export { useRevisions };
