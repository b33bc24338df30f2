import type { Attachment } from '@/domain/documents/attachment';
import type { Entry } from '@/domain/entries/entry';
import type { OdometerReading } from '@/domain/odometer/odometer';
import type { CarOutcome } from '@/domain/outcomes/outcome';
import type { Database } from '../connection';
import { selectDocument } from '../documents';
import { selectEntry } from '../entries';
import { selectReading } from '../odometerReadings';
import { selectOutcomes } from '../outcomes';

/** An outcome with those of its records that still exist. */
export interface OutcomeDetail extends CarOutcome {
  finalReading: OdometerReading | null;
  settlementEntry: Entry | null;
  photos: Attachment[];
}

/** The latest outcome is last. */
export function selectOutcomeDetails(database: Database, carId: string): OutcomeDetail[] {
  return selectOutcomes(database, carId).map((outcome) => {
    const { finalReadingId, settlementEntryId, photoDocumentId } = outcome;
    const entry = settlementEntryId ? selectEntry(database, settlementEntryId) : null;
    const document = photoDocumentId ? selectDocument(database, photoDocumentId) : null;
    return {
      ...outcome,
      finalReading: finalReadingId ? selectReading(database, finalReadingId) : null,
      settlementEntry: entry?.carId === carId ? entry : null,
      photos: document?.carId === carId ? document.files : [],
    };
  });
}

export function requireLatestOutcome(
  database: Database,
  carId: string,
  outcomeId: string,
): OutcomeDetail {
  const outcome = selectOutcomeDetails(database, carId).at(-1);
  if (outcome?.id !== outcomeId)
    throw new Error(`outcomeId ${outcomeId} is not the latest outcome of carId: ${carId}`);
  return outcome;
}
