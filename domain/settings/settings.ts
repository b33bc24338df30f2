import type { FuelGrade } from '../fuel/fuelStation';
import type { DistanceUnit, ElectricEconomyUnit, FuelEconomyUnit, VolumeUnit } from '../units';

export interface Settings {
  /** ISO 3166-1 alpha-2 code; null when the phone reports no country. */
  countryCode: string | null;
  provinceId: string | null;
  currency: string;
  unit: DistanceUnit;
  defaultCarId: string | null;
  useLocation: boolean;
  /** Null follows the default car. */
  preferredFuel: FuelGrade | null;
  /** The town that counts as nearby without a position; null is the whole province. */
  fuelTown: string | null;
  isProvinceInvitationDismissed: boolean;
  /** Null follows the country. */
  volumeUnit: VolumeUnit | null;
  /** Null follows the country and the car's distance unit. */
  fuelEconomyUnit: FuelEconomyUnit | null;
  /** Null follows the car's distance unit. */
  electricEconomyUnit: ElectricEconomyUnit | null;
  areRemindersEnabled: boolean;
  /** Epoch milliseconds. */
  lastExportAt: number | null;
}

export interface DeviceLocale {
  /** BCP 47 tag, such as `es-ES`. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
}

const MILE_COUNTRY_CODES = new Set<string | null>(['US', 'GB']);
/** Phones list the Canary Islands, and Ceuta and Melilla, as regions of their own. */
const SPANISH_REGION_CODES = new Set(['IC', 'EA']);

/** Returns null for a numeric region, such as `419` for Latin America. */
function toCountryCode(regionCode: string | null): string | null {
  if (regionCode === null || !/^[A-Z]{2}$/.test(regionCode)) return null;
  return SPANISH_REGION_CODES.has(regionCode) ? 'ES' : regionCode;
}

export function createDefaultSettings(locale: DeviceLocale): Settings {
  return {
    countryCode: toCountryCode(locale.regionCode),
    provinceId: null,
    currency: locale.currencyCode ?? 'EUR',
    unit: MILE_COUNTRY_CODES.has(locale.regionCode) ? 'mi' : 'km',
    defaultCarId: null,
    useLocation: false,
    preferredFuel: null,
    fuelTown: null,
    isProvinceInvitationDismissed: false,
    volumeUnit: null,
    fuelEconomyUnit: null,
    electricEconomyUnit: null,
    areRemindersEnabled: true,
    lastExportAt: null,
  };
}

/** Returns the province to request prices for; null outside Spain or before one is chosen. */
export function getFuelProvinceId(settings: Settings): string | null {
  return settings.countryCode === 'ES' ? settings.provinceId : null;
}
