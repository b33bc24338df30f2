import { eq } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { CarProfile } from '@/domain/cars/car';
import type { StoredEntry } from '@/domain/historyImport/duplicateEntries';
import type { StoredCarHistory } from '@/domain/historyImport/importPlan';
import { MIN_DATE } from '@/domain/limits';
import { comparePoints } from '@/domain/odometer/odometer';
import { selectOriginalEntries } from '../carImports';
import { selectCarProfiles } from '../cars';
import type { Database } from '../connection';
import { selectPointsBetween } from '../odometerPoints';
import { entries, odometerReadings } from '../schema';

function selectStoredEntries(database: Database, carId: string): StoredEntry[] {
  const originalsById = selectOriginalEntries(database);
  const { id, date, type, amountCents, currency, odometer, seriesId } = entries;
  return database
    .select({ id, date, type, amountCents, currency, odometer, seriesId })
    .from(entries)
    .where(eq(entries.carId, carId))
    .all()
    .map((row) => ({ ...row, original: originalsById.get(row.id) }));
}

function selectCarHistory(
  database: Database,
  { car, term }: CarProfile,
  today: CalendarDate,
): StoredCarHistory {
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
    entries: selectStoredEntries(database, car.id),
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
