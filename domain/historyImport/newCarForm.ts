import { object, type ObjectSchema } from 'yup';
import type { FuelType } from '../cars/car';
import { carFormSchema } from '../cars/carFormSchema';
import { odometerField } from '../odometer/odometerForm';
import { MAX_CAR_NAME_LENGTH } from '../limits';
import { parseWholeNumber } from '../numberInput';
import type { ImportedCar } from './parsedHistory';
import { truncateText } from './truncateText';

export type NewCarKey = `car${number}`;

/** Has a key for each car of the file, although only the new ones are shown and validated. */
export type NewCarFormValues = Record<
  NewCarKey,
  { name: string; fuelType: FuelType; odometer: string }
>;

export interface NewCar extends ImportedCar {
  /** Today's reading, for a car whose entries have none. */
  odometer?: number | null;
}

export function getNewCarKey(fileCars: ImportedCar[], car: ImportedCar): NewCarKey {
  return `car${fileCars.indexOf(car)}`;
}

export function needsOdometer({ entries }: ImportedCar): boolean {
  return entries.every(({ odometer }) => odometer === null);
}

export function createNewCarFormValues(
  fileCars: ImportedCar[],
  defaultName: string,
): NewCarFormValues {
  const values: NewCarFormValues = {};
  for (const car of fileCars) {
    const name = truncateText(car.name, MAX_CAR_NAME_LENGTH) || defaultName;
    values[getNewCarKey(fileCars, car)] = { name, fuelType: car.fuelType, odometer: '' };
  }
  return values;
}

export function createNewCarFormSchema(
  fileCars: ImportedCar[],
  newCars: ImportedCar[],
): ObjectSchema<NewCarFormValues> {
  const detailsSchema = carFormSchema.pick(['name', 'fuelType']);
  const carSchemas = newCars.map(
    (car) =>
      [
        getNewCarKey(fileCars, car),
        needsOdometer(car) ? detailsSchema.shape({ odometer: odometerField }) : detailsSchema,
      ] as const,
  );
  return object(Object.fromEntries(carSchemas)) as ObjectSchema<NewCarFormValues>;
}

export function parseNewCarForm(
  values: NewCarFormValues,
  fileCars: ImportedCar[],
  newCars: ImportedCar[],
): NewCar[] {
  return newCars.map((car) => {
    const carValues = values[getNewCarKey(fileCars, car)];
    return { ...car, ...carValues, odometer: parseWholeNumber(carValues?.odometer ?? '') };
  });
}
