import type { CalendarDate } from '@/domain/calendarDate';
import type { Car } from '@/domain/cars/car';
import { findDefaultCarProfile } from '@/domain/cars/defaultCar';
import {
  suggestExpiryDate,
  type CarDocument,
  type DocumentKind,
} from '@/domain/documents/document';
import type { DocumentDraft } from '@/domain/documents/documentForm';
import { selectCarProfiles } from '../cars';
import type { Database } from '../connection';
import { selectDocument } from '../documents';
import { selectSettings } from '../settings';

/** A document to edit, a document to replace, or the initial car and kind of a new one. */
export interface DocumentFormTarget {
  documentId?: string;
  predecessorId?: string;
  carId?: string;
  kind?: DocumentKind;
}

export interface DocumentFormSource {
  draft: DocumentDraft;
  storedDocument: CarDocument | null;
  predecessor: CarDocument | null;
  /** The cars that can own the document. */
  cars: Car[];
  /** The owner of a new document other than a licence. Null without an active car. */
  defaultCarId: string | null;
}

export function selectDocumentFormSource(
  database: Database,
  target: DocumentFormTarget,
  today: CalendarDate,
): DocumentFormSource {
  const storedDocument = target.documentId ? selectDocument(database, target.documentId) : null;
  const predecessor = target.predecessorId ? selectDocument(database, target.predecessorId) : null;
  const profiles = selectCarProfiles(database);
  const defaultProfile = findDefaultCarProfile(profiles, selectSettings(database).defaultCarId);
  const defaultCarId = target.carId ?? defaultProfile?.car.id ?? null;

  function createDraft(): DocumentDraft {
    if (storedDocument) return storedDocument;
    if (predecessor) {
      const expiresAt = predecessor.expiresAt && suggestExpiryDate(predecessor.expiresAt, today);
      return { ...predecessor, expiresAt, files: [] };
    }
    const kind = target.kind ?? (defaultCarId ? 'insurance' : 'licence');
    const carId = kind === 'licence' ? null : defaultCarId;
    return { carId, kind, expiresAt: null, note: null, files: [] };
  }

  const draft = createDraft();
  const cars = profiles
    .map(({ car }) => car)
    .filter((car) => !car.archived || car.id === draft.carId);
  return { draft, storedDocument, predecessor, cars, defaultCarId };
}
