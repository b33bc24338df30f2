UPDATE `car_outcomes` SET `previous_state` = json_set(`previous_state`, '$.entryOdometer', NULL);
