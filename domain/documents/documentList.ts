import type { CalendarDate } from '../calendarDate';
import type { Car } from '../cars/car';
import type { Attachment } from './attachment';
import {
  compareExpiries,
  getDocumentStatus,
  isDocumentActive,
  type CarDocument,
  type DocumentStatus,
} from './document';

export interface DocumentWithFiles extends CarDocument {
  files: Attachment[];
}

/** A null `car` stands for the driver. */
export type DocumentListItem =
  | { type: 'heading'; car: Car | null; isInArchive: boolean }
  | { type: 'addPrompt'; car: Car }
  | { type: 'archiveToggle'; documentCount: number }
  | {
      type: 'document';
      document: DocumentWithFiles;
      status: DocumentStatus;
      isInArchive: boolean;
      isFirst: boolean;
      isLast: boolean;
    };

/**
 * Groups the documents by owner, the driver first, each group by earliest expiry. The archive at
 * the end holds inactive documents and those of archived cars, each group by latest expiry.
 */
export function buildDocumentList(
  cars: Car[],
  documents: DocumentWithFiles[],
  today: CalendarDate,
  isArchiveExpanded = false,
): DocumentListItem[] {
  function listOwnerItems(car: Car | null, isInArchive: boolean): DocumentListItem[] {
    const heading: DocumentListItem = { type: 'heading', car, isInArchive };
    const belongsInArchive = (document: CarDocument): boolean =>
      car?.archived === true || !isDocumentActive(document);
    const group = documents
      .filter(({ carId }) => carId === (car?.id ?? null))
      .filter((document) => belongsInArchive(document) === isInArchive)
      .sort(compareExpiries);
    if (group.length === 0)
      return car && !car.archived && !isInArchive ? [heading, { type: 'addPrompt', car }] : [];
    if (isInArchive) group.reverse();
    const documentItems = group.map((document, index): DocumentListItem => ({
      type: 'document',
      document,
      status: getDocumentStatus(document, today),
      isInArchive,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    }));
    return [heading, ...documentItems];
  }

  const owners = [
    null,
    ...cars.filter((car) => !car.archived),
    ...cars.filter((car) => car.archived),
  ];
  const activeItems = owners.flatMap((car) => listOwnerItems(car, false));
  const archiveItems = owners.flatMap((car) => listOwnerItems(car, true));
  const documentCount = archiveItems.filter(({ type }) => type === 'document').length;
  if (documentCount === 0) return activeItems;
  return [
    ...activeItems,
    { type: 'archiveToggle', documentCount },
    ...(isArchiveExpanded ? archiveItems : []),
  ];
}
