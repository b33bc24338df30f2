import { sql } from 'drizzle-orm';
import { addCalendarDays, getMonthKey, type CalendarDate } from '@/domain/calendarDate';
import type { Car } from '@/domain/cars/car';
import type { EntryType } from '@/domain/entries/entry';
import type { DateRange } from '@/domain/insights/dateWindow';
import { splitRangeByCoverage } from '@/domain/insights/drivenDistance';
import type { FillHistory } from '@/domain/insights/fillHistory';
import { createFuelRecord } from '@/domain/insights/fuelCost';
import type { CarUsage } from '@/domain/insights/runningCost';
import type { Timeline } from '@/domain/insights/timeline';
import { sumFillCosts, type CostSubtotal } from '@/domain/insights/totalCost';
import type { OdometerPoint } from '@/domain/odometer/odometer';
import { selectBoundaryPoints } from '../boundaryPoints';
import type { Database } from '../connection';
import { hasSeveralFills } from '../fills';
import type { PointScope } from '../odometerPoints';
import { entries } from '../schema';

/** Sums the entries other than fills. */
function selectCostSubtotals(
  database: Database,
  carId: string,
  { startDate, endDate }: DateRange,
): CostSubtotal[] {
  // The unary plus stops SQLite from preferring the index on dates, which would need a sort.
  const rows = database.values<[string, EntryType, string, number]>(sql`
    select month, type, currency, coalesce(sum(amount_cents), 0) from ${entries}
    where car_id = ${carId} and fuel is null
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

/** Returns the neighbouring points of each fill that has no odometer. */
function selectInterpolationPoints(
  database: Database,
  scope: PointScope,
  histories: FillHistory[],
): OdometerPoint[] {
  const fills = histories.flatMap((history) =>
    history.fills.filter(({ odometer }) => odometer === null),
  );
  if (fills.length === 0) return [];
  const dates = new Set(fills.map(({ date }) => date));
  const boundaryDates = Array.from(dates, (date) => addCalendarDays(date, 1));
  return selectBoundaryPoints(database, scope, boundaryDates);
}

/** Reuses `histories`, the car's fills that economy reads, and sums its other costs in SQLite. */
export function selectCarUsage(
  database: Database,
  car: Car,
  histories: FillHistory[],
  timeline: Timeline,
  today: CalendarDate,
): CarUsage {
  const scope = { carId: car.id, today };
  const points = selectBoundaryPoints(database, scope, [
    ...timeline.periods.map(({ startDate }) => startDate),
    addCalendarDays(timeline.endDate, 1),
  ]);
  const { coveredRange, uncoveredRanges } = splitRangeByCoverage(points, timeline);
  const listCosts = (range: DateRange): CostSubtotal[] => [
    ...histories.flatMap(({ fills }) => sumFillCosts(fills, range)),
    ...selectCostSubtotals(database, car.id, range),
  ];
  const coveredCosts = coveredRange ? listCosts(coveredRange) : [];
  const uncoveredCosts = uncoveredRanges.flatMap(listCosts);
  const fuelRecord = hasSeveralFills(database, car.id)
    ? createFuelRecord(histories, selectInterpolationPoints(database, scope, histories), timeline)
    : null;
  return { unit: car.unit, points, coveredCosts, uncoveredCosts, fuelRecord };
}
