import {
  MutationCache,
  QueryCache,
  QueryClient,
  type Query,
} from "@tanstack/react-query";

import { reportError } from "@/device/error-reporting";

import { hasErrorCode, isRefusal, isRequestError } from "./errors";
import { queryKeys } from "./query-keys";

const STALE_TIME_MS = 10_000;
// Events are lost while the server's Redis is down, although the socket stays connected.
const REFETCH_INTERVAL_MS = 60_000;
const MAX_RETRY_COUNT = 2;

/** Options of a query that is not worth keeping for offline use, such as a search. */
const TRANSIENT_QUERY = {
  gcTime: 60_000,
  refetchInterval: false,
  meta: { isTransient: true },
} as const;

function shouldPersistQuery(query: Query): boolean {
  return query.state.data !== undefined && !query.meta?.isTransient;
}

function createQueryClient(): QueryClient {
  function handleError(error: Error): void {
    if (hasErrorCode(error, "access_ended")) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.me });
    }
    if (!isRequestError(error)) reportError(error);
  }

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({ onError: handleError }),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        refetchInterval: REFETCH_INTERVAL_MS,
        retry: (failureCount, error) =>
          !isRefusal(error) && failureCount < MAX_RETRY_COUNT,
      },
      // Only the outbox queues writes. Any other write fails at once when offline.
      // A finished mutation is not cached, since its variables may hold a password.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  return queryClient;
}

export { createQueryClient, shouldPersistQuery, TRANSIENT_QUERY };
