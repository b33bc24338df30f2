import { excludeOutliers, type StationOffer } from './stationOffer';

export type SearchArea =
  { kind: 'radius'; radiusKm: number } | { kind: 'town'; town: string } | { kind: 'province' };

export const PROVINCE_AREA: SearchArea = { kind: 'province' };
export const RADIUS_AREAS: SearchArea[] = [10, 25, 50].map((radiusKm) => ({
  kind: 'radius',
  radiusKm,
}));

export const NEARBY_STATION_COUNT = 3;

export interface NearbyOptions {
  hasPosition: boolean;
  /** Applies only without a position. */
  town: string | null;
}

export function filterByArea(offers: StationOffer[], area: SearchArea): StationOffer[] {
  switch (area.kind) {
    case 'radius':
      return offers.filter(({ distanceKm }) => distanceKm !== null && distanceKm <= area.radiusKm);
    case 'town':
      return offers.filter(({ station }) => station.town === area.town);
    case 'province':
      return offers;
  }
}

/**
 * With a position, returns the smallest radius that holds three plausible prices. Without one,
 * returns the town if it holds any. Falls back to the province.
 */
export function findNearbyArea(
  offers: StationOffer[],
  { hasPosition, town }: NearbyOptions,
): SearchArea {
  const plausibleOffers = excludeOutliers(offers);
  if (hasPosition) {
    const radiusArea = RADIUS_AREAS.find(
      (area) => filterByArea(plausibleOffers, area).length >= NEARBY_STATION_COUNT,
    );
    return radiusArea ?? PROVINCE_AREA;
  }
  const hasTownOffer =
    town !== null && plausibleOffers.some(({ station }) => station.town === town);
  return hasTownOffer ? { kind: 'town', town } : PROVINCE_AREA;
}

/** Lists the towns of `offers` once each, in alphabetical order. */
export function listTownAreas(offers: StationOffer[]): SearchArea[] {
  const towns = new Set(offers.map(({ station }) => station.town));
  return [...towns].sort(new Intl.Collator('es').compare).map((town) => ({ kind: 'town', town }));
}
