import { eq, max, sql } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { CostSeries } from '@/domain/schedules/costSeries';
import type { Database } from './connection';
import { costSeries, entries } from './schema';

/** Returns the series of one car, or of all cars, in insertion order. */
export function selectSeriesList(database: Database, carId?: string): CostSeries[] {
  const condition = carId ? eq(costSeries.carId, carId) : undefined;
  return database
    .select()
    .from(costSeries)
    .where(condition)
    .orderBy(sql`rowid`)
    .all();
}

export function requireSeries(database: Database, seriesId: string): CostSeries {
  const series = database.select().from(costSeries).where(eq(costSeries.id, seriesId)).get();
  if (!series) throw new Error(`No cost series with seriesId: ${seriesId}`);
  return series;
}

export function selectLastEntryDate(database: Database, seriesId: string): CalendarDate | null {
  const row = database
    .select({ date: max(entries.date) })
    .from(entries)
    .where(eq(entries.seriesId, seriesId))
    .get();
  return row?.date ?? null;
}

export function upsertSeries(database: Database, series: CostSeries): void {
  database
    .insert(costSeries)
    .values(series)
    .onConflictDoUpdate({ target: costSeries.id, set: series })
    .run();
}
