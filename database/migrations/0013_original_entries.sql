CREATE TABLE `original_entries` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`amount_cents` integer,
	`currency` text NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `car_imports` ADD `entry_id_prefix` text DEFAULT '' NOT NULL;--> statement-breakpoint
-- Each fingerprint starts with its entry's ID, whose prefix has 12 characters.
UPDATE `car_imports` SET `entry_id_prefix` = coalesce(substr(entry_fingerprints ->> '$[0][0]', 1, 12), '');--> statement-breakpoint
ALTER TABLE `car_imports` DROP COLUMN `unit`;--> statement-breakpoint
ALTER TABLE `car_imports` DROP COLUMN `entry_fingerprints`;--> statement-breakpoint
-- Saving an entry assigns every column. Changing a car's unit or fuel does not assign `date`, and is no edit.
CREATE TRIGGER `original_entries_after_update` AFTER UPDATE OF `date`, `type`, `amount_cents`, `currency` ON `entries`
WHEN (
	old.car_id, old.type, old.date, old.amount_cents, old.currency, old.odometer, old.quantity, old.fuel,
	old.charging_location, old.full_tank, old.missed_previous_fill, old.note, old.receipt_path, old.series_id, old.job_keys
) IS NOT (
	new.car_id, new.type, new.date, new.amount_cents, new.currency, new.odometer, new.quantity, new.fuel,
	new.charging_location, new.full_tank, new.missed_previous_fill, new.note, new.receipt_path, new.series_id, new.job_keys
) BEGIN
	INSERT INTO original_entries
	SELECT old.id, old.date, old.type, old.amount_cents, old.currency FROM car_imports
	WHERE instr(old.id, entry_id_prefix || ':') = 1
	ON CONFLICT DO NOTHING;
END;
