import { compareDates, type CalendarDate } from '../../calendarDate';
import {
  DOCUMENT_KINDS,
  MAX_DOCUMENT_TEXT_LENGTH,
  type CarDocument,
} from '../../documents/document';
import { truncateText } from '../../truncateText';
import {
  allowNull,
  allowValues,
  isDate,
  isId,
  isText,
  type FieldValidators,
} from '../fieldValidators';
import { validateFields } from '../validateRecords';
import type { Version1Backup } from './version1Backup';

type Version1Document = Pick<CarDocument, 'id' | 'carId' | 'kind' | 'expiresAt' | 'note'>;

const VERSION_1_FIELDS: FieldValidators<Version1Document> = {
  id: isId,
  carId: isId,
  kind: allowValues(DOCUMENT_KINDS),
  expiresAt: allowNull(isDate),
  note: allowNull(isText),
};

/** Returns the first line of the note, for the kind `other`. */
function deriveTitle({ kind, note }: Version1Document): string | null {
  if (kind !== 'other' || note === null) return null;
  const [firstLine = ''] = note.trim().split('\n');
  return truncateText(firstLine, MAX_DOCUMENT_TEXT_LENGTH) || null;
}

/**
 * Version 1 treated a document as replaced by any of the same car and kind with a later expiry.
 * That is kept only for an expired document, whose successor is the one that expires next.
 */
function findSuccessorId(
  { carId, kind, expiresAt }: Version1Document,
  documents: Version1Document[],
  today: CalendarDate,
): string | null {
  if (kind === 'other' || expiresAt === null || expiresAt >= today) return null;
  const [successor] = documents
    .filter((other) => other.carId === carId && other.kind === kind)
    .filter((other) => other.expiresAt !== null && other.expiresAt > expiresAt)
    .sort((first, second) => compareDates(first.expiresAt ?? '', second.expiresAt ?? ''));
  return successor?.id ?? null;
}

/** Converts both a version 1 backup and a version 1 database. `documents` is in insertion order. */
export function deriveDocumentFields(
  document: Version1Document,
  documents: Version1Document[],
  today: CalendarDate,
): Pick<CarDocument, 'title' | 'replacedById'> {
  return {
    title: deriveTitle(document),
    replacedById: findSuccessorId(document, documents, today),
  };
}

export function upgradeDocuments({ records }: Version1Backup, today: CalendarDate): void {
  const documents = records.documents.map((row, index) =>
    validateFields(row, VERSION_1_FIELDS, `documents[${index}]`),
  );
  records.documents = documents.map((document) => ({
    ...document,
    ...deriveDocumentFields(document, documents, today),
    provider: null,
    policyNumber: null,
    assistancePhone: null,
    isRetired: false,
  }));
  for (const file of records.documentFiles) file.name = null;
  for (const car of records.cars) car.plate = null;
}
