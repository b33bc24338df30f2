import { normalizeSearchText } from '../searchText';
import {
  filterByArea,
  findNearbyArea,
  NEARBY_STATION_COUNT,
  type NearbyOptions,
  type SearchArea,
} from './searchArea';
import { compareDistances, excludeOutliers, type StationOffer } from './stationOffer';

export const SORT_ORDERS = ['price', 'distance'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface StationFilter extends NearbyOptions {
  searchText: string;
  /** Null selects the nearby area of the matching stations. Applies only with a position. */
  selectedArea: SearchArea | null;
  sortOrder: SortOrder;
}

export interface StationListing {
  area: SearchArea;
  offers: StationOffer[];
  /** The offer with the lowest plausible price. */
  cheapestOffer: StationOffer | undefined;
}

export interface FilteredStationListing extends StationListing {
  /** False when the search text matches no station of the whole province. */
  hasSearchMatch: boolean;
}

/** Every word of `searchText` must occur in the brand or the town. */
function filterBySearchText(offers: StationOffer[], searchText: string): StationOffer[] {
  const query = normalizeSearchText(searchText);
  if (query === '') return offers;
  const words = query.split(/\s+/);
  return offers.filter(({ station }) => {
    const stationText = normalizeSearchText(`${station.brand} ${station.town}`);
    return words.every((word) => stationText.includes(word));
  });
}

/** `rankedOffers` is sorted by price, as `rankStations` returns it. */
export function listStations(
  rankedOffers: StationOffer[],
  filter: StationFilter,
): FilteredStationListing {
  const matchingOffers = filterBySearchText(rankedOffers, filter.searchText);
  const selectedArea = filter.hasPosition ? filter.selectedArea : null;
  const area = selectedArea ?? findNearbyArea(matchingOffers, filter);
  const offers = filterByArea(matchingOffers, area);
  return {
    area,
    offers: filter.sortOrder === 'distance' ? [...offers].sort(compareDistances) : offers,
    cheapestOffer: excludeOutliers(offers)[0],
    hasSearchMatch: matchingOffers.length > 0,
  };
}

/** Returns the three lowest plausible prices nearby. `rankedOffers` is sorted by price. */
export function listCheapestNearby(
  rankedOffers: StationOffer[],
  options: NearbyOptions,
): StationListing {
  const area = findNearbyArea(rankedOffers, options);
  const offers = excludeOutliers(filterByArea(rankedOffers, area)).slice(0, NEARBY_STATION_COUNT);
  return { area, offers, cheapestOffer: offers[0] };
}
