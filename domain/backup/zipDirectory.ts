import { BackupError } from './backupError';

/** What an archive's central directory declares about one entry. */
export interface ZipEntryHeader {
  /** As stored, including any `..` segment. */
  name: string;
  unpackedSize: number;
  crc32: number;
}

// Signatures, lengths and field offsets of the ZIP format's little-endian records.
const END_RECORD = { signature: 0x06054b50, length: 22, directorySize: 12, directoryOffset: 16 };
const ENTRY_HEADER = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  method: 10,
  crc32: 16,
  unpackedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
};

const MAX_COMMENT_LENGTH = 0xffff;
const ENCRYPTED_FLAG = 1;
/** A 32-bit field holds this value when the real one is in a ZIP64 record. */
const ZIP64_MARKER = 0xffffffff;
const COMPRESSION_METHODS = { store: 0, deflate: 8 };

function findEndRecordOffset(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD.length;
  const firstOffset = Math.max(0, lastOffset - MAX_COMMENT_LENGTH);
  for (let offset = lastOffset; offset >= firstOffset; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD.signature) return offset;
  }
  throw new BackupError('corrupted');
}

/**
 * Lists the entries without inflating them. JSZip exposes neither their sizes nor their checksums,
 * and its own CRC check inflates the whole archive without yielding. Throws `BackupError`.
 */
export function readZipDirectory(bytes: Uint8Array): ZipEntryHeader[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  const readUint32 = (offset: number): number => view.getUint32(offset, true);

  const endRecordOffset = findEndRecordOffset(view);
  let offset = readUint32(endRecordOffset + END_RECORD.directoryOffset);
  if (offset === ZIP64_MARKER) throw new BackupError('unsupportedZip');
  const directoryEnd = offset + readUint32(endRecordOffset + END_RECORD.directorySize);
  if (directoryEnd > endRecordOffset) throw new BackupError('corrupted');

  const headers: ZipEntryHeader[] = [];
  while (offset < directoryEnd) {
    const nameStart = offset + ENTRY_HEADER.length;
    if (nameStart > directoryEnd || readUint32(offset) !== ENTRY_HEADER.signature)
      throw new BackupError('corrupted');
    if (readUint16(offset + ENTRY_HEADER.flags) & ENCRYPTED_FLAG)
      throw new BackupError('encryptedZip');

    const method = readUint16(offset + ENTRY_HEADER.method);
    const unpackedSize = readUint32(offset + ENTRY_HEADER.unpackedSize);
    if (!Object.values(COMPRESSION_METHODS).includes(method) || unpackedSize === ZIP64_MARKER)
      throw new BackupError('unsupportedZip');

    const nameEnd = nameStart + readUint16(offset + ENTRY_HEADER.nameLength);
    const name = new TextDecoder().decode(bytes.subarray(nameStart, nameEnd));
    headers.push({ name, unpackedSize, crc32: readUint32(offset + ENTRY_HEADER.crc32) });
    offset =
      nameEnd +
      readUint16(offset + ENTRY_HEADER.extraLength) +
      readUint16(offset + ENTRY_HEADER.commentLength);
  }
  return headers;
}
