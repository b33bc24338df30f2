import { and, eq, isNull, ne, not, sql } from 'drizzle-orm';
import { type CalendarDate, type MonthKey } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import type { CostSeries } from '@/domain/schedules/costSeries';
import type { Database } from './connection';
import { entryColumns, matchVisibleEntries } from './entries';
import { inJsonArray } from './inJsonArray';
import { CAR_ID, prepareQuery } from './preparedQuery';
import { costSeries, entries } from './schema';

const querySeries = prepareQuery((database) =>
  database
    .select()
    .from(costSeries)
    .where(sql`${CAR_ID} is null or car_id = ${CAR_ID}`)
    .orderBy(sql`rowid`),
);

/** Returns the series of one car, or of all cars, in insertion order. */
export function selectSeriesList(database: Database, carId?: string): CostSeries[] {
  return querySeries(database, { carId: carId ?? null });
}

export function selectContractSeries(database: Database, carId: string): CostSeries | null {
  return selectSeriesList(database, carId).find((series) => series.isContractPayment) ?? null;
}

export function requireSeries(database: Database, seriesId: string): CostSeries {
  const series = database.select().from(costSeries).where(eq(costSeries.id, seriesId)).get();
  if (!series) throw new Error(`No cost series with seriesId: ${seriesId}`);
  return series;
}

/** Includes the entries that `matchVisibleEntries` excludes. */
export function selectSeriesEntries(database: Database, seriesId: string): Entry[] {
  return database.select(entryColumns).from(entries).where(eq(entries.seriesId, seriesId)).all();
}

export function selectHiddenSeriesEntries(
  database: Database,
  seriesId: string,
  today: CalendarDate,
): Entry[] {
  const condition = and(eq(entries.seriesId, seriesId), not(matchVisibleEntries(today)));
  return database.select(entryColumns).from(entries).where(condition).all();
}

/** Returns those of `months` in which the car has a payment that belongs to no series. */
export function selectPaidMonths(
  database: Database,
  carId: string,
  months: MonthKey[],
): MonthKey[] {
  return database
    .select({ month: entries.month })
    .from(entries)
    .where(
      and(
        eq(entries.carId, carId),
        inJsonArray(entries.month, months),
        eq(entries.type, 'payment'),
        // True for every payment. It selects a partial index.
        isNull(entries.fuel),
        isNull(entries.seriesId),
      ),
    )
    .all()
    .map(({ month }) => month);
}

export function upsertSeries(database: Database, series: CostSeries): void {
  database
    .insert(costSeries)
    .values(series)
    .onConflictDoUpdate({ target: costSeries.id, set: series })
    .run();
}

/** Removes from the series its entries that belong to another car. */
export function detachOtherCarEntries(database: Database, { id, carId }: CostSeries): void {
  database
    .update(entries)
    .set({ seriesId: null })
    .where(and(eq(entries.seriesId, id), ne(entries.carId, carId)))
    .run();
}

/** Its remaining entries stay, without a `seriesId`. */
export function deleteSeriesRow(database: Database, seriesId: string): void {
  database.delete(costSeries).where(eq(costSeries.id, seriesId)).run();
}
