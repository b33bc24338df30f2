import type { Backup } from '@/domain/backup/backup';
import type { Snapshot } from '@/domain/snapshot/backupState';
import { countFilesByKind, listFilesByPriority } from '@/domain/snapshot/snapshotFiles';
import type { AppContext } from '../appContext';
import { createBackup, listArchiveSources, packArchive } from '../backup/packBackup';
import {
  calculateArchiveSize,
  calculateEntrySize,
  type ArchiveSource,
} from '../backup/writeArchive';
import { createProgressReporter, yieldToUi } from '../progress';

/** A file that does not fit is skipped, so that it does not exclude the smaller ones after it. */
function listOmittedPaths(
  { records }: Backup,
  [jsonSource, ...fileSources]: [ArchiveSource, ...ArchiveSource[]],
  maxBytes: number,
): string[] {
  const omittedSources = new Map(fileSources.map((source) => [source.name, source]));
  // The JSON file grows by the name of each omitted file.
  const reservedBytes = JSON.stringify([...omittedSources.keys()]).length;
  let remainingBytes = maxBytes - calculateArchiveSize([jsonSource]) - reservedBytes;
  for (const { path } of listFilesByPriority(records)) {
    const source = omittedSources.get(path);
    if (!source || calculateEntrySize(source) > remainingBytes) continue;
    remainingBytes -= calculateEntrySize(source);
    omittedSources.delete(path);
  }
  return [...omittedSources.keys()];
}

/** Writes every record, and the files that fit in `maxBytes`, as a backup archive at `path`. */
export async function packSnapshot(
  context: AppContext,
  path: string,
  maxBytes: number,
): Promise<Pick<Snapshot, 'createdAt' | 'omittedCounts'>> {
  const backup = createBackup(context, { includesReceipts: true });
  await yieldToUi();
  const allSources = listArchiveSources(context, backup);
  await yieldToUi();
  const omittedPaths = listOmittedPaths(backup, allSources, maxBytes);
  const missingPaths = [...backup.missingPaths, ...omittedPaths];
  const sources =
    omittedPaths.length === 0
      ? allSources
      : listArchiveSources(context, { ...backup, missingPaths });
  await packArchive(context, sources, path, createProgressReporter({}));
  return {
    createdAt: backup.createdAt,
    omittedCounts: countFilesByKind(backup.records, omittedPaths),
  };
}
