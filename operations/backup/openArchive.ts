import { MAX_BACKUP_BYTES } from '@/domain/backup/backup';
import { BackupError } from '@/domain/backup/backupError';
import { indexBackupEntries, isUnsafeEntryName } from '@/domain/backup/entryNames';
import {
  findZipDirectory,
  MAX_ZIP_TAIL_LENGTH,
  parseZipDirectory,
  type ZipEntry,
} from '@/domain/backup/zipDirectory';
import type { FileStore } from '@/services/fileStore';
import { unpackEntry } from './unpackEntry';

/** Reads and verifies the entry at `path`, which is relative to the JSON file. */
type ReadEntry = (path: string) => Promise<Uint8Array>;

const ZIP_SIGNATURE = 'PK';

async function listEntries(fileStore: FileStore, archivePath: string): Promise<ZipEntry[]> {
  const signatureBytes = await fileStore.readBytes(archivePath, 0, ZIP_SIGNATURE.length);
  if (String.fromCharCode(...signatureBytes) !== ZIP_SIGNATURE) throw new BackupError('notZip');
  const size = fileStore.getSize(archivePath) ?? 0;
  if (size > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');

  const tailBytes = await fileStore.readBytes(archivePath, Math.max(0, size - MAX_ZIP_TAIL_LENGTH));
  const { offset, length } = findZipDirectory(tailBytes, size);
  return parseZipDirectory(await fileStore.readBytes(archivePath, offset, length), offset);
}

function validateEntries(entries: ZipEntry[]): void {
  const unsafeEntry = entries.find(({ name }) => isUnsafeEntryName(name));
  if (unsafeEntry) throw new BackupError('unsafeName', unsafeEntry.name);
  const totalSize = entries.reduce((total, { unpackedSize }) => total + unpackedSize, 0);
  if (totalSize > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
}

/** Checks the archive's sizes and entry names, reading only its directory. Rejects with `BackupError`. */
export async function openArchive(fileStore: FileStore, archivePath: string): Promise<ReadEntry> {
  const entries = await listEntries(fileStore, archivePath);
  validateEntries(entries);
  const entriesByPath = indexBackupEntries(entries);
  return async (path) => {
    const entry = entriesByPath.get(path);
    if (!entry) throw new BackupError('missingFile', path);
    return unpackEntry(entry, await fileStore.readBytes(archivePath, entry.offset, entry.length));
  };
}
