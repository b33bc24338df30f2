import { addCalendarDays, getMonthKey } from '../calendarDate';
import { interpolateOdometer, type OdometerPoint } from '../odometer/odometer';
import { sumBy } from '../sumBy';
import { convertDistance, type DistanceUnit } from '../units';
import type { DateRange } from './dateWindow';
import { calculateDrivenDistance } from './drivenDistance';
import {
  listFuelComponents,
  type CostComponent,
  type DistanceCost,
  type FuelRecord,
} from './fuelCost';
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
  /** Null for a car with fewer than two fills. A single fill counts like any other cost. */
  fuelRecord: FuelRecord | null;
}

/** `costCents` is the cost of `distance` at `rate`. */
interface CostRate extends DistanceCost {
  /** Currency units (not cents) per 100 km or per mile. */
  rate: number;
}

interface PeriodRate extends DateRange, CostRate {
  periodIndex: number;
}

export interface RunningCost extends CostRate {
  currency: string;
  unit: DistanceUnit;
  /** The two terms of `rate`. Each is null when no car has such a cost. */
  fuelRate: number | null;
  otherRate: number | null;
  /** Only the periods in which a rate is known. */
  periods: PeriodRate[];
}

/** The running costs of one car in one currency. Distances are in the car's `unit`. */
interface CarCosts {
  unit: DistanceUnit;
  fuelComponents: CostComponent[];
  /** Over the whole distance driven, even when its cost is 0. */
  otherComponent: CostComponent;
}

export function hasDrivenDistance({ points }: CarUsage, range: DateRange): boolean {
  return calculateDrivenDistance(points, range) > 0;
}

function collectCarCosts(
  { unit, points, coveredCosts, fuelRecord }: CarUsage,
  currency: string,
  timeline: Timeline,
): CarCosts {
  const excludedTypes = fuelRecord ? ['payment', 'fill'] : ['payment'];
  const costs = coveredCosts.filter(
    (cost) => cost.currency === currency && !excludedTypes.includes(cost.type),
  );
  const costsByMonth = groupCostsByMonth(costs);
  const months: CostComponent['months'] = {};
  let startOdometer = interpolateOdometer(points, addCalendarDays(timeline.startDate, -1));
  for (const period of timeline.periods) {
    const month = getMonthKey(period.startDate);
    const costCents = sumCents(costsByMonth[month] ?? []);
    const endOdometer = interpolateOdometer(points, period.endDate);
    months[month] = { costCents, distance: endOdometer - startOdometer };
    startOdometer = endOdometer;
  }
  const distance = calculateDrivenDistance(points, timeline);
  return {
    unit,
    fuelComponents: fuelRecord ? listFuelComponents(fuelRecord, currency) : [],
    otherComponent: { costCents: distance > 0 ? sumCents(costs) : 0, distance, months },
  };
}

/** Returns the cost of `distance` at the sum of the rates of `terms`. */
function applyRates(terms: DistanceCost[], distance: number): number {
  const measuredTerms = terms.filter((term) => term.distance > 0);
  return sumBy(measuredTerms, (term) => term.costCents * (distance / term.distance));
}

/** Among several cars, each is weighted by the longest distance that one of its terms covers. */
function getWeightDistance(terms: DistanceCost[]): number {
  return Math.max(...terms.map(({ distance }) => distance));
}

/** False when a car with a fuel rate has no cost at all in `month`. */
function hasMonthRate({ fuelComponents, otherComponent }: CarCosts, month: string): boolean {
  const hasFill = fuelComponents.some(({ months }) => months[month]);
  return fuelComponents.length === 0 || hasFill || Boolean(otherComponent.months[month]?.costCents);
}

/** A fuel that was not bought in `month` counts at its rate over the whole window. */
function listMonthTerms(
  { fuelComponents, otherComponent }: CarCosts,
  month: string,
): DistanceCost[] {
  const otherTerm = otherComponent.months[month] ?? { costCents: 0, distance: 0 };
  const measuredTerms = fuelComponents.flatMap(({ months }) => months[month] ?? []);
  const distance = getWeightDistance([otherTerm, ...measuredTerms]);
  const absentFuels = fuelComponents.filter(({ months }) => !months[month]);
  return [otherTerm, ...measuredTerms, { costCents: applyRates(absentFuels, distance), distance }];
}

