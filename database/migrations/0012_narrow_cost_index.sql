DROP INDEX `entries_one_off_by_type`;--> statement-breakpoint
CREATE INDEX `entries_one_off_by_type` ON `entries` (`car_id`,`type`,`date`) WHERE series_id is null and fuel is null;