import type { JSZipObject, JSZipStreamHelper } from 'jszip';

/** JSZip documents `internalStream`, but its type declarations omit it. */
interface StreamableZipObject extends JSZipObject {
  internalStream: (type: 'uint8array') => JSZipStreamHelper<Uint8Array>;
}

/** Resolves to null once the content exceeds `maxBytes`: a small archive can unpack to gigabytes. */
export function unzipFile(file: JSZipObject, maxBytes: number): Promise<Uint8Array | null> {
  return new Promise((resolve, reject) => {
    const stream = (file as StreamableZipObject).internalStream('uint8array');
    let byteCount = 0;
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxBytes) return;
      stream.pause();
      resolve(null);
    });
    stream.accumulate().then(resolve, reject);
  });
}
