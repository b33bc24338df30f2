import { sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import { FILL_FUELS, type Entry, type FillFuel } from '@/domain/entries/entry';
import { calculateFillConsumptions, type Consumption } from '@/domain/entries/fuelEconomy';
import { MAX_DISTANCE } from '@/domain/limits';
import type { QuantityUnit } from '@/domain/units';
import type { Database } from './connection';
import { entryColumns } from './entries';
import { entries } from './schema';

/** Bounds the rows that one page of Story or one last fill reads. */
const MAX_ECONOMY_FILL_COUNT = 5_000;

/** The fills of one car and one fuel, up to `today`. */
export interface FillSeriesKey {
  carId: string;
  fuel: FillFuel;
  today: CalendarDate;
}

type EconomyFillRow = Pick<
  Entry,
  'id' | 'date' | 'odometer' | 'quantity' | 'fullTank' | 'missedPreviousFill'
>;

export interface LastFill {
  entry: Entry;
  quantityUnit: QuantityUnit;
  /** Null unless the fill ends a measurable interval. */
  consumption: Consumption | null;
}

function matchSeries({ carId, fuel, today }: FillSeriesKey): SQL {
  // The unary plus makes SQLite seek by the caller's date range, and not by `today`.
  return sql`car_id = ${carId} and fuel = ${fuel} and +date <= ${today}`;
}

/** Seeks the latest fill of each fuel, because no index orders all the fills of a car. */
function selectLatestFillEntry(
  database: Database,
  carId: string,
  today: CalendarDate,
): Entry | undefined {
  const latestFirst = sql`date desc, odometer desc`;
  const latestRowIds = FILL_FUELS.map(
    (fuel) => sql`(
      select rowid from entries where ${matchSeries({ carId, fuel, today })}
      order by ${latestFirst} limit 1)`,
  );
  return database
    .select(entryColumns)
    .from(entries)
    .where(sql`rowid in ${latestRowIds}`)
    .orderBy(latestFirst)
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
  // Without a full fill no interval ends in the range, and the previous one may be years back.
  const previousFullFillDate = sql`
    case when exists (
      select 1 from ${fillPoints} and full_tank and date between ${startDate} and ${endDate}
    ) then (
      select date from ${fillPoints} and date < ${startDate} and full_tank
        and odometer < coalesce((${firstOdometer}), ${MAX_DISTANCE})
      order by date desc limit 1
    ) end`;
  const nextFillDate = sql`select date from ${fillPoints} and date > ${endDate} order by date limit 1`;
  return sql`
    ${matchSeries(series)}
    and date >= coalesce((${previousFullFillDate}), ${startDate})
    and date <= coalesce((${nextFillDate}), ${endDate})`;
}

/** Returns the fills that `matchEconomyFills` matches, oldest first. */
function selectEconomyFills(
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
    .limit(MAX_ECONOMY_FILL_COUNT + 1)
    .all();
}

/**
 * Returns the consumption of each interval that ends in the date range, by its fill's ID. Returns
 * none when that takes more than `MAX_ECONOMY_FILL_COUNT` fills.
 */
export function selectConsumptionByFillId(
  database: Database,
  series: FillSeriesKey,
  startDate: CalendarDate,
  endDate: CalendarDate,
): Map<string, Consumption> {
  const fills = selectEconomyFills(database, series, startDate, endDate);
  if (fills.length > MAX_ECONOMY_FILL_COUNT) return new Map();
  return new Map(
    calculateFillConsumptions(fills)
      .filter(({ fill }) => fill.date >= startDate && fill.date <= endDate)
      .map(({ fill, ...consumption }) => [fill.id, consumption]),
  );
}

export function selectLastFill(
  database: Database,
  carId: string,
  today: CalendarDate,
): LastFill | null {
  const entry = selectLatestFillEntry(database, carId, today);
  if (!entry?.fuel || !entry.quantityUnit) return null;
  const { id, date, fuel, quantityUnit } = entry;
  const consumption = selectConsumptionByFillId(database, { carId, fuel, today }, date, date).get(
    id,
  );
  return { entry, quantityUnit, consumption: consumption ?? null };
}

export function hasSeveralFills(database: Database, carId: string): boolean {
  const rows = database.values(
    sql`select 1 from entries where car_id = ${carId} and fuel is not null limit 2`,
  );
  return rows.length === 2;
}

/** Returns the fuels that the car has logged. */
export function selectLoggedFuels(database: Database, carId: string): FillFuel[] {
  const rows = database.values<[FillFuel]>(sql`
    select value from json_each(${JSON.stringify(FILL_FUELS)})
    where exists (select 1 from entries where car_id = ${carId} and fuel = value)`);
  return rows.map(([fuel]) => fuel);
}

export function updateFillFuel(
  database: Database,
  carId: string,
  previousFuel: FillFuel,
  fuel: FillFuel,
): void {
  database
    .update(entries)
    .set({ fuel })
    .where(sql`car_id = ${carId} and fuel = ${previousFuel}`)
    .run();
}
