import { BYTES_PER_MEGABYTE, type BackupRecords } from '../backup/backup';
import { compareDates, type CalendarDate } from '../calendarDate';
import { isDocumentActive } from '../documents/document';
import type { FileKind } from './backupState';

/** Android stops backing an app up above 25 MiB, which leaves 1.2 MB for its own metadata. */
export const MAX_SNAPSHOT_BYTES = 25 * BYTES_PER_MEGABYTE;

interface SnapshotFile {
  path: string;
  kind: FileKind;
  date: CalendarDate;
  isCurrentDocument: boolean;
}

function listDocumentFiles({ cars, documents, documentFiles }: BackupRecords): SnapshotFile[] {
  const archivedCars = cars.filter(({ archived }) => archived);
  const archivedCarIds = new Set<string | null>(archivedCars.map(({ id }) => id));
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  return documentFiles.flatMap(({ documentId, filePath }) => {
    const document = documentsById.get(documentId);
    if (!document) return [];
    const isCurrentDocument = isDocumentActive(document) && !archivedCarIds.has(document.carId);
    return { path: filePath, kind: 'document', date: document.addedAt, isCurrentDocument };
  });
}

/** Lists current documents and then all other files, each newest first. */
export function listFilesByPriority(records: BackupRecords): SnapshotFile[] {
  const listFile = (path: string | null, kind: FileKind, date: CalendarDate): SnapshotFile[] =>
    path === null ? [] : [{ path, kind, date, isCurrentDocument: false }];
  return [
    ...listDocumentFiles(records),
    ...records.cars.flatMap(({ photoPath, createdAt }) =>
      listFile(photoPath, 'carPhoto', createdAt),
    ),
    ...records.entries.flatMap(({ receiptPath, date }) => listFile(receiptPath, 'receipt', date)),
  ].sort(
    (first, second) =>
      Number(second.isCurrentDocument) - Number(first.isCurrentDocument) ||
      compareDates(second.date, first.date),
  );
}

export function countFilesByKind(
  records: BackupRecords,
  paths: string[],
): Record<FileKind, number> {
  const countedPaths = new Set(paths);
  const counts = { document: 0, receipt: 0, carPhoto: 0 };
  for (const { path, kind } of listFilesByPriority(records)) {
    if (countedPaths.has(path)) counts[kind] += 1;
  }
  return counts;
}
