CREATE TABLE `cars` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`make` text,
	`model` text,
	`year` integer,
	`vin` text,
	`fuel_type` text NOT NULL,
	`unit` text NOT NULL,
	`ownership` text NOT NULL,
	`paid_off_at` text,
	`was_financed` integer NOT NULL,
	`odometer` integer NOT NULL,
	`odometer_updated_at` text NOT NULL,
	`archived` integer NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "cars_odometer_not_negative" CHECK(odometer >= 0)
);
--> statement-breakpoint
CREATE TABLE `finances` (
	`car_id` text PRIMARY KEY NOT NULL,
	`end_date` text,
	`monthly_payment` integer,
	`currency` text NOT NULL,
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `terms` (
	`car_id` text PRIMARY KEY NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`cap_distance` integer,
	`cap_period` text NOT NULL,
	`start_odometer` integer NOT NULL,
	`currency` text NOT NULL,
	`monthly_fee_cents` integer,
	`excess_rate` real,
	`refund_rate` real,
	`tolerance_distance` integer,
	`overrun_accepted_until` text,
	`accepted_overrun_distance` integer,
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "terms_end_after_start" CHECK(end_date > start_date),
	CONSTRAINT "terms_cap_positive" CHECK(cap_distance > 0)
);
--> statement-breakpoint
CREATE TABLE `document_files` (
	`document_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`file_path` text NOT NULL,
	`mime` text NOT NULL,
	PRIMARY KEY(`document_id`, `sort_index`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`car_id` text NOT NULL,
	`kind` text NOT NULL,
	`expires_at` text,
	`note` text,
	`added_at` text NOT NULL,
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `documents_by_car` ON `documents` (`car_id`,`kind`,`expires_at`);--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`car_id` text NOT NULL,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`month` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`currency` text NOT NULL,
	`odometer` integer,
	`quantity` real,
	`quantity_unit` text,
	`full_tank` integer NOT NULL,
	`missed_previous_fill` integer NOT NULL,
	`note` text,
	`note_search_text` text,
	`receipt_path` text,
	`series_id` text,
	`is_scheduled_service` integer NOT NULL,
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`series_id`) REFERENCES `cost_series`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "entries_amount_positive" CHECK(amount_cents > 0),
	CONSTRAINT "entries_odometer_not_negative" CHECK(odometer >= 0),
	CONSTRAINT "entries_quantity_positive" CHECK(quantity > 0),
	CONSTRAINT "entries_unit_only_on_fills" CHECK((type = 'fill') = (quantity_unit is not null))
);
--> statement-breakpoint
CREATE INDEX `entries_by_date` ON `entries` (`date`);--> statement-breakpoint
CREATE INDEX `entries_by_car_date` ON `entries` (`car_id`,`date`);--> statement-breakpoint
CREATE INDEX `entries_monthly_costs` ON `entries` (`car_id`,`month`,`type`,`currency`,`date`,`amount_cents`);--> statement-breakpoint
CREATE INDEX `entries_points_by_date` ON `entries` (`car_id`,`date`,`odometer`) WHERE odometer is not null;--> statement-breakpoint
CREATE INDEX `entries_points_by_odometer` ON `entries` (`car_id`,`odometer`,`date`) WHERE odometer is not null;--> statement-breakpoint
CREATE INDEX `entries_fills` ON `entries` (`car_id`,`quantity_unit`,`date`,`odometer`,`quantity`,`full_tank`,`missed_previous_fill`) WHERE quantity_unit is not null;--> statement-breakpoint
CREATE INDEX `entries_scheduled_services` ON `entries` (`car_id`,`is_scheduled_service`,`date`) WHERE is_scheduled_service = 1;--> statement-breakpoint
CREATE INDEX `entries_by_series` ON `entries` (`series_id`) WHERE series_id is not null;--> statement-breakpoint
CREATE INDEX `entries_receipts` ON `entries` (`receipt_path`) WHERE receipt_path is not null;--> statement-breakpoint
CREATE TABLE `milestones` (
	`id` text PRIMARY KEY NOT NULL,
	`car_id` text NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`distance` integer,
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `milestones_by_date` ON `milestones` (`date`);--> statement-breakpoint
CREATE INDEX `milestones_by_car_date` ON `milestones` (`car_id`,`date`);--> statement-breakpoint
CREATE INDEX `milestones_by_distance` ON `milestones` (`car_id`,`distance`);--> statement-breakpoint
CREATE TABLE `odometer_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`car_id` text NOT NULL,
	`date` text NOT NULL,
	`odometer` integer NOT NULL,
	`is_initial` integer NOT NULL,
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "readings_odometer_not_negative" CHECK(odometer >= 0)
);
--> statement-breakpoint
CREATE INDEX `readings_by_date` ON `odometer_readings` (`date`);--> statement-breakpoint
CREATE INDEX `readings_by_car_date` ON `odometer_readings` (`car_id`,`date`,`odometer`);--> statement-breakpoint
CREATE INDEX `readings_by_odometer` ON `odometer_readings` (`car_id`,`odometer`,`date`);--> statement-breakpoint
CREATE UNIQUE INDEX `readings_one_update_per_day` ON `odometer_readings` (`car_id`,`is_initial`,`date`);--> statement-breakpoint
CREATE TABLE `dismissals` (
	`item_key` text PRIMARY KEY NOT NULL,
	`car_id` text NOT NULL,
	`until` text NOT NULL,
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `fuel_station_caches` (
	`province_id` text PRIMARY KEY NOT NULL,
	`fetched_at` integer NOT NULL,
	`stations` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`country_code` text,
	`province_id` text,
	`currency` text NOT NULL,
	`unit` text NOT NULL,
	`default_car_id` text,
	`use_location` integer NOT NULL,
	`preferred_fuel` text,
	`fuel_town` text,
	`is_province_invitation_dismissed` integer NOT NULL,
	`volume_unit` text,
	`fuel_economy_unit` text,
	`electric_economy_unit` text,
	`are_reminders_enabled` integer NOT NULL,
	`last_export_at` integer,
	FOREIGN KEY (`default_car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "settings_single_row" CHECK(id = 1)
);
--> statement-breakpoint
CREATE TABLE `cost_series` (
	`id` text PRIMARY KEY NOT NULL,
	`car_id` text NOT NULL,
	`type` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`currency` text NOT NULL,
	`note` text,
	`frequency` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`next_occurrence_index` integer NOT NULL,
	`is_contract_payment` integer NOT NULL,
	`stopped_at` text,
	`is_stopped_by_pay_off` integer NOT NULL,
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "cost_series_amount_positive" CHECK(amount_cents > 0)
);
--> statement-breakpoint
CREATE TABLE `service_intervals` (
	`car_id` text PRIMARY KEY NOT NULL,
	`interval_months` integer,
	`interval_distance` integer,
	`baseline_date` text NOT NULL,
	`baseline_odometer` integer NOT NULL,
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "service_intervals_has_limit" CHECK(interval_months is not null or interval_distance is not null)
);
