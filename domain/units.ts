export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

/** Units in which a quantity is stored. */
export const QUANTITY_UNITS = ['L', 'kWh'] as const;
export type QuantityUnit = (typeof QUANTITY_UNITS)[number];

/** Units in which liquid fuel is typed and shown. `gal` is the US gallon. */
export const VOLUME_UNITS = ['L', 'gal'] as const;
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type QuantityDisplayUnit = VolumeUnit | 'kWh';

export const FUEL_ECONOMY_UNITS = ['litresPer100Km', 'mpgUk', 'mpgUs'] as const;
export type FuelEconomyUnit = (typeof FUEL_ECONOMY_UNITS)[number];

export const ELECTRIC_ECONOMY_UNITS = ['kwhPer100Km', 'milesPerKwh'] as const;
export type ElectricEconomyUnit = (typeof ELECTRIC_ECONOMY_UNITS)[number];
export type EconomyUnit = FuelEconomyUnit | ElectricEconomyUnit;

const KILOMETRES_PER_MILE = 1.609344;
export const LITRES_PER_US_GALLON = 3.785411784;
export const LITRES_PER_UK_GALLON = 4.54609;

/** The result is not rounded. */
export function convertDistance(
  distance: number,
  sourceUnit: DistanceUnit,
  targetUnit: DistanceUnit,
): number {
  if (sourceUnit === targetUnit) return distance;
  return targetUnit === 'km' ? distance * KILOMETRES_PER_MILE : distance / KILOMETRES_PER_MILE;
}

export function toStoredQuantity(quantity: number, displayUnit: QuantityDisplayUnit): number {
  return displayUnit === 'gal' ? quantity * LITRES_PER_US_GALLON : quantity;
}

export function toDisplayQuantity(quantity: number, displayUnit: QuantityDisplayUnit): number {
  return displayUnit === 'gal' ? quantity / LITRES_PER_US_GALLON : quantity;
}
