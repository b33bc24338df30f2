import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

// jschardet tries each encoding with the global TextDecoder, and Expo's reads only UTF-8.
Object.assign(globalThis, { TextDecoder });
