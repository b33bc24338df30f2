import JSZip from 'jszip';
import { unzipFile } from '../unzipFile';
import { HistoryFileError, MAX_HISTORY_FILE_BYTES } from './historyFileError';

/** Entries of Excel, OpenDocument and Numbers workbooks, which are ZIP archives too. */
const WORKBOOK_ENTRY = /^(xl\/|content\.xml$|Index\/)/;
/** Excludes hidden entries, such as those that macOS adds to an archive. */
const CSV_ENTRY = /(^|\/)[^./][^/]*\.csv$/i;

/** Returns the content of the archive's only CSV file. */
export async function extractArchivedCsv(bytes: Uint8Array): Promise<Uint8Array> {
  try {
    const archive = await JSZip.loadAsync(bytes);
    if (archive.file(WORKBOOK_ENTRY).length > 0) throw new HistoryFileError('workbook');
    const [entry, ...otherEntries] = archive.file(CSV_ENTRY);
    if (!entry || otherEntries.length > 0) throw new HistoryFileError('archiveContent');
    const csvBytes = await unzipFile(entry, MAX_HISTORY_FILE_BYTES);
    if (!csvBytes) throw new HistoryFileError('tooLarge');
    return csvBytes;
  } catch (error) {
    if (error instanceof HistoryFileError) throw error;
    throw new HistoryFileError('damagedArchive', { cause: error });
  }
}
