import { FUEL_TYPES } from '../../cars/car';
import { inferFuel } from '../../entries/fillFuel';
import { QUANTITY_UNITS } from '../../units';
import type { Version1Backup } from './version1Backup';

/** Gives each fill its car's fuel. Validation later rejects an invalid car or unit. */
export function addFillFuels({ records }: Version1Backup): void {
  const fuelTypesByCarId = new Map(
    records.cars.map((car) => [car.id, FUEL_TYPES.find((fuelType) => fuelType === car.fuelType)]),
  );
  for (const entry of records.entries) {
    const carFuelType = fuelTypesByCarId.get(entry.carId) ?? 'petrol';
    const quantityUnit = QUANTITY_UNITS.find((unit) => unit === entry.quantityUnit);
    entry.fuel = quantityUnit ? inferFuel(carFuelType, quantityUnit) : null;
    entry.chargingLocation = null;
    entry.unitPrice = null;
  }
}
