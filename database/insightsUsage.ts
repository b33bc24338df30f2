import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Car } from '@/domain/car';
import type { CarCostSubtotal, CarUsage } from '@/domain/insights/runningCost';
import type { PeriodUnit, Timeline } from '@/domain/insights/timeline';
import type { OdometerPoint } from '@/domain/odometer';
import type { Database } from './connection';
import { selectPointBefore, selectPointScope } from './odometerPoints';
import { entries } from './schema';

/** Rows with an equal key are in one period. A week can start on any day, so it groups by day. */
const GROUP_KEYS: Record<PeriodUnit, SQL> = {
  week: sql`date`,
  month: sql`substr(date, 1, 7)`,
  year: sql`substr(date, 1, 4)`,
};

interface PointGroupRow {
  firstDate: CalendarDate;
  firstOdometer: number;
  lastDate: CalendarDate;
  lastOdometer: number;
}

/**
 * Returns the points needed to interpolate at period boundaries: the first and the last of each
 * period, and of the spans before and after the timeline.
 */
function selectBoundaryPoints(
  database: Database,
  carId: string,
  { startDate, endDate, periodUnit }: Timeline,
): OdometerPoint[] {
  const scope = selectPointScope(database, carId);
  const firstDate = selectPointBefore(database, scope, startDate)?.date ?? startDate;
  const filter = sql`car_id = ${carId} and date >= ${firstDate}`;
  const groups = database.all<PointGroupRow>(sql`
    select min(date) as firstDate, min(odometer) as firstOdometer,
      max(date) as lastDate, max(odometer) as lastOdometer
    from (
      select date, odometer from entries where ${filter} and odometer is not null
      union all
      select date, odometer from odometer_readings where ${filter} and id not in ${scope.excludedIds}
    )
    group by case
      when date < ${startDate} then 'before'
      when date > ${endDate} then 'after'
      else ${GROUP_KEYS[periodUnit]}
    end
    order by firstDate`);
  return groups.flatMap((group) => [
    { date: group.firstDate, odometer: group.firstOdometer },
    { date: group.lastDate, odometer: group.lastOdometer },
  ]);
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
  { startDate, endDate, periodUnit }: Timeline,
  points: OdometerPoint[],
): CarCostSubtotal[] {
  const isCoveredByReadings = matchPointSpan(points).mapWith(Boolean);
  return database
    .select({
      date: sql<CalendarDate>`min(${entries.date})`,
      type: entries.type,
      currency: entries.currency,
      amountCents: sql<number>`sum(${entries.amountCents})`,
      isCoveredByReadings,
    })
    .from(entries)
    .where(and(eq(entries.carId, carId), between(entries.date, startDate, endDate)))
    .groupBy(GROUP_KEYS[periodUnit], entries.type, entries.currency, isCoveredByReadings)
    .all();
}

/** Aggregates in SQLite, so the row count depends on the periods and not on the entries. */
export function selectCarUsage(database: Database, car: Car, timeline: Timeline): CarUsage {
  const points = selectBoundaryPoints(database, car.id, timeline);
  return { unit: car.unit, points, costs: selectCostSubtotals(database, car.id, timeline, points) };
}
