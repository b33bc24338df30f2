import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { CHARGING_LOCATIONS, ENTRY_TYPES, FILL_FUELS } from '@/domain/entries/entry';
import type { JobKey } from '@/domain/schedules/serviceJob';
import { MILESTONE_KINDS } from '@/domain/story/milestone';
import { QUANTITY_UNITS } from '@/domain/units';
import { cars } from './cars';
import { costSeries } from './schedules';

/** A migration that rebuilds this table must create its triggers again. */
export const entries = sqliteTable(
  'entries',
  {
    id: text().primaryKey(),
    carId: text()
      .notNull()
      .references(() => cars.id, { onDelete: 'cascade' }),
    type: text({ enum: ENTRY_TYPES }).notNull(),
    date: text().notNull(),
    /** The `YYYY-MM` of `date`. drizzle-kit cannot generate an index on that expression. */
    month: text().notNull(),
    amountCents: integer(),
    currency: text().notNull(),
    odometer: integer(),
    quantity: real(),
    quantityUnit: text({ enum: QUANTITY_UNITS }),
    fuel: text({ enum: FILL_FUELS }),
    chargingLocation: text({ enum: CHARGING_LOCATIONS }),
    unitPrice: real(),
    fullTank: integer({ mode: 'boolean' }).notNull(),
    missedPreviousFill: integer({ mode: 'boolean' }).notNull(),
    note: text(),
    /** `note` and custom job names without case or diacritics, which SQLite cannot fold itself. */
    noteSearchText: text(),
    receiptPath: text(),
    seriesId: text().references(() => costSeries.id, { onDelete: 'set null' }),
    jobKeys: text({ mode: 'json' }).$type<JobKey[]>().notNull().default([]),
  },
  (table) => [
    index('entries_by_date').on(table.date),
    index('entries_by_car_date').on(table.carId, table.date),
    // Covers Insights' subtotals of costs other than fills in group order, so that they need no sort.
    // SQLite treats the index as covering only if it also has `fuel`.
    index('entries_monthly_costs')
      .on(
        table.carId,
        table.month,
        table.type,
        table.currency,
        table.date,
        table.amountCents,
        table.fuel,
      )
      .where(sql`fuel is null`),
    index('entries_points_by_date')
      .on(table.carId, table.date, table.odometer)
      .where(sql`odometer is not null`),
    index('entries_points_by_odometer')
      .on(table.carId, table.odometer, table.date)
      .where(sql`odometer is not null`),
    // Covers every column that economy and running cost read.
    index('entries_fills')
      .on(
        table.carId,
        table.fuel,
        table.date,
        table.odometer,
        table.quantity,
        table.fullTank,
        table.missedPreviousFill,
        table.amountCents,
        table.currency,
        table.chargingLocation,
      )
      .where(sql`fuel is not null`),
    index('entries_charges')
      .on(table.chargingLocation, table.currency, table.date)
      .where(sql`charging_location is not null`),
    index('entries_with_jobs')
      .on(table.carId, table.date, table.odometer, table.jobKeys)
      .where(sql`job_keys <> '[]'`),
    index('entries_by_series')
      .on(table.seriesId)
      .where(sql`series_id is not null`),
    index('entries_one_off_by_type')
      .on(table.carId, table.type, table.date)
      .where(sql`series_id is null and fuel is null`),
    index('entries_receipts')
      .on(table.receiptPath)
      .where(sql`receipt_path is not null`),
    check('entries_amount_not_negative', sql`amount_cents >= 0`),
    check('entries_odometer_not_negative', sql`odometer >= 0`),
    check('entries_quantity_positive', sql`quantity > 0`),
    check('entries_unit_only_on_fills', sql`(type = 'fill') = (quantity_unit is not null)`),
    check('entries_fuel_matches_unit', sql`(fuel = 'electric') is (quantity_unit = 'kWh')`),
  ],
);

export const odometerReadings = sqliteTable(
  'odometer_readings',
  {
    id: text().primaryKey(),
    carId: text()
      .notNull()
      .references(() => cars.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    odometer: integer().notNull(),
    isInitial: integer({ mode: 'boolean' }).notNull(),
    isIgnored: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('readings_by_date').on(table.date),
    index('readings_by_car_date').on(table.carId, table.date, table.odometer),
    index('readings_by_odometer').on(table.carId, table.odometer, table.date),
    index('readings_ignored')
      .on(table.carId, table.isIgnored, table.date)
      .where(sql`is_ignored = 1`),
    uniqueIndex('readings_one_update_per_day').on(table.carId, table.isInitial, table.date),
    check('readings_odometer_not_negative', sql`odometer >= 0`),
  ],
);

export const milestones = sqliteTable(
  'milestones',
  {
    id: text().primaryKey(),
    carId: text()
      .notNull()
      .references(() => cars.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    kind: text({ enum: MILESTONE_KINDS }).notNull(),
    distance: integer(),
  },
  (table) => [
    index('milestones_by_date').on(table.date),
    index('milestones_by_car_date').on(table.carId, table.date),
    index('milestones_by_distance').on(table.carId, table.distance),
  ],
);
