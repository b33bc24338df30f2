ALTER TABLE `odometer_readings` ADD `is_ignored` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `readings_ignored` ON `odometer_readings` (`car_id`,`is_ignored`,`date`) WHERE is_ignored = 1;--> statement-breakpoint
UPDATE `odometer_readings` AS `reading` SET `is_ignored` = 1
WHERE `is_initial` AND EXISTS (
	SELECT 1 FROM `entries`
	WHERE `car_id` = `reading`.`car_id` AND `date` < `reading`.`date` AND `odometer` > `reading`.`odometer`
	UNION ALL
	SELECT 1 FROM `odometer_readings`
	WHERE `car_id` = `reading`.`car_id` AND `date` < `reading`.`date` AND `odometer` > `reading`.`odometer`
);
