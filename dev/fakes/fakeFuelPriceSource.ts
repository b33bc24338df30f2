import type { FuelPriceSource } from '@/services/fuelPriceSource';

export interface FakeFuelPriceSource extends FuelPriceSource {
  network: 'online' | 'offline' | 'slow';
  requestedProvinceIds: string[];
}

export function createFakeFuelPriceSource(): FakeFuelPriceSource {
  const source: FakeFuelPriceSource = {
    network: 'online',
    requestedProvinceIds: [],
    async fetchProvince(provinceId) {
      source.requestedProvinceIds.push(provinceId);
      throw new Error(`No stations for provinceId: ${provinceId}`);
    },
  };
  return source;
}
