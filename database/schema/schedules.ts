import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { SERIES_FREQUENCIES } from '@/domain/schedules/costSeries';
import { ENTRY_TYPES } from '@/domain/entries/entry';
import { cars } from './cars';

export const costSeries = sqliteTable(
  'cost_series',
  {
    id: text().primaryKey(),
    carId: text()
      .notNull()
      .references(() => cars.id, { onDelete: 'cascade' }),
    type: text({ enum: ENTRY_TYPES }).notNull(),
    amountCents: integer().notNull(),
    currency: text().notNull(),
    note: text(),
    frequency: text({ enum: SERIES_FREQUENCIES }).notNull(),
    startDate: text().notNull(),
    endDate: text(),
    nextOccurrenceIndex: integer().notNull(),
    isContractPayment: integer({ mode: 'boolean' }).notNull(),
    stoppedAt: text(),
    isStoppedByPayOff: integer({ mode: 'boolean' }).notNull(),
  },
  () => [check('cost_series_amount_positive', sql`amount_cents > 0`)],
);

export const serviceIntervals = sqliteTable(
  'service_intervals',
  {
    carId: text()
      .primaryKey()
      .references(() => cars.id, { onDelete: 'cascade' }),
    intervalMonths: integer(),
    intervalDistance: integer(),
    baselineDate: text().notNull(),
    baselineOdometer: integer().notNull(),
  },
  () => [
    check(
      'service_intervals_has_limit',
      sql`interval_months is not null or interval_distance is not null`,
    ),
  ],
);
