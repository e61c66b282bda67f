import type { DehydratedState } from "@tanstack/react-query";
import { sqliteTable, text } from "drizzle-orm/sqlite-core";

type DehydratedQuery = DehydratedState["queries"][number];

const cachedQueries = sqliteTable("cached_queries", {
  hash: text("hash").primaryKey(),
  query: text("query", { mode: "json" }).$type<DehydratedQuery>().notNull(),
});

export type { DehydratedQuery };
export { cachedQueries };
