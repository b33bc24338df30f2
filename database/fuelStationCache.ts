import { eq } from 'drizzle-orm';
import type { FuelStationCache } from '@/domain/fuel/fuelStation';
import type { Database } from './connection';
import { fuelStationCaches } from './schema';

export function selectFuelStationCache(
  database: Database,
  provinceId: string,
): FuelStationCache | undefined {
  return database
    .select()
    .from(fuelStationCaches)
    .where(eq(fuelStationCaches.provinceId, provinceId))
    .get();
}

export function upsertFuelStationCache(database: Database, cache: FuelStationCache): void {
  database
    .insert(fuelStationCaches)
    .values(cache)
    .onConflictDoUpdate({ target: fuelStationCaches.provinceId, set: cache })
    .run();
}
