import { getMonthKey } from '../calendarDate';
import type { OdometerPoint } from '../odometer/odometer';
import { convertDistance, type DistanceUnit } from '../units';
import type { DateRange } from './dateWindow';
import { calculateDrivenDistance } from './drivenDistance';
import type { Timeline } from './timeline';
import { groupCostsByMonth, sumCents, type CostSubtotal } from './totalCost';

/** A rate is per 100 km or per mile. */
const RATE_DISTANCES: Record<DistanceUnit, number> = { km: 100, mi: 1 };

export interface CarUsage {
  unit: DistanceUnit;
  /** Earliest first. */
  points: OdometerPoint[];
  /** The costs dated from the car's first to its last odometer point, inclusive. */
  coveredCosts: CostSubtotal[];
  uncoveredCosts: CostSubtotal[];
}

interface CostRate {
  costCents: number;
  distance: number;
  /** Currency units (not cents) per 100 km or per mile. */
  rate: number;
}

interface PeriodRate extends DateRange, CostRate {
  periodIndex: number;
}

export interface RunningCost extends CostRate {
  currency: string;
  unit: DistanceUnit;
  /** Only the periods in which a distance is known. */
  periods: PeriodRate[];
}

export function hasDrivenDistance({ points }: CarUsage, range: DateRange): boolean {
  return calculateDrivenDistance(points, range) > 0;
}

function createCostRate(costCents: number, distance: number, unit: DistanceUnit): CostRate {
  return { costCents, distance, rate: ((costCents / 100) * RATE_DISTANCES[unit]) / distance };
}

function calculateCostRate(
  usages: CarUsage[],
  costs: CostSubtotal[],
  range: DateRange,
  unit: DistanceUnit,
): CostRate | null {
  let distance = 0;
  for (const usage of usages) {
    distance += convertDistance(calculateDrivenDistance(usage.points, range), usage.unit, unit);
  }
  return distance > 0 ? createCostRate(sumCents(costs), distance, unit) : null;
}

/**
 * A period with less than half the mean distance is combined with its neighbour. Otherwise one
 * fill in the first days of the current month would give an outlier rate.
 */
function combineShortPeriods(
  periods: PeriodRate[],
  meanDistance: number,
  unit: DistanceUnit,
): PeriodRate[] {
  return periods.map((period, index) => {
    if (period.distance >= meanDistance / 2) return period;
    const firstIndex = Math.max(index - 1, 0);
    const first = periods[firstIndex];
    const second = periods[firstIndex + 1];
    if (!first || !second) return period;
    return {
      ...createCostRate(first.costCents + second.costCents, first.distance + second.distance, unit),
      periodIndex: period.periodIndex,
      startDate: first.startDate,
      endDate: second.endDate,
    };
  });
}

/**
 * A car counts only with both a distance and a running cost in `currency`, so that a car whose
 * costs are not logged does not lower the rate. Returns null when no car counts.
 */
export function calculateRunningCost(
  usages: CarUsage[],
  currency: string,
  unit: DistanceUnit,
  timeline: Timeline,
): RunningCost | null {
  const isRunningCost = (cost: CostSubtotal): boolean =>
    cost.currency === currency && cost.type !== 'payment';
  const countedUsages = usages.filter(
    (usage) => usage.coveredCosts.some(isRunningCost) && hasDrivenDistance(usage, timeline),
  );
  const costs = countedUsages.flatMap((usage) => usage.coveredCosts.filter(isRunningCost));
  const overallRate = calculateCostRate(countedUsages, costs, timeline, unit);
  if (!overallRate) return null;
  const costsByMonth = groupCostsByMonth(costs);
  const periods = timeline.periods.flatMap((period, periodIndex) => {
    const periodCosts = costsByMonth[getMonthKey(period.startDate)] ?? [];
    const periodRate = calculateCostRate(countedUsages, periodCosts, period, unit);
    return periodRate ? [{ ...period, ...periodRate, periodIndex }] : [];
  });
  const meanDistance = overallRate.distance / periods.length;
  return {
    ...overallRate,
    currency,
    unit,
    periods: combineShortPeriods(periods, meanDistance, unit),
  };
}
