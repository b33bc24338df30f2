import { compareDates, type CalendarDate } from '../calendarDate';
import {
  convertDistance,
  LITRES_PER_UK_GALLON,
  LITRES_PER_US_GALLON,
  type DistanceUnit,
  type EconomyUnit,
} from '../units';

export interface EconomyFill {
  date: CalendarDate;
  odometer?: number | null;
  quantity?: number | null;
  fullTank?: boolean | null;
  missedPreviousFill?: boolean | null;
}

export interface Consumption {
  distance: number;
  /** Litres or kWh. */
  quantity: number;
}

export interface EconomyInterval extends Consumption {
  /** The date of the later full fill. */
  date: CalendarDate;
}

interface FillConsumption<Fill> extends Consumption {
  fill: Fill;
}

/** One or more consecutive fills at the same odometer value. */
interface MergedFill<Fill> {
  /** The fill to which an interval ending here belongs: the last full one. */
  sourceFill: Fill;
  odometer: number | null;
  quantity: number;
  isFull: boolean;
  hasUnknownQuantity: boolean;
}

function mergeFillsByOdometer<Fill extends EconomyFill>(fills: Fill[]): MergedFill<Fill>[] {
  const mergedFills: MergedFill<Fill>[] = [];
  for (const fill of fills) {
    const odometer = fill.odometer ?? null;
    const quantity = fill.quantity ?? 0;
    const isFull = odometer !== null && fill.fullTank === true;
    const hasUnknownQuantity = quantity === 0 || fill.missedPreviousFill === true;
    const previousFill = mergedFills.at(-1);
    if (odometer === null || previousFill?.odometer !== odometer) {
      mergedFills.push({ sourceFill: fill, odometer, quantity, isFull, hasUnknownQuantity });
      continue;
    }
    previousFill.quantity += quantity;
    previousFill.isFull ||= isFull;
    previousFill.hasUnknownQuantity ||= hasUnknownQuantity;
    if (isFull) previousFill.sourceFill = fill;
  }
  return mergedFills;
}

/** Orders the fills of one day by odometer. A fill without one stays after its predecessor. */
export function sortFills<Fill extends EconomyFill>(fills: Fill[]): Fill[] {
  let odometer = -1;
  const sortKeys = fills.map((fill) => {
    odometer = fill.odometer ?? odometer;
    return { fill, odometer };
  });
  sortKeys.sort(
    (first, second) =>
      compareDates(first.fill.date, second.fill.date) || first.odometer - second.odometer,
  );
  return sortKeys.map(({ fill }) => fill);
}

/**
 * Returns each full fill that ends a measurable interval, with the consumption over that interval.
 * `fills` are of one car and one fuel, oldest first.
 */
export function calculateFillConsumptions<Fill extends EconomyFill>(
  fills: Fill[],
): FillConsumption<Fill>[] {
  const consumptions: FillConsumption<Fill>[] = [];
  let startOdometer: number | null = null;
  let quantity = 0;
  for (const fill of mergeFillsByOdometer(sortFills(fills))) {
    quantity += fill.quantity;
    if (fill.hasUnknownQuantity) startOdometer = null;
    if (!fill.isFull || fill.odometer === null) continue;
    if (startOdometer !== null && fill.odometer > startOdometer) {
      consumptions.push({
        fill: fill.sourceFill,
        distance: fill.odometer - startOdometer,
        quantity,
      });
    }
    startOdometer = fill.odometer;
    quantity = 0;
  }
  return consumptions;
}

/** `fills` are of one car and one fuel, oldest first. */
export function calculateEconomyIntervals(fills: EconomyFill[]): EconomyInterval[] {
  return calculateFillConsumptions(fills).map(({ fill, distance, quantity }) => ({
    date: fill.date,
    distance,
    quantity,
  }));
}

/** An average economy is total quantity over total distance, not the mean of the intervals. */
export function sumConsumption(intervals: Consumption[]): Consumption {
  const total = { distance: 0, quantity: 0 };
  for (const interval of intervals) {
    total.distance += interval.distance;
    total.quantity += interval.quantity;
  }
  return total;
}

/** `distance` is in `distanceUnit`. Both `distance` and `quantity` must be above 0. */
export function calculateEconomy(
  { distance, quantity }: Consumption,
  distanceUnit: DistanceUnit,
  economyUnit: EconomyUnit,
): number {
  const kilometres = convertDistance(distance, distanceUnit, 'km');
  const miles = convertDistance(distance, distanceUnit, 'mi');
  switch (economyUnit) {
    case 'litresPer100Km':
    case 'kwhPer100Km':
      return (quantity / kilometres) * 100;
    case 'mpgUk':
      return miles / (quantity / LITRES_PER_UK_GALLON);
    case 'mpgUs':
      return miles / (quantity / LITRES_PER_US_GALLON);
    case 'milesPerKwh':
      return miles / quantity;
  }
}
