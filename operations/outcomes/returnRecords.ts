import { deleteDocumentRow, selectDocument, upsertDocument } from '@/database/documents';
import { deleteEntryRow, upsertEntry } from '@/database/entries';
import type { OutcomeDetail } from '@/database/views/outcomeDetails';
import { DOCUMENT_DEFAULTS } from '@/domain/documents/document';
import { ENTRY_DEFAULTS, type Entry } from '@/domain/entries/entry';
import type { CarOutcome } from '@/domain/outcomes/outcome';
import type { ReturnDraft } from '@/domain/outcomes/outcomeForm';
import type { AppContext } from '../appContext';
import { refreshOdometerState } from '../odometer/odometerState';

type OutcomeFields = Pick<CarOutcome, 'carId' | 'date' | 'currency'>;

/** Lists the files of the outcome's photos and of its settlement's receipt. */
export function listOutcomePaths({
  photos,
  settlementEntry,
}: Pick<OutcomeDetail, 'photos' | 'settlementEntry'>): string[] {
  const paths = photos.map(({ path }) => path);
  return settlementEntry?.receiptPath ? [...paths, settlementEntry.receiptPath] : paths;
}

/** Adds, updates or deletes the entry so that it matches `settlement`. Returns its ID. */
export function writeSettlement(
  context: AppContext,
  { carId, date, currency }: OutcomeFields,
  settlement: ReturnDraft['settlement'],
  storedOutcome: OutcomeDetail | null,
): string | null {
  const { database } = context;
  const storedEntry = storedOutcome?.settlementEntry;
  if (!settlement) {
    if (storedEntry) deleteEntryRow(database, storedEntry.id);
    refreshOdometerState(context, carId, [storedEntry?.odometer]);
    return null;
  }
  if (storedEntry) {
    const followsOutcome = storedEntry.date === storedOutcome.date && storedEntry.odometer === null;
    const { amountCents } = settlement;
    upsertEntry(database, {
      ...storedEntry,
      amountCents,
      date: followsOutcome ? date : storedEntry.date,
    });
    return storedEntry.id;
  }
  const entry: Entry = {
    ...ENTRY_DEFAULTS,
    ...settlement,
    id: context.generateId(),
    type: 'other',
    carId,
    date,
    currency,
  };
  upsertEntry(database, entry);
  return entry.id;
}

/** Adds, updates or deletes the document so that it matches `photos`. Returns its ID. */
export function writePhotos(
  { database, generateId }: AppContext,
  { carId, date }: OutcomeFields,
  photos: ReturnDraft['photos'],
  storedOutcome: OutcomeDetail | null,
): string | null {
  const storedId = storedOutcome?.photos.length ? storedOutcome.photoDocumentId : null;
  if (!photos?.files.length) {
    if (storedId) deleteDocumentRow(database, storedId);
    return null;
  }
  const id = storedId ?? generateId();
  upsertDocument(database, {
    ...DOCUMENT_DEFAULTS,
    id,
    carId,
    kind: 'other',
    title: photos.title,
    ...selectDocument(database, id),
    addedAt: date,
    files: photos.files,
  });
  return id;
}
