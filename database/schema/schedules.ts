import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { MonthKey } from '@/domain/calendarDate';
import {
  SERIES_FREQUENCIES,
  type EarlierRule,
  type SeriesPause,
} from '@/domain/schedules/costSeries';
import { ENTRY_TYPES } from '@/domain/entries/entry';
import type { JobKey } from '@/domain/schedules/serviceJob';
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
    dayOfMonth: integer().notNull(),
    monthOfYear: integer(),
    startDate: text().notNull(),
    endDate: text(),
    isContractPayment: integer({ mode: 'boolean' }).notNull(),
    stoppedAt: text(),
    isSuspended: integer({ mode: 'boolean' }).notNull(),
    earlierRules: text({ mode: 'json' }).$type<EarlierRule[]>().notNull(),
    pauses: text({ mode: 'json' }).$type<SeriesPause[]>().notNull(),
    skippedMonths: text({ mode: 'json' }).$type<MonthKey[]>().notNull(),
  },
  () => [check('cost_series_amount_positive', sql`amount_cents > 0`)],
);

export const serviceJobs = sqliteTable(
  'service_jobs',
  {
    id: text().primaryKey(),
    carId: text()
      .notNull()
      .references(() => cars.id, { onDelete: 'cascade' }),
    jobKey: text().$type<JobKey>().notNull(),
    intervalMonths: integer(),
    intervalDistance: integer(),
    baselineDate: text(),
    baselineOdometer: integer(),
  },
  (table) => [
    uniqueIndex('service_jobs_one_per_key').on(table.carId, table.jobKey),
    check(
      'service_jobs_has_limit',
      sql`interval_months is not null or interval_distance is not null`,
    ),
  ],
);
