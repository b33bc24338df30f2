import type { Car } from '../cars/car';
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
import { convertDistance, type EconomyUnit, type QuantityUnit } from '../units';
import type { DateRange } from './dateWindow';
import { isDateInRange } from './timeline';

/** Above this count, consecutive intervals share a point. */
const MAX_POINT_COUNT = 60;

export interface FillHistory {
  car: Car;
  quantityUnit: QuantityUnit;
  /** Oldest first, from the last full fill before the date range. */
  fills: EconomyFill[];
}

/** The date range runs from the first to the last fill that ends one of the point's intervals. */
interface EconomyPoint extends DateRange {
  economy: number;
  intervalCount: number;
}

interface EconomySeries {
  car: Car;
  quantityUnit: QuantityUnit;
  economyUnit: EconomyUnit;
  /** The distance is in kilometres, whatever the car's unit. */
  consumption: Consumption;
  averageEconomy: number;
  points: EconomyPoint[];
}

/** The series that share an economy unit, and therefore an axis. */
export interface EconomyGroup {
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
  { car, quantityUnit, fills }: FillHistory,
  range: DateRange,
  settings: Settings,
): EconomySeries | null {
  if (!hasTwoFullFills(fills, range)) return null;
  const intervals = calculateEconomyIntervals(fills).filter(({ date }) =>
    isDateInRange(date, range),
  );
  if (intervals.length === 0) return null;
  const economyUnit = getEconomyUnit(settings, car.unit, quantityUnit);
  const getEconomy = (consumption: Consumption): number =>
    calculateEconomy(consumption, car.unit, economyUnit);
  const total = sumConsumption(intervals);
  return {
    car,
    quantityUnit,
    economyUnit,
    consumption: { ...total, distance: convertDistance(total.distance, car.unit, 'km') },
    averageEconomy: getEconomy(total),
    points: createPoints(intervals, getEconomy),
  };
}

export function calculateEconomyGroups(
  histories: FillHistory[],
  range: DateRange,
  settings: Settings,
): EconomyGroup[] {
  const groups = new Map<EconomyUnit, EconomyGroup>();
  for (const history of histories) {
    const series = calculateSeries(history, range, settings);
    if (!series) continue;
    const { quantityUnit, economyUnit } = series;
    const group = groups.get(economyUnit) ?? { quantityUnit, economyUnit, series: [] };
    group.series.push(series);
    groups.set(economyUnit, group);
  }
  return [...groups.values()];
}

export function calculateGroupAverage({ series, economyUnit }: EconomyGroup): number {
  const total = sumConsumption(series.map(({ consumption }) => consumption));
  return calculateEconomy(total, 'km', economyUnit);
}
