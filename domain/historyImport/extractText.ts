// The global TextDecoder of Hermes reads only UTF-8.
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import { analyse } from 'chardet';
import { extractArchivedCsv } from './extractArchivedCsv';
import { HistoryFileError, MAX_HISTORY_FILE_BYTES } from './historyFileError';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const UNICODE_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
const ENCODING_SAMPLE_BYTES = 2_048;

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function decodeText(bytes: Uint8Array): string {
  // chardet makes dozens of passes, so it receives only the first block that is not plain ASCII.
  const firstIndex = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f),
  );
  const sampleStart = firstIndex - (firstIndex % 2);
  const matches = analyse(bytes.subarray(sampleStart, sampleStart + ENCODING_SAMPLE_BYTES));
  const encoding = matches.find(({ name }) => UNICODE_ENCODINGS.includes(name))?.name;
  return new TextDecoder(encoding ?? 'windows-1252').decode(bytes);
}

/** Returns the text of a plain or zipped CSV file, with `\n` line endings. */
export async function extractText(bytes: Uint8Array): Promise<string> {
  if (bytes.length > MAX_HISTORY_FILE_BYTES) throw new HistoryFileError('tooLarge');
  if (hasSignature(bytes, XLS_SIGNATURE)) throw new HistoryFileError('workbook');
  const csvBytes = hasSignature(bytes, ZIP_SIGNATURE) ? await extractArchivedCsv(bytes) : bytes;
  // SQLite would end a text value at a NUL character.
  return decodeText(csvBytes).replace(/\r\n?/g, '\n').replaceAll('\0', '');
}
