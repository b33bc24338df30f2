import { selectFuelStationCache, upsertFuelStationCache } from '@/database/fuelStationCache';
import { updateSettings } from '@/database/settings';
import { createTestStation } from '@/tests/support/fuelRecords';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { refreshFuelPrices } from './refreshFuelPrices';

const OLD_STATIONS = [createTestStation({ prices: { diesel: 1.4 } })];
const NEW_STATIONS = [createTestStation({ prices: { diesel: 1.6 } })];

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T08:32:00Z' });
  context.fuelPriceSource.fetchProvince = async () => NEW_STATIONS;
  updateSettings(context.database, { countryCode: 'ES', provinceId: '28' });
});

it('replaces the cache of the province', async () => {
  upsertFuelStationCache(context.database, {
    provinceId: '28',
    fetchedAt: 0,
    stations: OLD_STATIONS,
  });

  await refreshFuelPrices(context, '28');

  expect(selectFuelStationCache(context.database, '28')).toEqual({
    provinceId: '28',
    fetchedAt: Date.parse('2027-01-08T08:32:00Z'),
    stations: NEW_STATIONS,
  });
});

it('keeps the cache of another province', async () => {
  upsertFuelStationCache(context.database, {
    provinceId: '08',
    fetchedAt: 0,
    stations: OLD_STATIONS,
  });

  await refreshFuelPrices(context, '28');

  expect(selectFuelStationCache(context.database, '08')?.stations).toEqual(OLD_STATIONS);
});

it('stores nothing when the province is cleared during the request', async () => {
  const request = refreshFuelPrices(context, '28');
  updateSettings(context.database, { provinceId: null });
  await request;

  expect(selectFuelStationCache(context.database, '28')).toBeUndefined();
});
