// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_initial.sql';
import m0001 from './0001_document_details.sql';
import m0002 from './0002_fill_fuel_and_optional_amount.sql';
import m0003 from './0003_service_jobs.sql';
import m0004 from './0004_ignored_readings.sql';
import m0005 from './0005_series_rules.sql';
import m0006 from './0006_imports_and_purchase.sql';
import m0007 from './0007_outcomes_and_totals.sql';
import m0008 from './0008_car_picture.sql';
import m0009 from './0009_backup_state.sql';
import m0010 from './0010_outcome_entry_odometer.sql';
import m0011 from './0011_restarted_series.sql';
import m0012 from './0012_narrow_cost_index.sql';
import m0013 from './0013_original_entries.sql';
import m0014 from './0014_narrow_monthly_costs.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004,
m0005,
m0006,
m0007,
m0008,
m0009,
m0010,
m0011,
m0012,
m0013,
m0014
    }
  }
  