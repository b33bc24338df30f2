import { createTestOffer } from '@/tests/support/fuelRecords';
import {
  listCheapestNearby,
  listStations,
  type StationFilter,
  type StationListing,
} from './stationListing';

const WITH_POSITION = { hasPosition: true, town: null };
const WITHOUT_POSITION = { hasPosition: false, town: null };

const RANKED_OFFERS = [
  createTestOffer({ price: 1, distanceKm: 4, brand: 'AVIA', town: 'Meco', isOutlier: true }),
  createTestOffer({ price: 1.3, distanceKm: 208, brand: 'REPSOL', town: 'Móstoles' }),
  createTestOffer({ price: 1.4, distanceKm: 9, brand: 'REPSOL', town: 'Meco' }),
  createTestOffer({ price: 1.5, distanceKm: 1, brand: 'GALP', town: 'Alcalá de Henares' }),
  createTestOffer({ price: 1.6, distanceKm: 2, brand: 'REPSOL', town: 'Alcalá de Henares' }),
  createTestOffer({ price: 1.7, distanceKm: 3, brand: 'SHELL', town: 'Alcalá de Henares' }),
];

function listPrices({ offers }: StationListing): number[] {
  return offers.map(({ price }) => price);
}

function applyFilter(overrides: Partial<StationFilter>): StationListing {
  return listStations(RANKED_OFFERS, {
    ...WITH_POSITION,
    searchText: '',
    selectedArea: null,
    sortOrder: 'price',
    ...overrides,
  });
}

describe('listCheapestNearby', () => {
  it('returns the three lowest plausible prices within the radius', () => {
    expect(listPrices(listCheapestNearby(RANKED_OFFERS, WITH_POSITION))).toEqual([1.4, 1.5, 1.6]);
  });

  it.each([
    [[1, 2, 10], { kind: 'radius', radiusKm: 10 }],
    [[1, 2, 10.1], { kind: 'radius', radiusKm: 25 }],
    [[1, 2, 26], { kind: 'radius', radiusKm: 50 }],
    [[1, 2, 51], { kind: 'province' }],
    [[1, 2, null], { kind: 'province' }],
  ])('covers stations at %j km with the area %j', (distancesKm, expectedArea) => {
    const offers = distancesKm.map((distanceKm) => createTestOffer({ distanceKm }));

    expect(listCheapestNearby(offers, WITH_POSITION).area).toEqual(expectedArea);
  });

  it('does not count an outlier as one of the three stations of a radius', () => {
    const offers = [
      createTestOffer({ distanceKm: 1, isOutlier: true }),
      ...[2, 3, 20].map((distanceKm) => createTestOffer({ distanceKm })),
    ];

    expect(listCheapestNearby(offers, WITH_POSITION).area).toEqual({
      kind: 'radius',
      radiusKm: 25,
    });
  });

  it('uses the province without a position', () => {
    expect(listPrices(listCheapestNearby(RANKED_OFFERS, WITHOUT_POSITION))).toEqual([
      1.3, 1.4, 1.5,
    ]);
  });

  it('uses the selected town without a position', () => {
    expect(
      listPrices(listCheapestNearby(RANKED_OFFERS, { hasPosition: false, town: 'Meco' })),
    ).toEqual([1.4]);
  });

  it('prefers the position to the selected town', () => {
    expect(listCheapestNearby(RANKED_OFFERS, { hasPosition: true, town: 'Meco' }).area.kind).toBe(
      'radius',
    );
  });

  it('uses the province when the selected town has no offer', () => {
    expect(listCheapestNearby(RANKED_OFFERS, { hasPosition: false, town: 'Pinto' }).area.kind).toBe(
      'province',
    );
  });
});

describe('listStations', () => {
  it('lists the nearby area by price, including an outlier', () => {
    expect(listPrices(applyFilter({}))).toEqual([1, 1.4, 1.5, 1.6, 1.7]);
  });

  it('sorts by distance', () => {
    const { offers } = applyFilter({ sortOrder: 'distance' });

    expect(offers.map(({ distanceKm }) => distanceKm)).toEqual([1, 2, 3, 4, 9]);
  });

  it('reports the lowest plausible price when sorted by distance', () => {
    expect(applyFilter({ sortOrder: 'distance' }).cheapestOffer?.price).toBe(1.4);
  });

  it('lists the selected area', () => {
    expect(applyFilter({ selectedArea: { kind: 'province' } }).offers).toHaveLength(6);
  });

  it('ignores a selected radius once the position is unavailable', () => {
    const listing = applyFilter({
      hasPosition: false,
      selectedArea: { kind: 'radius', radiusKm: 10 },
    });

    expect(listing.area).toEqual({ kind: 'province' });
  });

  it('matches every search word against brand and town, without case or accents', () => {
    expect(listPrices(applyFilter({ searchText: ' alcala Repsol' }))).toEqual([1.6]);
  });

  it('widens the nearby area to find a searched town', () => {
    expect(listPrices(applyFilter({ searchText: 'mostoles' }))).toEqual([1.3]);
  });

  it('treats pattern characters as text', () => {
    expect(applyFilter({ searchText: '.*' }).offers).toEqual([]);
  });
});
