import type { AttachmentMimeType } from './document';

export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;

export const ATTACHMENT_EXTENSIONS: Record<AttachmentMimeType, string> = {
  'image/jpeg': '.jpg',
  'application/pdf': '.pdf',
};

/** PDF readers accept a header anywhere in the first 1,024 bytes. */
export const FILE_HEADER_BYTES = 1024;

/**
 * A receipt is one scaled-down photo or one PDF. A document takes several full-size
 * photos and PDFs. A car takes one scaled-down photo.
 */
export type AttachmentUsage = 'document' | 'receipt' | 'car';

export interface Attachment {
  /** Relative to the file store. */
  path: string;
  mime: AttachmentMimeType;
  /** The name under which a PDF was picked. */
  name?: string | null;
}

/** A receipt stores only its path, whose extension is set from the file's signature. */
export function toReceiptAttachment(path: string): Attachment {
  const isPdf = path.endsWith(ATTACHMENT_EXTENSIONS['application/pdf']);
  return { path, mime: isPdf ? 'application/pdf' : 'image/jpeg' };
}

export interface RejectedFile {
  name: string;
  reason: 'tooLarge' | 'unsupportedType' | 'notPhoto' | 'unreadable' | 'storageFull';
}

/** JPEG, PNG, GIF, WebP, and the HEIF family (HEIC and AVIF), matched against Latin-1 text. */
const IMAGE_SIGNATURES = [
  /^\xFF\xD8\xFF/,
  /^\x89PNG\r\n/,
  /^GIF8[79]a/,
  /^RIFF.{4}WEBP/s,
  /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1|avif)/s,
];

/** Identifies a file by its signature, because a picker's name and MIME type can be wrong. */
export function detectFileType(header: Uint8Array): 'image' | 'pdf' | null {
  const text = String.fromCharCode(...header.subarray(0, FILE_HEADER_BYTES));
  if (IMAGE_SIGNATURES.some((signature) => signature.test(text))) return 'image';
  return /^(\xEF\xBB\xBF)?\s*%PDF-\d/m.test(text) ? 'pdf' : null;
}
