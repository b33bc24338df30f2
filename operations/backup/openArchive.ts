import JSZip from 'jszip';
import { MAX_BACKUP_BYTES } from '@/domain/backup/backup';
import { BackupError } from '@/domain/backup/backupError';
import { indexBackupEntries, isUnsafeEntryName } from '@/domain/backup/entryNames';
import { readZipDirectory, type ZipEntryHeader } from '@/domain/backup/zipDirectory';
import type { FileStore } from '@/services/fileStore';
import { inflateEntry } from './inflateEntry';
import type { ReportProgress } from '../progress';

/** Reads and verifies the entry at `path`, which is relative to the JSON file. */
type ReadEntry = (path: string) => Promise<Uint8Array>;

const ZIP_SIGNATURE = 'PK';
/** One native read of the whole archive would hold it in memory twice. */
const READ_CHUNK_BYTES = 1024 * 1024;

async function readArchiveBytes(
  fileStore: FileStore,
  path: string,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const signatureBytes = await fileStore.readBytes(path, 0, ZIP_SIGNATURE.length);
  if (String.fromCharCode(...signatureBytes) !== ZIP_SIGNATURE) throw new BackupError('notZip');
  const size = fileStore.getSize(path) ?? 0;
  if (size > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');

  const bytes = new Uint8Array(size);
  for (let offset = 0; offset < size; offset += READ_CHUNK_BYTES) {
    await reportProgress(offset / size);
    bytes.set(await fileStore.readBytes(path, offset, READ_CHUNK_BYTES), offset);
  }
  return bytes;
}

function validateHeaders(headers: ZipEntryHeader[]): void {
  const unsafeHeader = headers.find(({ name }) => isUnsafeEntryName(name));
  if (unsafeHeader) throw new BackupError('unsafeName', unsafeHeader.name);
  const totalSize = headers.reduce((total, { unpackedSize }) => total + unpackedSize, 0);
  if (totalSize > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
}

/** Loads the archive and checks its sizes and entry names, without inflating it. Rejects with `BackupError`. */
export async function openArchive(
  fileStore: FileStore,
  archivePath: string,
  reportProgress: ReportProgress,
): Promise<ReadEntry> {
  const bytes = await readArchiveBytes(fileStore, archivePath, reportProgress);
  const headers = readZipDirectory(bytes);
  validateHeaders(headers);
  const headersByPath = indexBackupEntries(headers);
  const entriesByPath = await JSZip.loadAsync(bytes)
    .then((zip) => indexBackupEntries(Object.values(zip.files)))
    .catch((cause: unknown) => {
      throw new BackupError('corrupted', null, { cause });
    });

  return async (path) => {
    const header = headersByPath.get(path);
    const entry = entriesByPath.get(path);
    if (!header && !entry) throw new BackupError('missingFile', path);
    // JSZip takes names from the local headers, which an intact archive repeats in its directory.
    if (!header || !entry) throw new BackupError('corrupted', path);
    return inflateEntry(entry, header);
  };
}
