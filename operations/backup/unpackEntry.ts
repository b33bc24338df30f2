import { crc32 } from '@exodus/bytes/crc.js';
import JSZip from 'jszip';
import { BackupError } from '@/domain/backup/backupError';
import { createSingleEntryZip, type ZipEntry } from '@/domain/backup/zipDirectory';
import { unzipFile } from '@/domain/unzipFile';

async function unzipOnlyFile(zipBytes: Uint8Array, maxBytes: number): Promise<Uint8Array | null> {
  const [file] = Object.values((await JSZip.loadAsync(zipBytes)).files);
  return file ? unzipFile(file, maxBytes) : null;
}

/** Unpacks the content of the entry's range and verifies its checksum. Rejects with `BackupError`. */
export async function unpackEntry(entry: ZipEntry, entryBytes: Uint8Array): Promise<Uint8Array> {
  const zipBytes = createSingleEntryZip(entry, entryBytes);
  const bytes = await unzipOnlyFile(zipBytes, entry.unpackedSize).catch((cause: unknown) => {
    throw new BackupError('corrupted', entry.name, { cause });
  });
  if (!bytes || crc32(bytes) !== entry.crc32) throw new BackupError('corrupted', entry.name);
  return bytes;
}
