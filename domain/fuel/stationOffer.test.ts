import { createTestOffer, createTestStation } from '@/tests/support/fuelRecords';
import type { FuelGrade } from './fuelStation';
import { calculateSavingCents, rankStations, type StationOffer } from './stationOffer';

const MADRID_POSITION = { lat: 40.4168, lon: -3.7038, isApproximate: false };

function rankPrices(grade: FuelGrade, prices: number[]): StationOffer[] {
  const stations = prices.map((price) => createTestStation({ prices: { [grade]: price } }));
  return rankStations(stations, grade, null);
}

describe('rankStations', () => {
  it('sorts by price', () => {
    expect(rankPrices('diesel', [1.6, 1.4, 1.5]).map(({ price }) => price)).toEqual([
      1.4, 1.5, 1.6,
    ]);
  });

  it('sorts equal prices by distance, with an unknown distance last', () => {
    const stations = [
      createTestStation({ id: 'unknown', lat: null, lon: null }),
      createTestStation({ id: 'far', lat: 41 }),
      createTestStation({ id: 'near', lat: 40.4 }),
    ];

    const offers = rankStations(stations, 'diesel', MADRID_POSITION);

    expect(offers.map(({ station }) => station.id)).toEqual(['near', 'far', 'unknown']);
  });

  it('omits a station that does not sell the grade', () => {
    expect(rankStations([createTestStation({ prices: { diesel: 1.5 } })], 'lpg', null)).toEqual([]);
  });

  it('measures 505 km from Madrid to Barcelona', () => {
    const station = createTestStation({ lat: 41.3874, lon: 2.1686 });

    expect(rankStations([station], 'diesel', MADRID_POSITION)[0]?.distanceKm).toBeCloseTo(505, 0);
  });

  it('marks a price below 70% of the median as an outlier', () => {
    expect(rankPrices('petrol95', [1.399, 2, 2])[0]?.isOutlier).toBe(true);
  });

  it('accepts a price of exactly 70% of the median', () => {
    expect(rankPrices('petrol95', [1.4, 2, 2])[0]?.isOutlier).toBe(false);
  });

  it('marks no LPG price as an outlier', () => {
    expect(rankPrices('lpg', [0.6, 1, 1])[0]?.isOutlier).toBe(false);
  });
});

describe('calculateSavingCents', () => {
  it('compares the lowest price with the median', () => {
    expect(calculateSavingCents(rankPrices('diesel', [1.389, 1.509, 1.9]), 38)).toBe(456);
  });

  it('uses the mean of the two middle prices of an even count', () => {
    expect(calculateSavingCents(rankPrices('diesel', [1.4, 1.5, 1.6, 1.9]), 40)).toBe(600);
  });

  it('ignores an outlier', () => {
    const offers = [
      createTestOffer({ price: 1, isOutlier: true }),
      createTestOffer({ price: 1.5 }),
    ];

    expect(calculateSavingCents(offers, 40)).toBe(0);
  });

  it('returns 0 without offers', () => {
    expect(calculateSavingCents([], 40)).toBe(0);
  });
});
