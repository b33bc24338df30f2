import type { FuelType } from '../cars/car';
import { calculateMedian } from '../median';
import type { Entry } from './entry';
import { CAR_FUELS } from './fillFuel';
import { calculateUnitPrice } from './fillPricing';
import { calculateFillConsumptions, type Consumption } from './fuelEconomy';

const MIN_SAMPLE_COUNT = 5;
const MAX_SAMPLE_COUNT = 20;
const MAX_MEDIAN_RATIO = 2;

export type DraftFill = Pick<
  Entry,
  | 'date'
  | 'odometer'
  | 'quantity'
  | 'fullTank'
  | 'missedPreviousFill'
  | 'amountCents'
  | 'currency'
  | 'chargingLocation'
>;

/** The stored fills of one car and fuel around a draft, each list oldest first. */
export interface FillNeighbours {
  earlierFills: DraftFill[];
  laterFills: DraftFill[];
}

interface Deviation {
  value: number;
  median: number;
}

export interface FillAnomaly {
  /** In currency units per litre or kWh. */
  unitPrice: Deviation | null;
  /** In litres or kWh per unit of distance. */
  consumptionRate: Deviation | null;
}

function listConsumptions(
  draft: DraftFill,
  { earlierFills, laterFills }: FillNeighbours,
): (Consumption & { fill: DraftFill })[] {
  return calculateFillConsumptions([...earlierFills, draft, ...laterFills]);
}

/** Returns the consumption that Story will show for `draft` once it is saved. */
export function calculateDraftConsumption(
  draft: DraftFill,
  neighbours: FillNeighbours,
): Consumption | null {
  return listConsumptions(draft, neighbours).find(({ fill }) => fill === draft) ?? null;
}

/** Returns null unless `value` is outside half to double the median of the latest `samples`. */
function findDeviation(value: number | null, samples: number[]): Deviation | null {
  const median = calculateMedian(samples.slice(-MAX_SAMPLE_COUNT));
  if (value === null || median === null || samples.length < MIN_SAMPLE_COUNT) return null;
  const isPlausible = value >= median / MAX_MEDIAN_RATIO && value <= median * MAX_MEDIAN_RATIO;
  return isPlausible ? null : { value, median };
}

/** Compares `draft` with the fills of the same charging location and currency. */
export function findFillAnomaly(
  draft: DraftFill,
  neighbours: FillNeighbours,
  carFuelType: FuelType,
): FillAnomaly | null {
  const isComparableFill = (fill: DraftFill): boolean =>
    fill !== draft &&
    fill.chargingLocation === draft.chargingLocation &&
    fill.currency === draft.currency;
  const getRate = ({ quantity, distance }: Consumption): number => quantity / distance;

  const prices = [...neighbours.earlierFills, ...neighbours.laterFills]
    .filter(isComparableFill)
    .flatMap((fill) => calculateUnitPrice(fill) ?? []);
  const unitPrice = findDeviation(calculateUnitPrice(draft), prices);

  const consumptions = listConsumptions(draft, neighbours);
  const draftConsumption = consumptions.find(({ fill }) => fill === draft);
  const rates = consumptions.filter(({ fill }) => isComparableFill(fill)).map(getRate);
  // With two fuels, a rate also varies with the share of the distance driven on the other one.
  const hasVariableFuelShare =
    CAR_FUELS[carFuelType].length > 1 && rates.some((rate) => findDeviation(rate, rates));
  const consumptionRate =
    draftConsumption && !hasVariableFuelShare
      ? findDeviation(getRate(draftConsumption), rates)
      : null;
  return unitPrice || consumptionRate ? { unitPrice, consumptionRate } : null;
}
