CREATE TABLE `car_outcomes` (
	`id` text PRIMARY KEY NOT NULL,
	`car_id` text NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`price_cents` integer,
	`currency` text NOT NULL,
	`final_reading_id` text,
	`settlement_entry_id` text,
	`photo_document_id` text,
	`previous_state` text NOT NULL,
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `cars` ADD `deposit_cents` integer;--> statement-breakpoint
ALTER TABLE `cars` ADD `final_payment_cents` integer;--> statement-breakpoint
ALTER TABLE `cars` ADD `estimated_value_cents` integer;--> statement-breakpoint
ALTER TABLE `cars` ADD `estimated_value_date` text;--> statement-breakpoint
CREATE INDEX `entries_one_off_by_type` ON `entries` (`car_id`,`type`,`date`) WHERE series_id is null;--> statement-breakpoint
INSERT INTO `car_outcomes` (`id`, `car_id`, `kind`, `date`, `currency`, `final_reading_id`, `previous_state`)
SELECT
	cars.id || ':outcome',
	cars.id,
	iif(ownership = 'owned', 'bought', 'returned'),
	iif(ownership = 'owned', end_date, odometer_updated_at),
	currency,
	iif(ownership = 'owned', NULL, reading.id),
	json_object('ownership', iif(ownership = 'owned', 'leased', ownership), 'archiveDate', NULL, 'term', NULL, 'readings', json_array())
FROM cars
JOIN terms ON terms.car_id = cars.id AND end_date IS NOT NULL
LEFT JOIN odometer_readings AS reading
	ON reading.car_id = cars.id AND reading.date = odometer_updated_at AND NOT reading.is_initial
WHERE iif(ownership = 'owned', paid_off_at IS NULL, archived AND reading.date > end_date)
ORDER BY cars.rowid;--> statement-breakpoint
INSERT INTO `milestones` (`id`, `car_id`, `date`, `kind`)
SELECT id, car_id, date, kind FROM car_outcomes ORDER BY rowid;--> statement-breakpoint
CREATE TABLE `entry_totals` (
	`car_id` text NOT NULL,
	`type` text NOT NULL,
	`currency` text NOT NULL,
	`series_id` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`entry_count` integer NOT NULL,
	PRIMARY KEY(`car_id`, `type`, `currency`, `series_id`)
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `entry_totals`
SELECT car_id, type, currency, coalesce(series_id, ''), sum(amount_cents), count(*)
FROM entries WHERE amount_cents IS NOT NULL
GROUP BY car_id, type, currency, series_id;--> statement-breakpoint
CREATE TRIGGER `entry_totals_after_insert` AFTER INSERT ON `entries` WHEN new.amount_cents IS NOT NULL BEGIN
	INSERT INTO entry_totals
	VALUES (new.car_id, new.type, new.currency, coalesce(new.series_id, ''), new.amount_cents, 1)
	ON CONFLICT DO UPDATE SET amount_cents = amount_cents + new.amount_cents, entry_count = entry_count + 1;
END;--> statement-breakpoint
CREATE TRIGGER `entry_totals_after_delete` AFTER DELETE ON `entries` WHEN old.amount_cents IS NOT NULL BEGIN
	UPDATE entry_totals SET amount_cents = amount_cents - old.amount_cents, entry_count = entry_count - 1
	WHERE (car_id, type, currency, series_id) = (old.car_id, old.type, old.currency, coalesce(old.series_id, ''));
	DELETE FROM entry_totals WHERE car_id = old.car_id AND type = old.type AND entry_count = 0;
END;--> statement-breakpoint
CREATE TRIGGER `entry_totals_after_update` AFTER UPDATE OF `car_id`, `type`, `currency`, `series_id`, `amount_cents` ON `entries` BEGIN
	UPDATE entry_totals SET amount_cents = amount_cents - old.amount_cents, entry_count = entry_count - 1
	WHERE (car_id, type, currency, series_id) = (old.car_id, old.type, old.currency, coalesce(old.series_id, ''))
		AND old.amount_cents IS NOT NULL;
	DELETE FROM entry_totals WHERE car_id = old.car_id AND type = old.type AND entry_count = 0;
	INSERT INTO entry_totals
	SELECT new.car_id, new.type, new.currency, coalesce(new.series_id, ''), new.amount_cents, 1
	WHERE new.amount_cents IS NOT NULL
	ON CONFLICT DO UPDATE SET amount_cents = amount_cents + new.amount_cents, entry_count = entry_count + 1;
END;
