import { object, type ObjectSchema, type ObjectShape } from 'yup';
import { carFormSchema } from '../cars/carFormSchema';
import { odometerField } from '../odometer/odometerForm';
import { MAX_CAR_NAME_LENGTH } from '../limits';
import { parseWholeNumber } from '../numberInput';
import { truncateText } from '../truncateText';
import { calculateChecksum } from './checksum';
import type { ImportedCar } from './parsedHistory';

type NewCarKey = `car${number}`;
type CarValues = Pick<ImportedCar, 'name' | 'fuelType'> & { odometer: string };
/** Has a key for each car of the file, although only the new ones are shown and validated. */
export type NewCarFormValues = Record<NewCarKey, CarValues>;

export interface NewCar extends ImportedCar {
  /** Today's reading, for a car whose history has none. */
  odometer?: number | null;
}

/** Stays the same when an answer changes the file's other cars. A name may not be a valid field path. */
export function getNewCarKey({ name }: ImportedCar): NewCarKey {
  return `car${parseInt(calculateChecksum(name), 36)}`;
}

export function needsOdometer({ entries, readings }: ImportedCar): boolean {
  return readings.length === 0 && entries.every(({ odometer }) => odometer === null);
}

export function createNewCarFormValues(cars: ImportedCar[], defaultName: string): NewCarFormValues {
  const values: NewCarFormValues = {};
  for (const car of cars) {
    const name = truncateText(car.name, MAX_CAR_NAME_LENGTH) || defaultName;
    values[getNewCarKey(car)] = { name, fuelType: car.fuelType, odometer: '' };
  }
  return values;
}

export function createNewCarFormSchema(newCars: ImportedCar[]): ObjectSchema<NewCarFormValues> {
  const schema = carFormSchema.pick(['name', 'fuelType']);
  const fullSchema = schema.shape({ odometer: odometerField });
  const shape = newCars.map((car) => [getNewCarKey(car), needsOdometer(car) ? fullSchema : schema]);
  return object(Object.fromEntries(shape) as ObjectShape) as ObjectSchema<NewCarFormValues>;
}

export function parseNewCarForm(values: NewCarFormValues, newCars: ImportedCar[]): NewCar[] {
  return newCars.map((car) => {
    const carValues = values[getNewCarKey(car)];
    return { ...car, ...carValues, odometer: parseWholeNumber(carValues?.odometer ?? '') };
  });
}
