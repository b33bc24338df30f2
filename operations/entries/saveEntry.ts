import { requireCarProfile } from '@/database/cars';
import { detachOtherCarEntries } from '@/database/costSeries';
import { selectEntry, upsertEntry } from '@/database/entries';
import { runTransaction } from '@/database/transaction';
import type { Repetition } from '@/domain/schedules/costSeries';
import type { Entry } from '@/domain/entries/entry';
import { assignFuel } from '@/domain/entries/fillFuel';
import type { OdometerAnswer } from '@/domain/odometer/odometerCheck';
import { assertRecordDate } from '@/domain/recordDate';
import type { OccurrenceScope } from '@/domain/schedules/occurrenceEdit';
import { getToday, type AppContext } from '../appContext';
import { commitAttachments } from '../documents/commitAttachments';
import { checkEntryOdometer, resolveAnomaly } from '../odometer/checkOdometer';
import { refreshOdometerState } from '../odometer/odometerState';
import { planNewSeries, planOccurrenceEdit } from '../schedules/planEntrySeries';
import { applySeriesPlan, copyPriceToContract } from '../schedules/reconcileSeries';

/** Upserts the entry and updates the derived odometer state. Throws `OdometerConflictError`. */
export function writeEntry(
  context: AppContext,
  entry: Entry,
  odometerAnswer?: OdometerAnswer,
): void {
  const { database } = context;
  runTransaction(database, () => {
    const previousEntry = selectEntry(database, entry.id);
    assertRecordDate(entry.date, getToday(context), previousEntry?.date);
    const anomaly = checkEntryOdometer(context, entry);
    if (anomaly) resolveAnomaly(database, anomaly, odometerAnswer);
    upsertEntry(database, assignFuel(entry, requireCarProfile(database, entry.carId).car.fuelType));
    const changedOdometers = [entry, previousEntry, anomaly?.otherPoint].map(
      (row) => row?.odometer,
    );
    refreshOdometerState(context, entry.carId, changedOdometers);
    if (previousEntry && previousEntry.carId !== entry.carId) {
      refreshOdometerState(context, previousEntry.carId, [previousEntry.odometer]);
    }
  });
}

interface EntrySaveOptions {
  /** Resolves the anomaly that `checkEntryOdometer` reports. */
  odometerAnswer?: OdometerAnswer;
  /** For an entry of a series. Defaults to `one`. */
  scope?: OccurrenceScope;
}

/**
 * Adds an entry, or replaces the one with `draft.id`, together with its receipt, which may still
 * be staged. With `repetition`, the entry becomes the first occurrence of a new series.
 */
export function saveEntry(
  context: AppContext,
  draft: Omit<Entry, 'id'> & { id?: string },
  repetition: Repetition | null = null,
  options: EntrySaveOptions = {},
): Promise<void> {
  const entry = { ...draft, id: draft.id ?? context.generateId() };
  const previousEntry = selectEntry(context.database, entry.id);
  const attachmentChange = {
    paths: entry.receiptPath ? [entry.receiptPath] : [],
    previousPaths: previousEntry?.receiptPath ? [previousEntry.receiptPath] : [],
  };
  return commitAttachments(context, attachmentChange, (getStoredPath) =>
    runTransaction(context.database, () => {
      const plan = previousEntry?.seriesId
        ? planOccurrenceEdit(context, previousEntry, entry, options.scope ?? 'one')
        : repetition && planNewSeries(context, entry, repetition);
      if (plan) {
        copyPriceToContract(context.database, plan.series);
        applySeriesPlan(context, plan);
      }
      const seriesId = plan?.series.id ?? null;
      const receiptPath = entry.receiptPath && getStoredPath(entry.receiptPath);
      writeEntry(context, { ...entry, seriesId, receiptPath }, options.odometerAnswer);
      if (plan) detachOtherCarEntries(context.database, plan.series);
    }),
  );
}
