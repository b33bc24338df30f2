DROP INDEX `entries_monthly_costs`;--> statement-breakpoint
CREATE INDEX `entries_monthly_costs` ON `entries` (`car_id`,`month`,`type`,`currency`,`date`,`amount_cents`,`fuel`) WHERE fuel is null;