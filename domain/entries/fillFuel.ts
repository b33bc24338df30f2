import type { Car, FuelType } from '../cars/car';
import type { QuantityUnit } from '../units';
import type { Entry, FillFuel } from './entry';

/** The fuels that each type of car takes, its main one first. */
export const CAR_FUELS: Record<FuelType, [FillFuel, ...FillFuel[]]> = {
  petrol: ['petrol'],
  diesel: ['diesel'],
  electric: ['electric'],
  hybrid: ['petrol', 'electric'],
  lpg: ['lpg', 'petrol'],
};

export function getQuantityUnit(fuel: FillFuel): QuantityUnit {
  return fuel === 'electric' ? 'kWh' : 'L';
}

/** Returns the fuel of a fill that states only its unit. Litres on an electric car are petrol. */
export function inferFuel(carFuelType: FuelType, quantityUnit: QuantityUnit): FillFuel {
  if (quantityUnit === 'kWh') return 'electric';
  return carFuelType === 'electric' ? 'petrol' : CAR_FUELS[carFuelType][0];
}

/** Sets `fuel` on a fill that has none. Returns any other entry unchanged. */
export function assignFuel(entry: Entry, carFuelType: FuelType): Entry {
  if (entry.fuel !== null || entry.quantityUnit === null) return entry;
  return { ...entry, fuel: inferFuel(carFuelType, entry.quantityUnit) };
}

export function areAllElectric(cars: Pick<Car, 'fuelType'>[]): boolean {
  return cars.length > 0 && cars.every(({ fuelType }) => fuelType === 'electric');
}
