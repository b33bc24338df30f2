CREATE TABLE `car_imports` (
	`import_id` text NOT NULL,
	`car_id` text NOT NULL,
	`file_name` text NOT NULL,
	`date` text NOT NULL,
	`unit` text NOT NULL,
	`entry_count` integer NOT NULL,
	`reading_count` integer NOT NULL,
	`purchase_price_cents` integer,
	`created_car_fields` text,
	`reading_ids` text NOT NULL,
	`entry_fingerprints` text NOT NULL,
	PRIMARY KEY(`import_id`, `car_id`),
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `import_answers` (
	`header_key` text PRIMARY KEY NOT NULL,
	`answers` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `cars` ADD `purchase_price_cents` integer;--> statement-breakpoint
ALTER TABLE `cars` ADD `purchase_currency` text;--> statement-breakpoint
ALTER TABLE `cars` ADD `purchase_date` text;--> statement-breakpoint
ALTER TABLE `cars` ADD `purchase_odometer` integer;