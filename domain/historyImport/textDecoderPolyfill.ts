import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder supports only UTF-8, and Node 20's decodes Windows-1252 as ISO 8859-1.
Object.assign(globalThis, { TextDecoder });
