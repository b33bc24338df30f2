import type { FuelStation } from '@/domain/fuel/fuelStation';
import type { FuelPriceSource } from '@/services/fuelPriceSource';
import { FAKE_FUEL_STATIONS } from './fakeFuelStations';

const SLOW_RESPONSE_DELAY_MS = 8_000;

/** Ceuta and Melilla. */
const PROVINCE_IDS_WITHOUT_LPG = ['51', '52'];

export interface FakeFuelPriceSource extends FuelPriceSource {
  network: 'online' | 'offline' | 'slow';
  requestedProvinceIds: string[];
}

function removeLpgPrice(station: FuelStation): FuelStation {
  const { lpg: _lpg, ...prices } = station.prices;
  return { ...station, prices };
}

/** Returns the same stations for every province. */
export function createFakeFuelPriceSource(): FakeFuelPriceSource {
  const source: FakeFuelPriceSource = {
    network: 'online',
    requestedProvinceIds: [],
    async fetchProvince(provinceId) {
      source.requestedProvinceIds.push(provinceId);
      if (source.network === 'offline') throw new TypeError('Network request failed');
      if (source.network === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
      }
      return PROVINCE_IDS_WITHOUT_LPG.includes(provinceId)
        ? FAKE_FUEL_STATIONS.map(removeLpgPrice)
        : FAKE_FUEL_STATIONS;
    },
  };
  return source;
}
