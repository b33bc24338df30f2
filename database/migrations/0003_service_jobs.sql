CREATE TABLE `service_jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`car_id` text NOT NULL,
	`job_key` text NOT NULL,
	`interval_months` integer,
	`interval_distance` integer,
	`baseline_date` text,
	`baseline_odometer` integer,
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "service_jobs_has_limit" CHECK(interval_months is not null or interval_distance is not null)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `service_jobs_one_per_key` ON `service_jobs` (`car_id`,`job_key`);
--> statement-breakpoint
ALTER TABLE `entries` ADD `job_keys` text DEFAULT '[]' NOT NULL;
--> statement-breakpoint
CREATE INDEX `entries_with_jobs` ON `entries` (`car_id`,`date`,`odometer`,`job_keys`) WHERE job_keys <> '[]';
--> statement-breakpoint
INSERT INTO `service_jobs`
SELECT `car_id`, `car_id`, 'general', `interval_months`, `interval_distance`, `baseline_date`, `baseline_odometer`
FROM `service_intervals` ORDER BY rowid;
--> statement-breakpoint
UPDATE `entries` SET `job_keys` = '["general"]'
WHERE `is_scheduled_service` = 1 AND `car_id` IN (SELECT `car_id` FROM `service_intervals`);
--> statement-breakpoint
INSERT INTO `dismissals` (`item_key`, `car_id`, `until`)
SELECT 'serviceOverdue' || substr(`item_key`, length('serviceDue') + 1), `car_id`, `until`
FROM `dismissals` WHERE `item_key` GLOB 'serviceDue:*';
--> statement-breakpoint
INSERT INTO `dismissals` (`item_key`, `car_id`, `until`)
SELECT 'overCap' || substr(`item_key`, length('overrun') + 1), `car_id`, `until`
FROM `dismissals` WHERE `item_key` GLOB 'overrun:*' AND `car_id` IN (
	SELECT `cars`.`id` FROM `cars` JOIN `terms` ON `terms`.`car_id` = `cars`.`id`
	WHERE `terms`.`end_date` IS NULL OR `cars`.`odometer` - `terms`.`start_odometer` > `terms`.`cap_distance`
);
--> statement-breakpoint
DROP TABLE `service_intervals`;
--> statement-breakpoint
DROP INDEX `entries_scheduled_services`;
--> statement-breakpoint
ALTER TABLE `entries` DROP COLUMN `is_scheduled_service`;
