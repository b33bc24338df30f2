import type { Database } from '@/database/connection';
import { selectLoggedFuels, updateFillFuel } from '@/database/fills';
import type { FuelType } from '@/domain/cars/car';
import { CAR_FUELS } from '@/domain/entries/fillFuel';

/**
 * No car is converted between petrol and diesel, so that change corrects a mistake and the fills
 * follow it. Otherwise the car's economy would restart in a second series.
 */
export function correctFillFuels(
  database: Database,
  carId: string,
  previousFuelType: FuelType,
  fuelType: FuelType,
): void {
  const [previousFuel] = CAR_FUELS[previousFuelType];
  const [fuel] = CAR_FUELS[fuelType];
  const fuels = [previousFuel, fuel];
  const isCorrection = fuels.includes('petrol') && fuels.includes('diesel');
  if (isCorrection && !selectLoggedFuels(database, carId).includes(fuel)) {
    updateFillFuel(database, carId, previousFuel, fuel);
  }
}
