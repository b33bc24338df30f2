import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Imported files can be UTF-16 or Windows-1252, and Expo's TextDecoder reads only UTF-8.
Object.assign(globalThis, { TextDecoder });
