import { sql } from 'drizzle-orm';
import { addCalendarDays, getMonthKey } from '@/domain/calendarDate';
import type { Car } from '@/domain/cars/car';
import type { EntryType } from '@/domain/entries/entry';
import type { DateRange } from '@/domain/insights/dateWindow';
import { splitRangeByCoverage } from '@/domain/insights/drivenDistance';
import type { CarUsage } from '@/domain/insights/runningCost';
import type { Timeline } from '@/domain/insights/timeline';
import type { CostSubtotal } from '@/domain/insights/totalCost';
import { selectBoundaryPoints } from '../boundaryPoints';
import type { Database } from '../connection';
import { entries } from '../schema';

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
      and amount_cents > 0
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
  const points = selectBoundaryPoints(database, car.id, [
    ...timeline.periods.map(({ startDate }) => startDate),
    addCalendarDays(timeline.endDate, 1),
  ]);
  const { coveredRange, uncoveredRanges } = splitRangeByCoverage(points, timeline);
  const coveredCosts = coveredRange ? selectCostSubtotals(database, car.id, coveredRange) : [];
  const uncoveredCosts = uncoveredRanges.flatMap((range) =>
    selectCostSubtotals(database, car.id, range),
  );
  return { unit: car.unit, points, coveredCosts, uncoveredCosts };
}
