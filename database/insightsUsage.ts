import { sql, type SQL } from 'drizzle-orm';
import { addCalendarDays, getMonthKey, type CalendarDate } from '@/domain/calendarDate';
import type { Car } from '@/domain/car';
import type { EntryType } from '@/domain/entry';
import type { DateRange } from '@/domain/insights/dateWindow';
import { splitRangeByCoverage } from '@/domain/insights/drivenDistance';
import type { CarUsage } from '@/domain/insights/runningCost';
import type { Timeline } from '@/domain/insights/timeline';
import type { CostSubtotal } from '@/domain/insights/totalCost';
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
  const pointRowIds = sql`
    select rowid from ${table}
    where car_id = ${carId} and odometer is not null and id not in ${excludedIds}`;
  return sql`
    select date, odometer from ${table} where rowid in (
      select (${pointRowIds} and date < boundary.value order by date desc, odometer desc limit 1)
      from ${boundaries}
      union all
      select (${pointRowIds} and date >= boundary.value order by date, odometer limit 1)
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
  const rows = database.values<[CalendarDate, number]>(sql`
    ${buildNearestPointsQuery(entries, scope, boundaryDates)}
    union all
    ${buildNearestPointsQuery(odometerReadings, scope, boundaryDates)}
    order by date, odometer`);
  return rows.map(([date, odometer]) => ({ date, odometer }));
}

function selectCostSubtotals(
  database: Database,
  carId: string,
  { startDate, endDate }: DateRange,
): CostSubtotal[] {
  // The unary plus stops SQLite from preferring the index on dates, which would need a sort.
  const rows = database.values<[string, EntryType, string, number]>(sql`
    select month, type, currency, sum(amount_cents) from ${entries}
    where car_id = ${carId}
      and month between ${getMonthKey(startDate)} and ${getMonthKey(endDate)}
      and +date between ${startDate} and ${endDate}
    group by month, type, currency`);
  return rows.map(([month, type, currency, amountCents]) => ({
    month,
    type,
    currency,
    amountCents,
  }));
}

/** Aggregates in SQLite, so the row count depends on the periods and not on the entries. */
export function selectCarUsage(database: Database, car: Car, timeline: Timeline): CarUsage {
  const points = selectBoundaryPoints(database, car.id, timeline);
  const { coveredRange, uncoveredRanges } = splitRangeByCoverage(points, timeline);
  const coveredCosts = coveredRange ? selectCostSubtotals(database, car.id, coveredRange) : [];
  const uncoveredCosts = uncoveredRanges.flatMap((range) =>
    selectCostSubtotals(database, car.id, range),
  );
  return { unit: car.unit, points, coveredCosts, uncoveredCosts };
}
