import { desc, sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entry';
import { calculateConsumptionByFill, type Consumption } from '@/domain/fuelEconomy';
import { MAX_DISTANCE } from '@/domain/limits';
import { QUANTITY_UNITS, type QuantityUnit } from '@/domain/units';
import type { Database } from './connection';
import { entryColumns } from './entries';
import { entries } from './schema';

/** The fills of one car in one energy unit. */
export interface FillSeriesKey {
  carId: string;
  quantityUnit: QuantityUnit;
}

export type EconomyFillRow = Pick<
  Entry,
  'id' | 'date' | 'odometer' | 'quantity' | 'fullTank' | 'missedPreviousFill'
>;

export interface LastFill {
  entry: Entry;
  quantityUnit: QuantityUnit;
  /** Null unless the fill ends a measurable interval. */
  consumption: Consumption | null;
}

function matchSeries({ carId, quantityUnit }: FillSeriesKey): SQL {
  return sql`car_id = ${carId} and quantity_unit = ${quantityUnit}`;
}

function selectLatestFill(database: Database, series: FillSeriesKey): Entry | undefined {
  return database
    .select(entryColumns)
    .from(entries)
    .where(matchSeries(series))
    .orderBy(desc(entries.date), desc(entries.odometer))
    .limit(1)
    .get();
}

/**
 * Matches the fills needed for every interval that ends from `startDate` to `endDate`. They extend
 * past both dates, so that fills at one odometer value are never split.
 */
export function matchEconomyFills(
  series: FillSeriesKey,
  startDate: CalendarDate,
  endDate: CalendarDate,
): SQL {
  const fillPoints = sql`entries where ${matchSeries(series)} and odometer is not null`;
  const firstOdometer = sql`
    select odometer from ${fillPoints} and date >= ${startDate} order by date, odometer limit 1`;
  const previousFullFillDate = sql`
    select date from ${fillPoints}
    and date < ${startDate} and full_tank and odometer < coalesce((${firstOdometer}), ${MAX_DISTANCE})
    order by date desc limit 1`;
  const nextFillDate = sql`select date from ${fillPoints} and date > ${endDate} order by date limit 1`;
  return sql`
    ${matchSeries(series)}
    and date >= coalesce((${previousFullFillDate}), ${startDate})
    and date <= coalesce((${nextFillDate}), ${endDate})`;
}

/** Returns the fills that `matchEconomyFills` matches, oldest first. */
export function selectEconomyFills(
  database: Database,
  series: FillSeriesKey,
  startDate: CalendarDate,
  endDate: CalendarDate,
): EconomyFillRow[] {
  const { id, date, odometer, quantity, fullTank, missedPreviousFill } = entries;
  return database
    .select({ id, date, odometer, quantity, fullTank, missedPreviousFill })
    .from(entries)
    .where(matchEconomyFills(series, startDate, endDate))
    .orderBy(date, sql`rowid`)
    .all();
}

/** Returns the consumption of each interval that ends in the date range, by its fill's ID. */
export function selectConsumptionByFillId(
  database: Database,
  series: FillSeriesKey,
  startDate: CalendarDate,
  endDate: CalendarDate,
): Map<string, Consumption> {
  const fills = selectEconomyFills(database, series, startDate, endDate);
  const intervals = [...calculateConsumptionByFill(fills)].filter(
    ([{ date }]) => date >= startDate && date <= endDate,
  );
  return new Map(intervals.map(([fill, consumption]) => [fill.id, consumption]));
}

export function selectLastFill(database: Database, carId: string): LastFill | null {
  let lastFill: LastFill | null = null;
  for (const quantityUnit of QUANTITY_UNITS) {
    const series = { carId, quantityUnit };
    const entry = selectLatestFill(database, series);
    if (!entry || (lastFill && lastFill.entry.date >= entry.date)) continue;
    const consumption = selectConsumptionByFillId(database, series, entry.date, entry.date).get(
      entry.id,
    );
    lastFill = { entry, quantityUnit, consumption: consumption ?? null };
  }
  return lastFill;
}
