// @exodus/bytes takes a global Buffer to mean that TextDecoder is Node's. Hermes has no Buffer.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require('../../polyfills');
globalThis.Buffer = Buffer;
