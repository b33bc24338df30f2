import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import type * as Jschardet from 'jschardet';
import { MAX_HISTORY_FILE_BYTES } from './historyFileError';

const DETECTION_OPTIONS = {
  includeEncodings: ['utf-8', 'utf-16', 'windows-1252'],
  maxBytes: MAX_HISTORY_FILE_BYTES,
};

export function decodeText(bytes: Uint8Array): string {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An inline require keeps this 1 MB module out of start-up.
  const { chardet } = require('jschardet') as typeof Jschardet;
  const { encoding } = chardet.detect(bytes, DETECTION_OPTIONS);
  return new TextDecoder(encoding ?? undefined).decode(bytes);
}