function createCostRate(costCents: number, distance: number, unit: DistanceUnit): CostRate {
  return { costCents, distance, rate: ((costCents / 100) * RATE_DISTANCES[unit]) / distance };
}

function calculateMonthRate(cars: CarCosts[], month: string, unit: DistanceUnit): CostRate | null {
  let costCents = 0;
  let distance = 0;
  for (const car of cars) {
    const terms = listMonthTerms(car, month);
    const carDistance = getWeightDistance(terms);
    costCents += applyRates(terms, carDistance);
    distance += convertDistance(carDistance, car.unit, unit);
  }
  return distance > 0 ? createCostRate(costCents, distance, unit) : null;
}

/** Lists the rate of each period in which the cars from `getMonthCars` have a distance. */
function listPeriodRates(
  timeline: Timeline,
  unit: DistanceUnit,
  getMonthCars: (month: string) => CarCosts[],
): PeriodRate[] {
  return timeline.periods.flatMap((period, periodIndex) => {
    const month = getMonthKey(period.startDate);
    const periodRate = calculateMonthRate(getMonthCars(month), month, unit);
    return periodRate ? [{ ...period, ...periodRate, periodIndex }] : [];
  });
}

function findAdjacentPeriod(periods: PeriodRate[], periodIndex: number): PeriodRate | undefined {
  return periods.find((period) => Math.abs(period.periodIndex - periodIndex) === 1);
}

/**
 * A period with less than half the mean distance is combined with an adjacent one, preferably one
 * with a cost. Otherwise one cost in the first days of the current month would give an outlier rate.
 */
function listPlottedPeriods(
  cars: CarCosts[],
  timeline: Timeline,
  unit: DistanceUnit,
): PeriodRate[] {
  const allPeriods = listPeriodRates(timeline, unit, () => cars);
  const periods = listPeriodRates(timeline, unit, (month) =>
    cars.filter((car) => hasMonthRate(car, month)),
  );
  const meanDistance = sumBy(periods, ({ distance }) => distance) / periods.length;
  return periods.map((period) => {
    if (period.distance >= meanDistance / 2) return period;
    const { periodIndex } = period;
    const adjacentPeriod =
      findAdjacentPeriod(periods, periodIndex) ?? findAdjacentPeriod(allPeriods, periodIndex);
    if (!adjacentPeriod) return period;
    const [first, second] =
      adjacentPeriod.periodIndex < periodIndex
        ? [adjacentPeriod, period]
        : [period, adjacentPeriod];
    return {
      ...createCostRate(first.costCents + second.costCents, first.distance + second.distance, unit),
      periodIndex,
      startDate: first.startDate,
      endDate: second.endDate,
    };
  });
}

/**
 * Returns the fuel rate plus the rate of the other costs. A car counts only with one of them in
 * `currency`, so that a car whose costs are not logged does not lower the rate. Returns null when
 * no car counts.
 */
export function calculateRunningCost(
  usages: CarUsage[],
  currency: string,
  unit: DistanceUnit,
  timeline: Timeline,
): RunningCost | null {
  const hasFuelRate = (car: CarCosts): boolean => car.fuelComponents.length > 0;
  const cars = usages
    .map((usage) => collectCarCosts(usage, currency, timeline))
    .filter((car) => hasFuelRate(car) || car.otherComponent.costCents > 0);
  if (cars.length === 0) return null;

  let fuelCents = 0;
  let otherCents = 0;
  let distance = 0;
  for (const { fuelComponents, otherComponent, unit: carUnit } of cars) {
    const carDistance = getWeightDistance([...fuelComponents, otherComponent]);
    fuelCents += applyRates(fuelComponents, carDistance);
    otherCents += applyRates([otherComponent], carDistance);
    distance += convertDistance(carDistance, carUnit, unit);
  }
  return {
    ...createCostRate(fuelCents + otherCents, distance, unit),
    currency,
    unit,
    fuelRate: cars.some(hasFuelRate) ? createCostRate(fuelCents, distance, unit).rate : null,
    otherRate: otherCents > 0 ? createCostRate(otherCents, distance, unit).rate : null,
    periods: listPlottedPeriods(cars, timeline, unit),
  };
}
