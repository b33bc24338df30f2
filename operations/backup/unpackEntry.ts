import { crc32 } from '@exodus/bytes/crc.js';
import JSZip, { type JSZipObject, type JSZipStreamHelper } from 'jszip';
import { BackupError } from '@/domain/backup/backupError';
import { createSingleEntryZip, type ZipEntry } from '@/domain/backup/zipDirectory';

/** JSZip documents `internalStream`, but its type declarations omit it. */
interface StreamableZipObject extends JSZipObject {
  internalStream: (type: 'uint8array') => JSZipStreamHelper<Uint8Array>;
}

/** Stops as soon as the content exceeds `unpackedSize`. */
async function inflateOnlyEntry(zipBytes: Uint8Array, unpackedSize: number): Promise<Uint8Array> {
  const [file] = Object.values((await JSZip.loadAsync(zipBytes)).files);
  const stream = (file as StreamableZipObject).internalStream('uint8array');
  const bytes = new Uint8Array(unpackedSize);
  let offset = 0;
  return new Promise((resolve, reject) => {
    stream.on('data', (chunk) => {
      if (offset + chunk.length > unpackedSize) {
        stream.pause();
        reject(new Error(`Entry content exceeds unpackedSize: ${unpackedSize}`));
        return;
      }
      bytes.set(chunk, offset);
      offset += chunk.length;
    });
    stream.on('end', () => resolve(bytes));
    stream.on('error', reject);
    stream.resume();
  });
}

/** Unpacks the content of the entry's range and verifies its checksum. Rejects with `BackupError`. */
export async function unpackEntry(entry: ZipEntry, entryBytes: Uint8Array): Promise<Uint8Array> {
  const zipBytes = createSingleEntryZip(entry, entryBytes);
  const bytes = await inflateOnlyEntry(zipBytes, entry.unpackedSize).catch((cause: unknown) => {
    throw new BackupError('corrupted', entry.name, { cause });
  });
  if (crc32(bytes) !== entry.crc32) throw new BackupError('corrupted', entry.name);
  return bytes;
}
