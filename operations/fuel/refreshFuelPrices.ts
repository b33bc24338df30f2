import { upsertFuelStationCache } from '@/database/fuelStationCache';
import { selectSettings } from '@/database/settings';
import type { FuelStationCache } from '@/domain/fuel/fuelStation';
import { getFuelProvinceId } from '@/domain/settings/settings';
import type { AppContext } from '../appContext';

/** Fetches and caches the province's prices. A failed request leaves the cache unchanged. */
export async function refreshFuelPrices(
  { database, clock, fuelPriceSource }: AppContext,
  provinceId: string,
): Promise<FuelStationCache> {
  const stations = await fuelPriceSource.fetchProvince(provinceId);
  const cache = { provinceId, fetchedAt: clock.getTime(), stations };
  // A response that arrives after all data was erased must not record the province again.
  const isProvinceSelected = getFuelProvinceId(selectSettings(database)) === provinceId;
  if (isProvinceSelected) upsertFuelStationCache(database, cache);
  return cache;
}
