import type { Car } from '../cars/car';
import type { ChargingLocation, Entry, FillFuel } from './entry';
import { CAR_FUELS } from './fillFuel';

const CONSECUTIVE_PART_FILL_COUNT = 3;
const MIN_REPEAT_COUNT = 2;
const MAX_FREQUENT_AMOUNT_COUNT = 3;

export type RecentFill = Pick<
  Entry,
  'carId' | 'fuel' | 'fullTank' | 'amountCents' | 'currency' | 'chargingLocation'
>;

interface FillDefaults {
  fullTank: boolean;
  chargingLocation: ChargingLocation | null;
}

function filterSeries(recentFills: RecentFill[], carId: string, fuel: FillFuel): RecentFill[] {
  return recentFills.filter((fill) => fill.carId === carId && fill.fuel === fuel);
}

/**
 * A hybrid repeats its last fuel. An LPG car starts on LPG, because its petrol fills are
 * occasional. `recentFills` are newest first.
 */
export function getUsualFuel(recentFills: RecentFill[], { id, fuelType }: Car): FillFuel {
  const lastFuel = recentFills.find(({ carId }) => carId === id)?.fuel;
  return fuelType === 'hybrid' && lastFuel ? lastFuel : CAR_FUELS[fuelType][0];
}

/** `recentFills` are newest first. */
export function getFillDefaults(
  recentFills: RecentFill[],
  carId: string,
  fuel: FillFuel,
): FillDefaults {
  const fills = filterSeries(recentFills, carId, fuel);
  const partFills = fills.slice(0, CONSECUTIVE_PART_FILL_COUNT).filter(({ fullTank }) => !fullTank);
  return {
    fullTank: partFills.length < CONSECUTIVE_PART_FILL_COUNT,
    chargingLocation: fills.find((fill) => fill.chargingLocation)?.chargingLocation ?? null,
  };
}

/** Returns the amounts, in cents, that recur most often, lowest first. */
export function listFrequentAmounts(
  recentFills: RecentFill[],
  { carId, fuel, currency }: { carId: string; fuel: FillFuel; currency: string },
): number[] {
  const countsByAmount = new Map<number, number>();
  for (const fill of filterSeries(recentFills, carId, fuel)) {
    if (!fill.amountCents || fill.currency !== currency) continue;
    countsByAmount.set(fill.amountCents, (countsByAmount.get(fill.amountCents) ?? 0) + 1);
  }
  return [...countsByAmount]
    .filter(([, count]) => count >= MIN_REPEAT_COUNT)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_FREQUENT_AMOUNT_COUNT)
    .map(([amountCents]) => amountCents)
    .sort((first, second) => first - second);
}
