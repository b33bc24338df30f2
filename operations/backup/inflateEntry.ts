import { crc32 } from '@exodus/bytes/crc.js';
import type { JSZipObject, JSZipStreamHelper } from 'jszip';
import { BackupError } from '@/domain/backup/backupError';
import type { ZipEntryHeader } from '@/domain/backup/zipDirectory';

/** JSZip documents `internalStream`, but its type declarations omit it. */
interface StreamableZipObject extends JSZipObject {
  internalStream: (type: 'uint8array') => JSZipStreamHelper<Uint8Array>;
}

/** Unpacks one entry and verifies its checksum. Stops as soon as it exceeds its declared size. */
export function inflateEntry(entry: JSZipObject, header: ZipEntryHeader): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = (entry as StreamableZipObject).internalStream('uint8array');
    const bytes = new Uint8Array(header.unpackedSize);
    let offset = 0;

    function rejectEntry(cause?: Error): void {
      stream.pause();
      reject(new BackupError('corrupted', header.name, { cause }));
    }

    function appendChunk(chunk: Uint8Array): void {
      if (offset + chunk.length > bytes.length) return rejectEntry();
      bytes.set(chunk, offset);
      offset += chunk.length;
    }

    function verifyChecksum(): void {
      if (crc32(bytes) === header.crc32) resolve(bytes);
      else rejectEntry();
    }

    stream.on('data', appendChunk).on('end', verifyChecksum).on('error', rejectEntry).resume();
  });
}
