import { requireCarProfile } from '@/database/cars';
import type { Database } from '@/database/connection';
import { selectSeriesEntries, selectSeriesList } from '@/database/costSeries';
import { runAndRollBack } from '@/database/transaction';
import type { OutcomeDetail } from '@/database/views/outcomeDetails';
import type { Entry } from '@/domain/entries/entry';
import type { ReadingCheck } from '@/domain/odometer/odometerCheck';
import type { OutcomeDraft } from '@/domain/outcomes/outcomeForm';
import type { EntryChanges } from '@/domain/schedules/seriesPlan';
import type { AppContext } from '../appContext';
import { checkReading } from '../odometer/saveReading';
import { applyOutcome, revertOutcome } from './outcomeEffects';

interface OutcomePreview {
  /** The net changes to the entries of the car's repeating costs. */
  entryChanges: EntryChanges;
  readingCheck: ReadingCheck | null;
}

function selectRepeatedEntries(database: Database, carId: string): Entry[] {
  return selectSeriesList(database, carId).flatMap(({ id }) => selectSeriesEntries(database, id));
}

/** Compares by series and date, because an entry that is logged again has a new ID. */
function subtractEntries(entries: Entry[], otherEntries: Entry[]): Entry[] {
  const getKey = ({ seriesId, date }: Entry): string => `${seriesId}:${date}`;
  const otherKeys = new Set(otherEntries.map(getKey));
  return entries.filter((entry) => !otherKeys.has(getKey(entry)));
}

/**
 * Returns what to ask before `storedOutcome` is replaced with `draft`, from a dry run. A null `draft`
 * previews an undo, and a null `storedOutcome` a new outcome. Throws `OdometerConflictError`.
 */
export function previewOutcome(
  context: AppContext,
  carId: string,
  draft: OutcomeDraft | null,
  storedOutcome: OutcomeDetail | null,
): OutcomePreview {
  const { database } = context;
  return runAndRollBack(database, () => {
    const previousEntries = selectRepeatedEntries(database, carId);
    if (storedOutcome) revertOutcome(context, storedOutcome);
    const readingCheck =
      draft && 'odometer' in draft
        ? checkReading(context, requireCarProfile(database, carId), { ...draft, carId })
        : null;
    if (draft) applyOutcome(context, carId, draft);
    const entries = selectRepeatedEntries(database, carId);
    const additions = subtractEntries(entries, previousEntries).map((entry) => ({
      ...entry,
      amountCents: entry.amountCents ?? 0,
    }));
    const removals = subtractEntries(previousEntries, entries);
    return { readingCheck, entryChanges: { additions, updates: [], removals } };
  });
}
