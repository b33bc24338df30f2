import { ensureString } from 'ensure-string';
import { extractArchivedCsv } from './extractArchivedCsv';
import { HistoryFileError, MAX_HISTORY_FILE_BYTES } from './historyFileError';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** Returns the text of a plain or zipped CSV file, with `\n` line endings. */
export async function extractText(bytes: Uint8Array): Promise<string> {
  if (bytes.length > MAX_HISTORY_FILE_BYTES) throw new HistoryFileError('tooLarge');
  if (hasSignature(bytes, XLS_SIGNATURE)) throw new HistoryFileError('workbook');
  const csvBytes = hasSignature(bytes, ZIP_SIGNATURE) ? await extractArchivedCsv(bytes) : bytes;
  // SQLite would end a text value at a NUL character.
  return ensureString(csvBytes).replace(/\r\n?/g, '\n').replaceAll('\0', '');
}
