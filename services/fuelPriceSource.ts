import type { FuelStation } from '@/domain/fuel/fuelStation';

export interface FuelPriceSource {
  /** Resolves to at least one station. Rejects on a timeout and on any unusable response. */
  fetchProvince: (provinceId: string) => Promise<FuelStation[]>;
}
