import type { Persister } from "@tanstack/react-query-persist-client";
import { eq, sql } from "drizzle-orm";

import type { Database } from "@/device/database-driver";

import { cachedQueries, type DehydratedQuery } from "./schema/cached-queries";

/** Returns `query` without the failure of its latest refetch, which is not worth restoring. */
function removeFailure(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: "success",
      error: null,
      fetchFailureReason: null,
    },
  };
}

function deleteCachedQueries(database: Database): void {
  database.delete(cachedQueries).run();
}

/** Stores one row per query, and writes only the rows whose data changed. */
function createQueryPersister(database: Database): Persister {
  // React Query keeps the identity of data that a refetch left unchanged.
  const storedData = new Map<string, unknown>();
  const upsertStatement = database
    .insert(cachedQueries)
    .values({ hash: sql.placeholder("hash"), query: sql.placeholder("query") })
    .onConflictDoUpdate({
      target: cachedQueries.hash,
      set: { query: sql`excluded.query` },
    })
    .prepare();

  return {
    persistClient({ clientState }) {
      const removedHashes = new Set(storedData.keys());
      for (const query of clientState.queries) {
        removedHashes.delete(query.queryHash);
        if (storedData.get(query.queryHash) === query.state.data) continue;
        upsertStatement.run({
          hash: query.queryHash,
          query: removeFailure(query),
        });
        storedData.set(query.queryHash, query.state.data);
      }
      for (const hash of removedHashes) {
        database
          .delete(cachedQueries)
          .where(eq(cachedQueries.hash, hash))
          .run();
        storedData.delete(hash);
      }
    },

    restoreClient() {
      const queries = database
        .select()
        .from(cachedQueries)
        .all()
        .map(({ query }) => query);
      for (const query of queries)
        storedData.set(query.queryHash, query.state.data);
      return {
        timestamp: Date.now(),
        buster: "",
        clientState: { queries, mutations: [] },
      };
    },

    removeClient() {
      deleteCachedQueries(database);
      storedData.clear();
    },
  };
}

export { createQueryPersister, deleteCachedQueries };
