import type { TestContext } from './testContext';

/** Bytes with a JPEG signature. `text` distinguishes one file from another. */
export function createJpegBytes(text = 'photo'): Uint8Array {
  return Uint8Array.from(Buffer.from(`\xFF\xD8\xFF${text}`, 'latin1'));
}

export function createPdfBytes(): Uint8Array {
  return Uint8Array.from(Buffer.from('%PDF-1.7\n'));
}

export function listFilePaths({ fileStore }: TestContext): string[] {
  return [...fileStore.files.keys()];
}
