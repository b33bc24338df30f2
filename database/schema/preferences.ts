import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { FUEL_GRADES, type FuelStation } from '@/domain/fuel/fuelStation';
import {
  DISTANCE_UNITS,
  ELECTRIC_ECONOMY_UNITS,
  FUEL_ECONOMY_UNITS,
  VOLUME_UNITS,
} from '@/domain/units';
import { cars } from './cars';

export const settings = sqliteTable(
  'settings',
  {
    id: integer().primaryKey(),
    countryCode: text(),
    provinceId: text(),
    currency: text().notNull(),
    unit: text({ enum: DISTANCE_UNITS }).notNull(),
    defaultCarId: text().references(() => cars.id, { onDelete: 'set null' }),
    useLocation: integer({ mode: 'boolean' }).notNull(),
    preferredFuel: text({ enum: FUEL_GRADES }),
    fuelTown: text(),
    isProvinceInvitationDismissed: integer({ mode: 'boolean' }).notNull(),
    volumeUnit: text({ enum: VOLUME_UNITS }),
    fuelEconomyUnit: text({ enum: FUEL_ECONOMY_UNITS }),
    electricEconomyUnit: text({ enum: ELECTRIC_ECONOMY_UNITS }),
    areRemindersEnabled: integer({ mode: 'boolean' }).notNull(),
    lastExportAt: integer(),
  },
  () => [check('settings_single_row', sql`id = 1`)],
);

export const dismissals = sqliteTable('dismissals', {
  itemKey: text().primaryKey(),
  carId: text().references(() => cars.id, { onDelete: 'cascade' }),
  until: text().notNull(),
});

export const fuelStationCaches = sqliteTable('fuel_station_caches', {
  provinceId: text().primaryKey(),
  fetchedAt: integer().notNull(),
  stations: text({ mode: 'json' }).$type<FuelStation[]>().notNull(),
});
