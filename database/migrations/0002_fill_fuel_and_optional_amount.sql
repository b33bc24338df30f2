CREATE TABLE `__new_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`car_id` text NOT NULL,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`month` text NOT NULL,
	`amount_cents` integer,
	`currency` text NOT NULL,
	`odometer` integer,
	`quantity` real,
	`quantity_unit` text,
	`fuel` text,
	`charging_location` text,
	`unit_price` real,
	`full_tank` integer NOT NULL,
	`missed_previous_fill` integer NOT NULL,
	`note` text,
	`note_search_text` text,
	`receipt_path` text,
	`series_id` text,
	`is_scheduled_service` integer NOT NULL,
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`series_id`) REFERENCES `cost_series`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "entries_amount_not_negative" CHECK(amount_cents >= 0),
	CONSTRAINT "entries_odometer_not_negative" CHECK(odometer >= 0),
	CONSTRAINT "entries_quantity_positive" CHECK(quantity > 0),
	CONSTRAINT "entries_unit_only_on_fills" CHECK((type = 'fill') = (quantity_unit is not null)),
	CONSTRAINT "entries_fuel_matches_unit" CHECK((fuel = 'electric') is (quantity_unit = 'kWh'))
);
--> statement-breakpoint
INSERT INTO `__new_entries`("id", "car_id", "type", "date", "month", "amount_cents", "currency", "odometer", "quantity", "quantity_unit", "fuel", "charging_location", "unit_price", "full_tank", "missed_previous_fill", "note", "note_search_text", "receipt_path", "series_id", "is_scheduled_service")
SELECT "id", "car_id", "type", "date", "month", "amount_cents", "currency", "odometer", "quantity", "quantity_unit",
	CASE "quantity_unit"
		WHEN 'kWh' THEN 'electric'
		WHEN 'L' THEN coalesce((SELECT "fuel_type" FROM `cars` WHERE `cars`."id" = "car_id" AND "fuel_type" IN ('diesel', 'lpg')), 'petrol')
	END,
	NULL, NULL, "full_tank", "missed_previous_fill", "note", "note_search_text", "receipt_path", "series_id", "is_scheduled_service"
FROM `entries` ORDER BY rowid;--> statement-breakpoint
DROP TABLE `entries`;--> statement-breakpoint
ALTER TABLE `__new_entries` RENAME TO `entries`;--> statement-breakpoint
CREATE INDEX `entries_by_date` ON `entries` (`date`);--> statement-breakpoint
CREATE INDEX `entries_by_car_date` ON `entries` (`car_id`,`date`);--> statement-breakpoint
CREATE INDEX `entries_monthly_costs` ON `entries` (`car_id`,`month`,`type`,`currency`,`date`,`amount_cents`);--> statement-breakpoint
CREATE INDEX `entries_points_by_date` ON `entries` (`car_id`,`date`,`odometer`) WHERE odometer is not null;--> statement-breakpoint
CREATE INDEX `entries_points_by_odometer` ON `entries` (`car_id`,`odometer`,`date`) WHERE odometer is not null;--> statement-breakpoint
CREATE INDEX `entries_fills` ON `entries` (`car_id`,`fuel`,`date`,`odometer`,`quantity`,`full_tank`,`missed_previous_fill`,`amount_cents`,`currency`,`charging_location`) WHERE fuel is not null;--> statement-breakpoint
CREATE INDEX `entries_charges` ON `entries` (`charging_location`,`currency`,`date`) WHERE charging_location is not null;--> statement-breakpoint
CREATE INDEX `entries_scheduled_services` ON `entries` (`car_id`,`is_scheduled_service`,`date`) WHERE is_scheduled_service = 1;--> statement-breakpoint
CREATE INDEX `entries_by_series` ON `entries` (`series_id`) WHERE series_id is not null;--> statement-breakpoint
CREATE INDEX `entries_receipts` ON `entries` (`receipt_path`) WHERE receipt_path is not null;