import { sqliteTable, text } from "drizzle-orm/sqlite-core";

const storeStates = sqliteTable("store_states", {
  name: text("name").primaryKey(),
  state: text("state").notNull(),
});

export { storeStates };
