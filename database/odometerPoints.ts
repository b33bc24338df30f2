import { sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { OdometerPoint } from '@/domain/odometer/odometer';
import type { Database } from './connection';
import { selectInitialReading } from './odometerReadings';

/** `id` is that of the entry or reading. */
interface StoredPoint extends OdometerPoint {
  id: string;
}

/** Identifies the entries and readings that count towards a car's odometer. */
export interface PointScope {
  carId: string;
  excludedIds: string[];
  initialReadingId: string | null;
  initialOdometer: number | null;
}

// Each order matches an index of both tables, so a query with a limit reads one row from each.
const EARLIEST_FIRST = sql`date, odometer`;
const LATEST_FIRST = sql`date desc, odometer desc`;
const LOWEST_FIRST = sql`odometer, date`;
const HIGHEST_FIRST = sql`odometer desc, date desc`;

function buildPointQuery(scope: PointScope, order: SQL, condition: SQL = sql`true`): SQL {
  const filter = sql`car_id = ${scope.carId} and id not in ${scope.excludedIds} and ${condition}`;
  return sql`
    select id, date, odometer from entries where odometer is not null and ${filter}
    union all
    select id, date, odometer from odometer_readings where ${filter}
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

/** Excludes the row `editedId`, and the initial reading while an earlier-dated row is higher. */
export function selectPointScope(database: Database, carId: string, editedId?: string): PointScope {
  const initialReading = selectInitialReading(database, carId);
  const scope = {
    carId,
    excludedIds: editedId ? [editedId] : [],
    initialReadingId: initialReading?.id ?? null,
    initialOdometer: initialReading?.odometer ?? null,
  };
  if (!initialReading) return scope;
  const previousPoint = selectPointBefore(database, scope, initialReading.date);
  if (previousPoint && previousPoint.odometer > initialReading.odometer) {
    scope.excludedIds.push(initialReading.id);
  }
  return scope;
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

export function selectPointOnOrBefore(
  database: Database,
  scope: PointScope,
  date: CalendarDate,
): StoredPoint | undefined {
  return selectPoint(database, scope, LATEST_FIRST, sql`date <= ${date}`);
}

/** Returns the first point after `date`. The initial reading is never an upper bound. */
export function selectUpperBoundPoint(
  database: Database,
  scope: PointScope,
  date: CalendarDate,
): StoredPoint | undefined {
  return selectPoint(
    database,
    scope,
    EARLIEST_FIRST,
    sql`date > ${date} and id is not ${scope.initialReadingId}`,
  );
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
