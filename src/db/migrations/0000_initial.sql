CREATE TABLE `cached_queries` (
	`hash` text PRIMARY KEY NOT NULL,
	`query` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `store_states` (
	`name` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL
);
