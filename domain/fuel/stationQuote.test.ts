import { createTestStation } from '@/tests/support/fuelRecords';
import { listReliablePrices } from './stationQuote';

const DAY_MS = 86_400_000;
const CACHE = {
  provinceId: '28',
  fetchedAt: DAY_MS,
  stations: [
    createTestStation({ id: '1', prices: { petrol95: 1, diesel: 1.4 } }),
    createTestStation({ id: '2', prices: { petrol95: 1.6 } }),
    createTestStation({ id: '3', prices: { petrol95: 1.6 } }),
  ],
};

it('omits a price that is far below the median', () => {
  expect(listReliablePrices(CACHE, '1', DAY_MS)).toEqual({ diesel: 1.4 });
});

it.each([
  ['exactly a day old', 2 * DAY_MS, { petrol95: 1.6 }],
  ['over a day old', 2 * DAY_MS + 1, {}],
  ['from the future', DAY_MS - 1, {}],
])('lists the prices of a cache that is %s', (_name, currentTime, expected) => {
  expect(listReliablePrices(CACHE, '2', currentTime)).toEqual(expected);
});
