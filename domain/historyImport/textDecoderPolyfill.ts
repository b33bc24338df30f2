import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

// Expo's TextDecoder supports only UTF-8, and Node 20's decodes Windows-1252 as ISO 8859-1.
Object.assign(globalThis, { TextDecoder });
