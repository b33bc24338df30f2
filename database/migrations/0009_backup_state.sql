CREATE TABLE `backup_state` (
	`choice` text,
	`reminder_start_at` integer,
	`revision` integer NOT NULL,
	`exported_revision` integer,
	`snapshot` text,
	`disposable_path` text
);--> statement-breakpoint
INSERT INTO `backup_state` (`revision`) VALUES (0);--> statement-breakpoint
CREATE TRIGGER `revision_after_cars_insert` AFTER INSERT ON `cars` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_cars_update` AFTER UPDATE ON `cars` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_cars_delete` AFTER DELETE ON `cars` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_terms_insert` AFTER INSERT ON `terms` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_terms_update` AFTER UPDATE ON `terms` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_terms_delete` AFTER DELETE ON `terms` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_finances_insert` AFTER INSERT ON `finances` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_finances_update` AFTER UPDATE ON `finances` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_finances_delete` AFTER DELETE ON `finances` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_car_outcomes_insert` AFTER INSERT ON `car_outcomes` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_car_outcomes_update` AFTER UPDATE ON `car_outcomes` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_car_outcomes_delete` AFTER DELETE ON `car_outcomes` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_cost_series_insert` AFTER INSERT ON `cost_series` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_cost_series_update` AFTER UPDATE ON `cost_series` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_cost_series_delete` AFTER DELETE ON `cost_series` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_service_jobs_insert` AFTER INSERT ON `service_jobs` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_service_jobs_update` AFTER UPDATE ON `service_jobs` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_service_jobs_delete` AFTER DELETE ON `service_jobs` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_entries_insert` AFTER INSERT ON `entries` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_entries_update` AFTER UPDATE ON `entries` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_entries_delete` AFTER DELETE ON `entries` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_odometer_readings_insert` AFTER INSERT ON `odometer_readings` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_odometer_readings_update` AFTER UPDATE ON `odometer_readings` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_odometer_readings_delete` AFTER DELETE ON `odometer_readings` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_documents_insert` AFTER INSERT ON `documents` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_documents_update` AFTER UPDATE ON `documents` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_documents_delete` AFTER DELETE ON `documents` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_document_files_insert` AFTER INSERT ON `document_files` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_document_files_update` AFTER UPDATE ON `document_files` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_document_files_delete` AFTER DELETE ON `document_files` BEGIN UPDATE backup_state SET revision = revision + 1; END;--> statement-breakpoint
CREATE TRIGGER `revision_after_settings_update` AFTER UPDATE ON `settings` WHEN new.last_export_at IS old.last_export_at BEGIN UPDATE backup_state SET revision = revision + 1; END;
