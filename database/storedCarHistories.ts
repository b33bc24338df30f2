import { eq } from 'drizzle-orm';
import type { Car } from '@/domain/cars/car';
import type { StoredCarHistory } from '@/domain/historyImport/importPlan';
import { selectCars } from './cars';
import type { Database } from './connection';
import { selectPointsBetween } from './odometerPoints';
import { selectInitialReading } from './odometerReadings';
import { entries } from './schema';

const MIN_DATE = '0000-01-01';
const MAX_DATE = '9999-12-31';

function selectCarHistory(database: Database, car: Car): StoredCarHistory {
  const { date, type, amountCents, currency, odometer } = entries;
  const scope = { carId: car.id, today: MAX_DATE };
  const initialReading = selectInitialReading(database, car.id);
  const points = selectPointsBetween(database, scope, MIN_DATE, MAX_DATE);
  return {
    car,
    entries: database
      .select({ date, type, amountCents, currency, odometer })
      .from(entries)
      .where(eq(entries.carId, car.id))
      .all(),
    lowerBounds: points,
    upperBounds: points.filter(({ id }) => id !== initialReading?.id),
  };
}

/** Returns what an import is checked against, for every car, archived ones included. */
export function selectStoredCarHistories(database: Database): StoredCarHistory[] {
  return selectCars(database).map((car) => selectCarHistory(database, car));
}
