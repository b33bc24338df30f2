import { sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import type { OdometerNeighbours, OdometerPoint, StoredPoint } from '@/domain/odometer/odometer';
import type { Database } from './connection';

/** A car's usable points: its entries and readings up to `today`, except ignored readings. */
export interface PointScope {
  carId: string;
  today: CalendarDate;
  /** Entries and readings to leave out, such as the one being edited. */
  excludedIds?: string[];
}

// Each order matches an index of both tables, so a query with a limit reads one row from each.
const EARLIEST_FIRST = sql`date, odometer`;
const LATEST_FIRST = sql`date desc, odometer desc`;
const LOWEST_FIRST = sql`odometer, date`;
const HIGHEST_FIRST = sql`odometer desc, date desc`;

function buildPointQuery(scope: PointScope, order: SQL, condition: SQL = sql`true`): SQL {
  const { carId, today, excludedIds = [] } = scope;
  // The unary plus leaves the choice of the index and its bounds to `order` and `condition`.
  const filter = sql`
    car_id = ${carId} and +date <= ${today} and id not in ${excludedIds} and ${condition}`;
  return sql`
    select id, car_id as carId, 'entry' as source, date, odometer from entries
    where odometer is not null and ${filter}
    union all
    select id, car_id, 'reading', date, odometer from odometer_readings
    where not is_ignored and ${filter}
    order by ${order}`;
}

function selectPoint(
  database: Database,
  scope: PointScope,
  order: SQL,
  condition?: SQL,
): StoredPoint | undefined {
  return database.all<StoredPoint>(sql`${buildPointQuery(scope, order, condition)} limit 1`)[0];
}

/** Returns the points from `startDate` to `endDate`, inclusive, earliest first. */
export function selectPointsBetween(
  database: Database,
  scope: PointScope,
  startDate: CalendarDate,
  endDate: CalendarDate,
): StoredPoint[] {
  return database.all(
    buildPointQuery(scope, EARLIEST_FIRST, sql`date between ${startDate} and ${endDate}`),
  );
}

export function selectEarliestPoint(
  database: Database,
  scope: PointScope,
): StoredPoint | undefined {
  return selectPoint(database, scope, EARLIEST_FIRST);
}

export function selectLatestPoint(database: Database, scope: PointScope): StoredPoint | undefined {
  return selectPoint(database, scope, LATEST_FIRST);
}

export function selectPointBefore(
  database: Database,
  scope: PointScope,
  date: CalendarDate,
): StoredPoint | undefined {
  return selectPoint(database, scope, LATEST_FIRST, sql`date < ${date}`);
}

/** Returns the closest points on an earlier and on a later day than `date`. */
export function selectOtherDayNeighbours(
  database: Database,
  scope: PointScope,
  date: CalendarDate,
): OdometerNeighbours<StoredPoint> {
  return {
    previousPoint: selectPointBefore(database, scope, date),
    nextPoint: selectPoint(database, scope, EARLIEST_FIRST, sql`date > ${date}`),
  };
}

/** Returns the points on either side of `point`, if any. Points of one day are ordered by odometer. */
export function selectAdjacentPoints(
  database: Database,
  scope: PointScope,
  { date, odometer }: OdometerPoint,
): StoredPoint[] {
  return [
    selectPoint(database, scope, LATEST_FIRST, sql`(date, odometer) <= (${date}, ${odometer})`),
    selectPoint(database, scope, EARLIEST_FIRST, sql`(date, odometer) > (${date}, ${odometer})`),
  ].filter((point) => point !== undefined);
}

export function selectPointBelow(
  database: Database,
  scope: PointScope,
  odometer: number,
): StoredPoint | undefined {
  return selectPoint(database, scope, HIGHEST_FIRST, sql`odometer < ${odometer}`);
}

export function selectPointAtOrAbove(
  database: Database,
  scope: PointScope,
  odometer: number,
): StoredPoint | undefined {
  return selectPoint(database, scope, LOWEST_FIRST, sql`odometer >= ${odometer}`);
}

/** Returns for each of `odometers` the date of the lowest point at or above it, in one statement. */
export function selectCrossingDates(
  database: Database,
  scope: PointScope,
  odometers: number[],
): (CalendarDate | null)[] {
  if (odometers.length === 0) return [];
  const pointQuery = buildPointQuery(scope, LOWEST_FIRST, sql`odometer >= targets.value`);
  const rows = database.all<{ date: CalendarDate | null }>(sql`
    select (select date from (${pointQuery} limit 1)) as date
    from json_each(${JSON.stringify(odometers)}) as targets order by targets.key`);
  return rows.map(({ date }) => date);
}

/** Returns a fill of another day that has the odometer and fuel of `fill`. */
export function selectFillAtSameOdometer(
  database: Database,
  { carId, today, excludedIds = [] }: PointScope,
  fill: Pick<Entry, 'date' | 'odometer' | 'fuel'>,
): StoredPoint | undefined {
  return database.all<StoredPoint>(sql`
    select id, car_id as carId, 'entry' as source, date, odometer from entries
    where car_id = ${carId} and odometer = ${fill.odometer} and +fuel = ${fill.fuel}
      and date != ${fill.date} and date <= ${today} and id not in ${excludedIds}
    limit 1`)[0];
}
