CREATE TABLE `__new_documents` (
	`id` text PRIMARY KEY NOT NULL,
	`car_id` text,
	`kind` text NOT NULL,
	`expires_at` text,
	`note` text,
	`added_at` text NOT NULL,
	`title` text,
	`provider` text,
	`policy_number` text,
	`assistance_phone` text,
	`replaced_by_id` text,
	`is_retired` integer NOT NULL,
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`replaced_by_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
INSERT INTO `__new_documents`("id", "car_id", "kind", "expires_at", "note", "added_at", "title", "provider", "policy_number", "assistance_phone", "replaced_by_id", "is_retired") SELECT "id", "car_id", "kind", "expires_at", "note", "added_at", NULL, NULL, NULL, NULL, NULL, 0 FROM `documents` ORDER BY rowid;--> statement-breakpoint
DROP TABLE `documents`;--> statement-breakpoint
ALTER TABLE `__new_documents` RENAME TO `documents`;--> statement-breakpoint
CREATE INDEX `documents_by_car` ON `documents` (`car_id`,`kind`,`expires_at`);--> statement-breakpoint
CREATE TABLE `__new_dismissals` (
	`item_key` text PRIMARY KEY NOT NULL,
	`car_id` text,
	`until` text NOT NULL,
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
INSERT INTO `__new_dismissals`("item_key", "car_id", "until") SELECT "item_key", "car_id", "until" FROM `dismissals` ORDER BY rowid;--> statement-breakpoint
DROP TABLE `dismissals`;--> statement-breakpoint
ALTER TABLE `__new_dismissals` RENAME TO `dismissals`;--> statement-breakpoint
ALTER TABLE `cars` ADD `plate` text;--> statement-breakpoint
ALTER TABLE `document_files` ADD `name` text;--> statement-breakpoint
CREATE TABLE `unconverted_documents` (`id` text PRIMARY KEY NOT NULL);--> statement-breakpoint
INSERT INTO `unconverted_documents` SELECT `id` FROM `documents`;
