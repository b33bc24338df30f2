import { calculateEconomy, sortFills } from '../entries/fuelEconomy';
import { sumBy } from '../sumBy';
import { convertDistance, type EconomyUnit } from '../units';
import type { DateRange } from './dateWindow';
import type { FillHistory, HistoryFill } from './fillHistory';
import { isDateInRange } from './timeline';

// The tank's level at both ends of a run is unknown, so the error is up to one tank. These minimums
// keep that small against the run's total quantity.
const MIN_FILL_COUNT = 10;
const MIN_DISTANCE_KM = 4_000;

export interface EconomyEstimate extends Omit<FillHistory, 'fills'> {
  economy: number;
  economyUnit: EconomyUnit;
  fillCount: number;
  /** In the car's unit. */
  distance: number;
  /** True when the car also logged another fuel over that distance. */
  hasSharedDistance: boolean;
}

/** Splits at each unknown quantity and missed fill. Every run starts and ends with an odometer. */
function listContiguousRuns(fills: HistoryFill[]): HistoryFill[][] {
  let currentRun: HistoryFill[] = [];
  const runs = [currentRun];
  for (const fill of fills) {
    if (fill.quantity === null || fill.missedPreviousFill) {
      currentRun = [];
      runs.push(currentRun);
    }
    const canExtendRun = currentRun.length > 0 || fill.odometer !== null;
    if (fill.quantity !== null && canExtendRun) currentRun.push(fill);
  }
  return runs.map((run) => run.slice(0, run.findLastIndex((fill) => fill.odometer !== null) + 1));
}

/** Estimates economy without full fills, from the latest run in `range` that is long enough. */
export function estimateEconomy(
  { fills, ...series }: FillHistory,
  range: DateRange,
  economyUnit: EconomyUnit,
): Omit<EconomyEstimate, 'hasSharedDistance'> | null {
  const { unit } = series.car;
  const runs = listContiguousRuns(
    sortFills(fills).filter(({ date }) => isDateInRange(date, range)),
  );
  for (const run of runs.reverse()) {
    const distance = (run.at(-1)?.odometer ?? 0) - (run[0]?.odometer ?? 0);
    if (run.length < MIN_FILL_COUNT || convertDistance(distance, unit, 'km') < MIN_DISTANCE_KM) {
      continue;
    }
    const quantity = sumBy(run.slice(1), (fill) => fill.quantity ?? 0);
    const economy = calculateEconomy({ distance, quantity }, unit, economyUnit);
    return { ...series, economy, economyUnit, fillCount: run.length, distance };
  }
  return null;
}
