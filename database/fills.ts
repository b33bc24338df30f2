import { sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import { FILL_FUELS, type Entry, type FillFuel } from '@/domain/entries/entry';
import { calculateFillConsumptions, type Consumption } from '@/domain/entries/fuelEconomy';
import { MAX_DISTANCE } from '@/domain/limits';
import type { QuantityUnit } from '@/domain/units';
import type { Database } from './connection';
import { entryColumns } from './entries';
import { CAR_ID, prepareQuery, TODAY, type Parameter } from './preparedQuery';
import { entries } from './schema';

/** Bounds the rows that one page of Story or one last fill reads. */
const MAX_ECONOMY_FILL_COUNT = 5_000;

/** The fills of one car and one fuel, up to `today`. */
export interface FillSeriesKey {
  carId: string;
  fuel: FillFuel;
  today: CalendarDate;
}

export interface LastFill {
  entry: Entry;
  quantityUnit: QuantityUnit;
  /** Null unless the fill ends a measurable interval. */
  consumption: Consumption | null;
}

type SeriesParameters = { [Key in keyof FillSeriesKey]: Parameter<FillSeriesKey[Key]> };

function matchSeries({ carId, fuel, today }: SeriesParameters): SQL {
  // The unary plus makes SQLite seek by the caller's date range, and not by `today`.
  return sql`car_id = ${carId} and fuel = ${fuel} and +date <= ${today}`;
}

/** Returns the latest fill of each fuel, latest first, because no index orders all the fills of a car. */
const queryLatestFills = prepareQuery((database) => {
  const latestFirst = sql`date desc, odometer desc`;
  const latestRowIds = FILL_FUELS.map(
    (fuel) => sql`(
      select rowid from entries where ${matchSeries({ carId: CAR_ID, fuel, today: TODAY })}
      order by ${latestFirst} limit 1)`,
  );
  return database
    .select(entryColumns)
    .from(entries)
    .where(sql`rowid in ${latestRowIds}`)
    .orderBy(latestFirst);
});

/**
 * Matches the fills needed for every interval that ends from `startDate` to `endDate`. They extend
 * past both dates, so that fills at one odometer value are never split.
 */
export function matchEconomyFills(
  series: SeriesParameters,
  startDate: Parameter<CalendarDate>,
  endDate: Parameter<CalendarDate>,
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

/** Returns the fills that `matchEconomyFills` matches, oldest first, up to one over the maximum. */
const queryEconomyFills = prepareQuery((database) => {
  const { id, date, odometer, quantity, fullTank, missedPreviousFill } = entries;
  const series = { carId: CAR_ID, fuel: sql.placeholder('fuel'), today: TODAY };
  const isNeeded = matchEconomyFills(
    series,
    sql.placeholder('startDate'),
    sql.placeholder('endDate'),
  );
  // The subquery holds the limit, which must be a literal; see `prepareQuery`.
  const rowLimit = sql.raw(`${MAX_ECONOMY_FILL_COUNT + 1}`);
  return database
    .select({ id, date, odometer, quantity, fullTank, missedPreviousFill })
    .from(entries)
    .where(sql`rowid in (select rowid from entries where ${isNeeded} limit ${rowLimit})`)
    .orderBy(date, sql`rowid`);
});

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
  const fills = queryEconomyFills(database, { ...series, startDate, endDate });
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
  const [entry] = queryLatestFills(database, { carId, today });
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
