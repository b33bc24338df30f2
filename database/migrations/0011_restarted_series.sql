-- Version 1 left is_stopped_by_pay_off set when a series was restarted or the pay-off was deleted,
-- and read it only while stopped_at equalled the car's paid_off_at.
UPDATE `cost_series` SET `is_suspended` = 0
WHERE NOT EXISTS (
	SELECT 1 FROM `cars` WHERE `cars`.`id` = `car_id` AND (`archived` OR `paid_off_at` = `stopped_at`)
);
