import type { Attachment } from './attachment';
import { compareDates, type CalendarDate } from '../calendarDate';
import type { Car } from '../cars/car';
import { getDocumentStatus, type CarDocument, type DocumentStatus } from './document';

export interface DocumentWithFiles extends CarDocument {
  files: Attachment[];
}

export interface ListedDocument {
  document: DocumentWithFiles;
  status: DocumentStatus;
}

export type DocumentListItem =
  | { type: 'carHeading' | 'addPrompt'; car: Car }
  | ({ type: 'document'; isFirst: boolean; isLast: boolean } & ListedDocument);

const STATUS_RANKS: Record<DocumentStatus, number> = {
  expired: 1,
  expiring: 2,
  valid: 3,
  noExpiry: 4,
  replaced: 5,
};

/** The most urgent document comes first. Replaced documents come last, newest first. */
function compareDocuments(first: ListedDocument, second: ListedDocument): number {
  if (first.status !== second.status) {
    return STATUS_RANKS[first.status] - STATUS_RANKS[second.status];
  }
  const dateOrder = compareDates(first.document.expiresAt ?? '', second.document.expiresAt ?? '');
  return first.status === 'replaced' ? -dateOrder : dateOrder;
}

function listCarItems(
  car: Car,
  documents: DocumentWithFiles[],
  today: CalendarDate,
): DocumentListItem[] {
  const heading: DocumentListItem = { type: 'carHeading', car };
  const carDocuments = documents.filter(({ carId }) => carId === car.id);
  if (carDocuments.length === 0) return car.archived ? [] : [heading, { type: 'addPrompt', car }];
  const documentItems = carDocuments
    .map((document) => ({ document, status: getDocumentStatus(document, carDocuments, today) }))
    .sort(compareDocuments)
    .map((listedDocument, index): DocumentListItem => ({
      ...listedDocument,
      type: 'document',
      isFirst: index === 0,
      isLast: index === carDocuments.length - 1,
    }));
  return [heading, ...documentItems];
}

/** Groups the documents by car. Archived cars come last, and only when they have documents. */
export function buildDocumentList(
  cars: Car[],
  documents: DocumentWithFiles[],
  today: CalendarDate,
): DocumentListItem[] {
  const activeCars = cars.filter((car) => !car.archived);
  const archivedCars = cars.filter((car) => car.archived);
  return [...activeCars, ...archivedCars].flatMap((car) => listCarItems(car, documents, today));
}
