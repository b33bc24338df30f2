ALTER TABLE `cars` ADD `body_style` text;--> statement-breakpoint
ALTER TABLE `cars` ADD `paint` text;--> statement-breakpoint
ALTER TABLE `cars` ADD `photo_path` text;