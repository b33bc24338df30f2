import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { SERIES_FREQUENCIES } from '@/domain/schedules/costSeries';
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
    startDate: text().notNull(),
    endDate: text(),
    nextOccurrenceIndex: integer().notNull(),
    isContractPayment: integer({ mode: 'boolean' }).notNull(),
    stoppedAt: text(),
    isStoppedByPayOff: integer({ mode: 'boolean' }).notNull(),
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
