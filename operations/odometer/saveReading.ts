import type { Database } from '@/database/connection';
import {
  deleteReadingRow,
  isOnlyReading,
  selectInitialReading,
  selectReading,
  selectUpdateOnDate,
  upsertReading,
} from '@/database/odometerReadings';
import { runTransaction } from '@/database/transaction';
import type { OdometerReading } from '@/domain/odometer/odometer';
import { getToday, type AppContext } from '../appContext';
import { assertOdometerOrder, type CandidatePoint } from './checkOdometer';
import { refreshOdometerState } from './odometerState';

/**
 * Returns the other readings that saving `point` deletes: that day's update, and an initial reading
 * of that day that is not lower. Rows of one day are ordered by odometer, so a mistyped initial
 * reading would otherwise stay the latest. An edit of the initial reading deletes none.
 */
export function findOverwrittenReadings(
  database: Database,
  point: CandidatePoint,
): OdometerReading[] {
  const initialReading = selectInitialReading(database, point.carId);
  if (initialReading && initialReading.id === point.id) return [];
  const update = selectUpdateOnDate(database, point.carId, point.date);
  const readings = update && update.id !== point.id ? [update] : [];
  const correctsInitialReading =
    initialReading?.date === point.date && initialReading.odometer >= point.odometer;
  return correctsInitialReading ? [initialReading, ...readings] : readings;
}

/** Adds a reading, or edits the one with `point.id`. Throws `OdometerConflictError`. */
export function saveReading(context: AppContext, point: CandidatePoint): void {
  if (point.date > getToday(context)) {
    throw new Error(`Reading date is in the future: ${point.date}`);
  }
  const { database } = context;
  runTransaction(database, () => {
    assertOdometerOrder(database, point);
    const editedReading = point.id ? selectReading(database, point.id) : null;
    const replacedReadings = findOverwrittenReadings(database, point);
    if (editedReading) replacedReadings.push(editedReading);
    for (const reading of replacedReadings) deleteReadingRow(database, reading.id);
    upsertReading(database, {
      ...point,
      id: point.id ?? context.generateId(),
      isInitial: replacedReadings.some((reading) => reading.isInitial),
      isIgnored: false,
    });
    const changedOdometers = [point, ...replacedReadings].map(({ odometer }) => odometer);
    refreshOdometerState(database, point.carId, changedOdometers);
  });
}

export function deleteReading({ database }: AppContext, reading: OdometerReading): void {
  runTransaction(database, () => {
    if (isOnlyReading(database, reading)) {
      throw new Error(`Cannot delete the only reading of carId: ${reading.carId}`);
    }
    deleteReadingRow(database, reading.id);
    refreshOdometerState(database, reading.carId, [reading.odometer]);
  });
}
