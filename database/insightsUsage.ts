import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import { addCalendarDays, getMonthKey, type CalendarDate } from '@/domain/calendarDate';
import type { Car } from '@/domain/car';
import type { CarCostSubtotal, CarUsage } from '@/domain/insights/runningCost';
import type { Timeline } from '@/domain/insights/timeline';
import type { OdometerPoint } from '@/domain/odometer';
import type { Database } from './connection';
import { selectPointScope, type PointScope } from './odometerPoints';
import { entries, odometerReadings } from './schema';

/** Seeks, for each of `boundaryDates`, the last point before it and the first on or after it. */
function buildNearestPointsQuery(
  table: typeof entries | typeof odometerReadings,
  { carId, excludedIds }: PointScope,
  boundaryDates: CalendarDate[],
): SQL {
  const boundaries = sql`json_each(${JSON.stringify(boundaryDates)}) as boundary`;
  const pointIds = sql`
    select id from ${table}
    where car_id = ${carId} and odometer is not null and id not in ${excludedIds}`;
  return sql`
    select date, odometer from ${table} where id in (
      select (${pointIds} and date < boundary.value order by date desc, odometer desc limit 1)
      from ${boundaries}
      union all
      select (${pointIds} and date >= boundary.value order by date, odometer limit 1)
      from ${boundaries}
    )`;
}

/** Returns only the points needed to interpolate at the period boundaries, earliest first. */
function selectBoundaryPoints(
  database: Database,
  carId: string,
  { periods, endDate }: Timeline,
): OdometerPoint[] {
  const scope = selectPointScope(database, carId);
  const boundaryDates = [...periods.map(({ startDate }) => startDate), addCalendarDays(endDate, 1)];
  return database.all(sql`
    ${buildNearestPointsQuery(entries, scope, boundaryDates)}
    union all
    ${buildNearestPointsQuery(odometerReadings, scope, boundaryDates)}
    order by date, odometer`);
}

function matchPointSpan(points: OdometerPoint[]): SQL {
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return sql`false`;
  return between(entries.date, firstPoint.date, lastPoint.date);
}

function selectCostSubtotals(
  database: Database,
  carId: string,
  { startDate, endDate }: Timeline,
  points: OdometerPoint[],
): CarCostSubtotal[] {
  return database
    .select({
      month: entries.month,
      type: entries.type,
      currency: entries.currency,
      amountCents: sql<number>`sum(${entries.amountCents})`,
      coveredAmountCents: sql<number>`total(${entries.amountCents}) filter (where ${matchPointSpan(points)})`,
    })
    .from(entries)
    .where(
      and(
        eq(entries.carId, carId),
        between(entries.month, getMonthKey(startDate), getMonthKey(endDate)),
        // The unary plus stops SQLite from preferring the index on dates, which would need a sort.
        between(sql`+${entries.date}`, startDate, endDate),
      ),
    )
    .groupBy(entries.month, entries.type, entries.currency)
    .all();
}

/** Aggregates in SQLite, so the row count depends on the periods and not on the entries. */
export function selectCarUsage(database: Database, car: Car, timeline: Timeline): CarUsage {
  const points = selectBoundaryPoints(database, car.id, timeline);
  return { unit: car.unit, points, costs: selectCostSubtotals(database, car.id, timeline, points) };
}
