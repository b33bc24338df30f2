import { calculateDistanceKm } from './distance';
import type { FuelGrade, FuelStation, Position } from './fuelStation';
import { calculateMedian } from '../median';

/** A station's price for one grade. */
export interface StationOffer {
  station: FuelStation;
  /** Euros per litre. */
  price: number;
  /** Null when the position of the phone or of the station is unknown. */
  distanceKm: number | null;
  /** True when the price is so far below the province's median that it is probably a typo. */
  isOutlier: boolean;
}

const OUTLIER_MEDIAN_RATIO = 0.7;

function getDistanceKm({ lat, lon }: FuelStation, position: Position | null): number | null {
  if (position === null || lat === null || lon === null) return null;
  return calculateDistanceKm(position, { lat, lon });
}

/** An unknown distance sorts last. */
export function compareDistances(first: StationOffer, second: StationOffer): number {
  return (first.distanceKm ?? Number.MAX_VALUE) - (second.distanceKm ?? Number.MAX_VALUE);
}

/** Returns the offers for `grade` by price, then by distance. `stations` is a whole province. */
export function rankStations(
  stations: FuelStation[],
  grade: FuelGrade,
  position: Position | null,
): StationOffer[] {
  const prices = stations
    .map((station) => station.prices[grade])
    .filter((price) => price !== undefined);
  const minPlausiblePrice = (calculateMedian(prices) ?? 0) * OUTLIER_MEDIAN_RATIO;

  const offers: StationOffer[] = [];
  for (const station of stations) {
    const price = station.prices[grade];
    if (price === undefined) continue;
    const isOutlier = grade !== 'lpg' && price < minPlausiblePrice;
    offers.push({ station, price, distanceKm: getDistanceKm(station, position), isOutlier });
  }
  return offers.sort(
    (first, second) => first.price - second.price || compareDistances(first, second),
  );
}

export function excludeOutliers(offers: StationOffer[]): StationOffer[] {
  return offers.filter((offer) => !offer.isOutlier);
}

/** Returns what `litres` cost at the median price of `offers`, less their cost at the lowest. */
export function calculateSavingCents(offers: StationOffer[], litres: number): number {
  const prices = excludeOutliers(offers).map((offer) => offer.price);
  const medianPrice = calculateMedian(prices);
  if (medianPrice === null) return 0;
  return Math.round((medianPrice - Math.min(...prices)) * litres * 100);
}
