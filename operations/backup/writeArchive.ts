import JSZip from 'jszip';
import { sumBy } from '@/domain/sumBy';
import type { FileWriter } from '@/services/fileStore';
import type { ReportProgress } from '../progress';

export interface ArchiveSource {
  /** An ASCII entry name. */
  name: string;
  size: number;
  readBytes: () => Promise<Uint8Array>;
}

interface ZipEncoder {
  /** Supplies the next entry's content. Resolves to the archive's next chunks. */
  encodeEntry: (bytes: Uint8Array) => Promise<Uint8Array[]>;
  /** Resolves to the chunks that remain after the last entry. */
  finishArchive: () => Promise<Uint8Array[]>;
}

/** The local and the central header of an entry, each of which also holds its name. */
const ENTRY_HEADER_BYTES = 30 + 46;
const END_RECORD_BYTES = 22;

export function calculateEntrySize({ name, size }: ArchiveSource): number {
  return ENTRY_HEADER_BYTES + 2 * name.length + size;
}

/** Returns the exact size of the archive that `writeArchive` produces. */
export function calculateArchiveSize(sources: ArchiveSource[]): number {
  return sumBy(sources, calculateEntrySize) + END_RECORD_BYTES;
}

/** Gives JSZip a promise for each entry, so that only one entry is in memory at a time. */
function createZipEncoder(names: string[]): ZipEncoder {
  const zip = new JSZip();
  const contentResolvers: ((bytes: Uint8Array) => void)[] = [];
  for (const name of names) {
    const content = new Promise<Uint8Array>((resolve) => contentResolvers.push(resolve));
    zip.file(name, content, { createFolders: false });
  }
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  // The stream releases an entry's content once it is encoded, whereas `zip` would retain it.
  for (const name of names) zip.remove(name);

  const chunks: Uint8Array[] = [];
  let notifyChunk: (() => void) | undefined;
  const completion = new Promise<void>((resolve, reject) => {
    stream.on('data', (chunk) => {
      chunks.push(chunk);
      notifyChunk?.();
    });
    stream.on('end', resolve).on('error', reject).resume();
  });

  return {
    async encodeEntry(bytes) {
      const nextChunk = new Promise<void>((resolve) => (notifyChunk = resolve));
      contentResolvers.shift()?.(bytes);
      await Promise.race([nextChunk, completion]);
      return chunks.splice(0);
    },
    async finishArchive() {
      await completion;
      return chunks.splice(0);
    },
  };
}

/** Writes an uncompressed ZIP, since JPEG and PDF files do not shrink. Always closes `writer`. */
export async function writeArchive(
  writer: FileWriter,
  sources: ArchiveSource[],
  reportProgress: ReportProgress,
): Promise<void> {
  const archiveSize = calculateArchiveSize(sources);
  let writtenSize = 0;

  async function writeChunks(chunks: Uint8Array[]): Promise<void> {
    for (const chunk of chunks) {
      await writer.writeChunk(chunk);
      writtenSize += chunk.length;
      await reportProgress(writtenSize / archiveSize);
    }
  }

  try {
    const encoder = createZipEncoder(sources.map(({ name }) => name));
    for (const source of sources) {
      const bytes = await source.readBytes();
      if (bytes.length !== source.size)
        throw new Error(`Read ${bytes.length} bytes of ${source.name} (expected ${source.size})`);
      await writeChunks(await encoder.encodeEntry(bytes));
    }
    await writeChunks(await encoder.finishArchive());
  } finally {
    await writer.close();
  }
}
