import type { Car } from '../cars/car';
import type { FillFuel } from '../entries/entry';
import { getEconomyUnit } from '../settings/displayUnits';
import {
  calculateEconomy,
  calculateEconomyIntervals,
  sumConsumption,
  type Consumption,
  type EconomyFill,
  type EconomyInterval,
} from '../entries/fuelEconomy';
import type { Settings } from '../settings/settings';
import { convertDistance, type DistanceUnit, type EconomyUnit, type QuantityUnit } from '../units';
import type { DateRange } from './dateWindow';
import { estimateEconomy, type EconomyEstimate } from './economyEstimate';
import type { FillHistory } from './fillHistory';
import { isDateInRange } from './timeline';

/** Above this count, consecutive intervals share a point. */
const MAX_POINT_COUNT = 60;

/** Fuels of one class can share a chart and an average. A litre of LPG holds less energy. */
export const FUEL_CLASSES = {
  petrol: 'liquid',
  diesel: 'liquid',
  lpg: 'lpg',
  electric: 'electric',
} as const satisfies Record<FillFuel, string>;

/** The date range runs from the first to the last fill that ends one of the point's intervals. */
interface EconomyPoint extends DateRange {
  economy: number;
  intervalCount: number;
}

interface EconomySeries {
  car: Car;
  economyUnit: EconomyUnit;
  /** True when the car also logged another fuel in the date range, over the same distance. */
  hasSharedDistance: boolean;
  /** The distance is in kilometres, whatever the car's unit. */
  consumption: Consumption;
  averageEconomy: number;
  points: EconomyPoint[];
}

/** The series that share a fuel class and an economy unit, and therefore an axis. */
export interface EconomyGroup {
  fuelClass: (typeof FUEL_CLASSES)[FillFuel];
  quantityUnit: QuantityUnit;
  economyUnit: EconomyUnit;
  series: EconomySeries[];
}

/** Fills at one odometer value count as one, and a fill without an odometer is partial. */
function hasTwoFullFills(fills: EconomyFill[], range: DateRange): boolean {
  const isFullFillInRange = (fill: EconomyFill): boolean =>
    fill.fullTank === true && typeof fill.odometer === 'number' && isDateInRange(fill.date, range);
  const firstOdometer = fills.find(isFullFillInRange)?.odometer;
  return fills.some((fill) => isFullFillInRange(fill) && fill.odometer !== firstOdometer);
}

function createPoints(
  intervals: EconomyInterval[],
  getEconomy: (consumption: Consumption) => number,
): EconomyPoint[] {
  const chunkSize = Math.ceil(intervals.length / MAX_POINT_COUNT);
  const firstIntervals = intervals.filter((_, index) => index % chunkSize === 0);
  return firstIntervals.map((firstInterval, chunkIndex) => {
    const chunk = intervals.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize);
    return {
      startDate: firstInterval.date,
      endDate: (chunk.at(-1) ?? firstInterval).date,
      economy: getEconomy(sumConsumption(chunk)),
      intervalCount: chunk.length,
    };
  });
}

function calculateSeries(
  { car, fills }: FillHistory,
  range: DateRange,
  economyUnit: EconomyUnit,
): Omit<EconomySeries, 'hasSharedDistance'> | null {
  if (!hasTwoFullFills(fills, range)) return null;
  const intervals = calculateEconomyIntervals(fills).filter(({ date }) =>
    isDateInRange(date, range),
  );
  if (intervals.length === 0) return null;
  const getEconomy = (consumption: Consumption): number =>
    calculateEconomy(consumption, car.unit, economyUnit);
  const total = sumConsumption(intervals);
  return {
    car,
    economyUnit,
    consumption: { ...total, distance: convertDistance(total.distance, car.unit, 'km') },
    averageEconomy: getEconomy(total),
    points: createPoints(intervals, getEconomy),
  };
}

/** A history without a measurable interval gives an estimate instead, if it is long enough. */
export function calculateEconomyFigures(
  histories: FillHistory[],
  range: DateRange,
  settings: Settings,
  distanceUnit: DistanceUnit,
): { economyGroups: EconomyGroup[]; economyEstimates: EconomyEstimate[] } {
  const activeHistories = histories.filter(({ fills }) =>
    fills.some(({ date }) => isDateInRange(date, range)),
  );
  const groups = new Map<string, EconomyGroup>();
  const economyEstimates: EconomyEstimate[] = [];
  for (const history of activeHistories) {
    const { car, fuel, quantityUnit } = history;
    const hasSharedDistance = activeHistories.some(
      (other) => other.car.id === car.id && other.fuel !== fuel,
    );
    const economyUnit = getEconomyUnit(settings, distanceUnit, quantityUnit);
    const series = calculateSeries(history, range, economyUnit);
    if (!series) {
      const estimate = estimateEconomy(history, range, economyUnit);
      if (estimate) economyEstimates.push({ ...estimate, hasSharedDistance });
      continue;
    }
    const fuelClass = FUEL_CLASSES[fuel];
    const group = groups.get(fuelClass) ?? { fuelClass, quantityUnit, economyUnit, series: [] };
    group.series.push({ ...series, hasSharedDistance });
    groups.set(fuelClass, group);
  }
  return { economyGroups: [...groups.values()], economyEstimates };
}

/** A series with a shared distance reads low, so it is averaged only when no other remains. */
export function listAveragedSeries({ series }: EconomyGroup): EconomySeries[] {
  const singleFuelSeries = series.filter(({ hasSharedDistance }) => !hasSharedDistance);
  return singleFuelSeries.length > 0 ? singleFuelSeries : series;
}

export function calculateGroupAverage(group: EconomyGroup): number {
  const total = sumConsumption(listAveragedSeries(group).map(({ consumption }) => consumption));
  return calculateEconomy(total, 'km', group.economyUnit);
}
