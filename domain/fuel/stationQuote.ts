import { millisecondsInDay } from 'date-fns/constants';
import {
  FUEL_GRADES,
  type FuelGrade,
  type FuelStation,
  type FuelStationCache,
} from './fuelStation';
import { excludeOutliers, rankStations } from './stationOffer';

export const STATION_CURRENCY = 'EUR';

/** What "Log fill here" passes to the entry editor. */
export interface StationQuote {
  name: string;
  /** The grade that was being browsed. */
  grade: FuelGrade;
  /** Only the prices that a quantity may be derived from. */
  prices: FuelStation['prices'];
}

/** Returns the station's prices that are not outliers, or none when the cache is over a day old. */
export function listReliablePrices(
  { stations, fetchedAt }: FuelStationCache,
  stationId: string,
  currentTime: number,
): FuelStation['prices'] {
  const ageMs = currentTime - fetchedAt;
  const prices: FuelStation['prices'] = {};
  if (ageMs < 0 || ageMs > millisecondsInDay) return prices;
  for (const grade of FUEL_GRADES) {
    const offers = excludeOutliers(rankStations(stations, grade, null));
    const offer = offers.find(({ station }) => station.id === stationId);
    if (offer) prices[grade] = offer.price;
  }
  return prices;
}
