import JSZip, { type JSZipObject, type JSZipStreamHelper } from 'jszip';
import { HistoryFileError, MAX_HISTORY_FILE_BYTES } from './historyFileError';

/** Entries of Excel, OpenDocument and Numbers workbooks, which are ZIP archives too. */
const WORKBOOK_ENTRY = /^(xl\/|content\.xml$|Index\/)/;
/** Excludes hidden entries, such as those that macOS adds to an archive. */
const CSV_ENTRY = /(^|\/)[^./][^/]*\.csv$/i;

/** JSZip documents `internalStream`, but its type declarations omit it. */
type StreamableEntry = JSZipObject & {
  internalStream: (type: 'uint8array') => JSZipStreamHelper<Uint8Array>;
};

/** Stops at the size limit, because a small archive can unpack to gigabytes. */
function unpackEntry(entry: JSZipObject): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = (entry as StreamableEntry).internalStream('uint8array');
    let byteCount = 0;
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= MAX_HISTORY_FILE_BYTES) return;
      stream.pause();
      reject(new HistoryFileError('tooLarge'));
    });
    stream.accumulate().then(resolve, reject);
  });
}

/** Returns the content of the archive's only CSV file. */
export async function extractArchivedCsv(bytes: Uint8Array): Promise<Uint8Array> {
  try {
    const archive = await JSZip.loadAsync(bytes);
    if (archive.file(WORKBOOK_ENTRY).length > 0) throw new HistoryFileError('workbook');
    const [entry, ...otherEntries] = archive.file(CSV_ENTRY);
    if (!entry || otherEntries.length > 0) throw new HistoryFileError('archiveContent');
    return await unpackEntry(entry);
  } catch (error) {
    if (error instanceof HistoryFileError) throw error;
    throw new HistoryFileError('damagedArchive', { cause: error });
  }
}
