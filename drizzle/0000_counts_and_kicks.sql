CREATE TABLE `counts` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at` integer NOT NULL,
	`tz_offset_min` integer NOT NULL,
	`status` text NOT NULL,
	`ended_at` integer,
	`duration_sec` integer,
	`kick_count` integer DEFAULT 0 NOT NULL,
	`note` text,
	CONSTRAINT "counts_kick_count" CHECK((status = 'active' AND kick_count BETWEEN 0 AND 10) OR (status = 'completed' AND kick_count = 10) OR (status = 'stopped' AND kick_count BETWEEN 1 AND 9)),
	CONSTRAINT "counts_end_fields" CHECK((status = 'active') = (ended_at IS NULL) AND (status = 'active') = (duration_sec IS NULL)),
	CONSTRAINT "counts_duration" CHECK(duration_sec >= 0 AND ended_at >= started_at),
	CONSTRAINT "counts_note_length" CHECK(length(note) <= 500)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `counts_one_active` ON `counts` (`status`) WHERE status = 'active';--> statement-breakpoint
CREATE INDEX `counts_by_start` ON `counts` (`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `counts_by_status` ON `counts` (`status`,`started_at`,`id`);--> statement-breakpoint
CREATE TABLE `kicks` (
	`id` text PRIMARY KEY NOT NULL,
	`count_id` text NOT NULL,
	`seq` integer NOT NULL,
	`at_ms` integer NOT NULL,
	FOREIGN KEY (`count_id`) REFERENCES `counts`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "kicks_seq" CHECK(seq BETWEEN 1 AND 10),
	CONSTRAINT "kicks_at_ms" CHECK(at_ms >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `kicks_by_count` ON `kicks` (`count_id`,`seq`);