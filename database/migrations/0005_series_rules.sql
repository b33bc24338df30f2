CREATE TABLE `__new_cost_series` (
	`id` text PRIMARY KEY NOT NULL,
	`car_id` text NOT NULL,
	`type` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`currency` text NOT NULL,
	`note` text,
	`frequency` text NOT NULL,
	`day_of_month` integer NOT NULL,
	`month_of_year` integer,
	`start_date` text NOT NULL,
	`end_date` text,
	`is_contract_payment` integer NOT NULL,
	`stopped_at` text,
	`is_suspended` integer NOT NULL,
	`earlier_rules` text NOT NULL,
	`pauses` text NOT NULL,
	`skipped_months` text NOT NULL,
	FOREIGN KEY (`car_id`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "cost_series_amount_positive" CHECK(amount_cents > 0)
);
--> statement-breakpoint
-- The same conversion as domain/backup/version1/upgradeSeries.ts. A month is skipped when the
-- series has passed it and it has no entry with exactly the values of the series.
WITH RECURSIVE
	months(series_id, occurrence_index, month_start) AS (
		SELECT id, 0, substr(start_date, 1, 8) || '01' FROM cost_series
		UNION ALL
		SELECT id, occurrence_index + 1, date(month_start, iif(frequency = 'yearly', '+12 months', '+1 month'))
		FROM months JOIN cost_series ON id = series_id
		WHERE occurrence_index + 1 < next_occurrence_index OR month_start < stopped_at
	),
	occurrences(series_id, occurrence_index, due_date) AS (
		SELECT series_id, occurrence_index,
			min(substr(month_start, 1, 8) || substr(start_date, 9), date(month_start, '+1 month', '-1 day'))
		FROM months JOIN cost_series ON id = series_id
	),
	missing_dates(series_id, due_date) AS (
		SELECT series_id, due_date FROM occurrences JOIN cost_series ON id = series_id
		WHERE occurrence_index < next_occurrence_index OR due_date <= stopped_at
		EXCEPT
		SELECT series.id, entry.date FROM cost_series AS series JOIN entries AS entry ON entry.series_id = series.id
		WHERE entry.type = series.type AND entry.amount_cents = series.amount_cents
			AND entry.currency = series.currency AND entry.note IS series.note
			AND (series.end_date IS NULL OR entry.date <= series.end_date)
	),
	skipped(series_id, month) AS (
		SELECT series_id, substr(due_date, 1, 7) FROM missing_dates
		UNION
		SELECT series.id, entry.month FROM cost_series AS series JOIN entries AS entry ON entry.series_id = series.id
		WHERE entry.month < substr(series.start_date, 1, 7)
	)
INSERT INTO `__new_cost_series`
SELECT series.id, car_id, type, amount_cents, series.currency, note, frequency,
	CAST(substr(start_date, 9) AS integer),
	iif(frequency = 'yearly', CAST(substr(start_date, 6, 2) AS integer), NULL),
	start_date, end_date, is_contract_payment,
	iif(archived AND stopped_at IS NULL, coalesce((SELECT max(date) FROM entries WHERE series_id = series.id), start_date), stopped_at),
	is_stopped_by_pay_off OR (archived AND (stopped_at IS NULL OR stopped_at = (SELECT max(stopped_at) FROM cost_series WHERE car_id = series.car_id))),
	'[]', '[]',
	(SELECT json_group_array(month) FROM (SELECT month FROM skipped WHERE series_id = series.id ORDER BY month))
FROM cost_series AS series JOIN cars ON cars.id = series.car_id
ORDER BY series.rowid;
--> statement-breakpoint
DROP TABLE `cost_series`;--> statement-breakpoint
ALTER TABLE `__new_cost_series` RENAME TO `cost_series`;
