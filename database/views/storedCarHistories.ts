import { eq } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { CarProfile } from '@/domain/cars/car';
import type { StoredCarHistory } from '@/domain/historyImport/importPlan';
import { MIN_DATE } from '@/domain/limits';
import { comparePoints } from '@/domain/odometer/odometer';
import { selectCarProfiles } from '../cars';
import type { Database } from '../connection';
import { selectPointsBetween } from '../odometerPoints';
import { entries, odometerReadings } from '../schema';

function selectCarHistory(
  database: Database,
  { car, term }: CarProfile,
  today: CalendarDate,
): StoredCarHistory {
  const { date, type, amountCents, currency, odometer, seriesId } = entries;
  const readings = database
    .select()
    .from(odometerReadings)
    .where(eq(odometerReadings.carId, car.id))
    .all();
  const initialReadingId = readings.find(({ isInitial }) => isInitial)?.id;
  const points = selectPointsBetween(database, { carId: car.id, today }, MIN_DATE, today).map(
    (point) => ({
      date: point.date,
      odometer: point.odometer,
      isFromSetup: point.id === initialReadingId,
    }),
  );
  if (term) points.push({ date: term.startDate, odometer: term.startOdometer, isFromSetup: true });
  return {
    car,
    entries: database
      .select({ date, type, amountCents, currency, odometer, seriesId })
      .from(entries)
      .where(eq(entries.carId, car.id))
      .all(),
    readings,
    points: points.sort(comparePoints),
  };
}

/** Returns what an import is checked against, for every car, archived ones included. */
export function selectStoredCarHistories(
  database: Database,
  today: CalendarDate,
): StoredCarHistory[] {
  return selectCarProfiles(database).map((profile) => selectCarHistory(database, profile, today));
}
