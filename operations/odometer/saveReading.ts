import { requireCarProfile } from '@/database/cars';
import type { Database } from '@/database/connection';
import {
  deleteReadingRow,
  isOnlyReading,
  selectReading,
  selectReadingsOnDate,
  upsertReading,
} from '@/database/odometerReadings';
import { runTransaction } from '@/database/transaction';
import type { CarProfile } from '@/domain/cars/car';
import {
  isOdometerJump,
  type OdometerPoint,
  type OdometerReading,
} from '@/domain/odometer/odometer';
import type { OdometerAnswer, ReadingCheck } from '@/domain/odometer/odometerCheck';
import { assertRecordDate } from '@/domain/recordDate';
import { getToday, type AppContext } from '../appContext';
import { checkPoint, resolveAnomaly } from './checkOdometer';
import { refreshOdometerState } from './odometerState';

/** `id` is set when a stored reading is edited. */
export interface ReadingDraft extends OdometerPoint {
  id?: string;
  carId: string;
}

/**
 * Returns the readings of the same day that `draft` replaces: the update, and an initial reading
 * that is not lower, which would otherwise stay the latest. The initial reading replaces none.
 */
function findOverwrittenReadings(database: Database, draft: ReadingDraft): OdometerReading[] {
  if (draft.id && selectReading(database, draft.id)?.isInitial) return [];
  return selectReadingsOnDate(database, draft.carId, draft.date).filter(
    ({ id, isInitial, odometer }) => id !== draft.id && (!isInitial || odometer >= draft.odometer),
  );
}

/** Returns what to ask before saving `draft`. Throws `OdometerConflictError`. */
export function checkReading(
  context: AppContext,
  profile: CarProfile,
  draft: ReadingDraft,
): ReadingCheck {
  const overwrittenReadings = findOverwrittenReadings(context.database, draft);
  const replacedIds = [draft, ...overwrittenReadings].flatMap(({ id }) => id ?? []);
  // A second update after more driving is an ordinary save.
  const isContinuedByDraft = (reading: OdometerReading): boolean =>
    !draft.id && draft.odometer >= reading.odometer && !isOdometerJump(reading, draft);
  return {
    unit: profile.car.unit,
    point: draft,
    anomaly: checkPoint(context, profile, draft, replacedIds),
    replacedPoints: overwrittenReadings.filter((reading) => !isContinuedByDraft(reading)),
  };
}

/**
 * Adds a reading, or edits the one with `draft.id`. `answer` resolves the anomaly that
 * `checkReading` reports; a reading that it declares wrong is replaced. Throws `OdometerConflictError`.
 */
export function saveReading(
  context: AppContext,
  draft: ReadingDraft,
  answer?: OdometerAnswer,
): void {
  const { database } = context;
  const { carId, date, odometer } = draft;
  runTransaction(database, () => {
    const editedReading = draft.id ? selectReading(database, draft.id) : null;
    assertRecordDate(date, getToday(context), editedReading?.date);
    const { anomaly } = checkReading(context, requireCarProfile(database, carId), draft);
    if (anomaly) resolveAnomaly(database, anomaly, answer);

    const otherPoint = anomaly?.otherPoint;
    const isOtherReadingWrong = answer === 'discardOther' && otherPoint?.source === 'reading';
    const replacedReadings = [
      editedReading,
      isOtherReadingWrong ? selectReading(database, otherPoint.id) : null,
      ...findOverwrittenReadings(database, draft),
    ].filter((reading) => reading !== null);
    for (const reading of replacedReadings) deleteReadingRow(database, reading.id);
    upsertReading(database, {
      id: draft.id ?? context.generateId(),
      carId,
      date,
      odometer,
      isInitial: replacedReadings.some((reading) => reading.isInitial),
      isIgnored: false,
    });
    const changedPoints = [draft, otherPoint, ...replacedReadings];
    refreshOdometerState(
      context,
      carId,
      changedPoints.map((point) => point?.odometer),
    );
  });
}

export function deleteReading(context: AppContext, reading: OdometerReading): void {
  const { database } = context;
  runTransaction(database, () => {
    if (isOnlyReading(database, reading)) {
      throw new Error(`Cannot delete the only reading of carId: ${reading.carId}`);
    }
    deleteReadingRow(database, reading.id);
    refreshOdometerState(context, reading.carId, [reading.odometer]);
  });
}
