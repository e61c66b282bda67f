CREATE TABLE `outbox_entries` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`payload` text NOT NULL,
	`error_code` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_entries_id_unique` ON `outbox_entries` (`id`);