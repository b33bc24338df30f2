import type { Settings } from './settings';
import type { DistanceUnit, EconomyUnit, QuantityDisplayUnit, QuantityUnit } from '../units';

export function getQuantityDisplayUnit(
  settings: Settings,
  quantityUnit: QuantityUnit,
): QuantityDisplayUnit {
  if (quantityUnit === 'kWh') return 'kWh';
  return settings.volumeUnit ?? (settings.countryCode === 'US' ? 'gal' : 'L');
}

export function getEconomyUnit(
  settings: Settings,
  distanceUnit: DistanceUnit,
  quantityUnit: QuantityUnit,
): EconomyUnit {
  if (quantityUnit === 'kWh') {
    return settings.electricEconomyUnit ?? (distanceUnit === 'mi' ? 'milesPerKwh' : 'kwhPer100Km');
  }
  if (settings.fuelEconomyUnit) return settings.fuelEconomyUnit;
  if (distanceUnit === 'km') return 'litresPer100Km';
  const usesUsGallons = settings.countryCode === 'US' || settings.volumeUnit === 'gal';
  return usesUsGallons ? 'mpgUs' : 'mpgUk';
}

/** Returns the unit that all of `units` share, and otherwise the one in Settings. */
export function getCommonDistanceUnit(settings: Settings, units: DistanceUnit[]): DistanceUnit {
  const [firstUnit = settings.unit] = units;
  return units.every((unit) => unit === firstUnit) ? firstUnit : settings.unit;
}
