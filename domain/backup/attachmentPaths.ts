import type { Backup, BackupRecords } from './backup';

/** Returns each referenced document file, car photo and receipt path once. */
export function listAttachmentPaths({ cars, documentFiles, entries }: BackupRecords): string[] {
  const documentPaths = documentFiles.map(({ filePath }) => filePath);
  const photoPaths = cars.flatMap(({ photoPath }) => photoPath ?? []);
  const receiptPaths = entries.flatMap(({ receiptPath }) => receiptPath ?? []);
  return [...new Set([...documentPaths, ...photoPaths, ...receiptPaths])];
}

/** Returns the paths of the files that the backup's archive must contain. */
export function listArchivedPaths({ records, missingPaths }: Backup): string[] {
  const omittedPaths = new Set(missingPaths);
  return listAttachmentPaths(records).filter((path) => !omittedPaths.has(path));
}

export function removeReceiptPaths(records: BackupRecords): BackupRecords {
  return { ...records, entries: records.entries.map((entry) => ({ ...entry, receiptPath: null })) };
}

/** A path that is not a key of `newPaths` is kept. */
export function replaceAttachmentPaths(
  records: BackupRecords,
  newPaths: Map<string, string>,
): BackupRecords {
  const replacePath = (path: string): string => newPaths.get(path) ?? path;
  return {
    ...records,
    cars: records.cars.map((car) => ({
      ...car,
      photoPath: car.photoPath && replacePath(car.photoPath),
    })),
    documentFiles: records.documentFiles.map((file) => ({
      ...file,
      filePath: replacePath(file.filePath),
    })),
    entries: records.entries.map((entry) =>
      entry.receiptPath === null
        ? entry
        : { ...entry, receiptPath: replacePath(entry.receiptPath) },
    ),
  };
}
