// JSZip exposes neither an entry's size nor its checksum, and loads only a whole archive, in one
// blocking pass. Reading the central directory here lets it check and unpack one entry at a time.
import { BackupError } from './backupError';

interface ByteRange {
  offset: number;
  length: number;
}

/** The range covers the entry's local header and packed content. */
export interface ZipEntry extends ByteRange {
  /** As stored, including any `..` segment. */
  name: string;
  unpackedSize: number;
  crc32: number;
  /** The entry's header in the central directory. */
  headerBytes: Uint8Array;
}

// Signatures, lengths and field offsets of the ZIP format's little-endian records.
const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  diskEntryCount: 8,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
};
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
  localOffset: 42,
};

const MAX_COMMENT_LENGTH = 0xffff;
/** The end record starts within this many bytes of the archive's end. */
export const MAX_ZIP_TAIL_LENGTH = END_RECORD.length + MAX_COMMENT_LENGTH;
const ENCRYPTED_FLAG = 1;
/** A 32-bit field holds this value when the real one is in a ZIP64 record. */
const ZIP64_MARKER = 0xffffffff;
const COMPRESSION_METHODS = { store: 0, deflate: 8 };

function createView(bytes: Uint8Array, offset = 0): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset + offset, bytes.length - offset);
}

/** `tailBytes` are the archive's last bytes. Throws `BackupError`. */
export function findZipDirectory(tailBytes: Uint8Array, archiveSize: number): ByteRange {
  const view = createView(tailBytes);
  for (let start = tailBytes.length - END_RECORD.length; start >= 0; start -= 1) {
    if (view.getUint32(start, true) !== END_RECORD.signature) continue;
    const offset = view.getUint32(start + END_RECORD.directoryOffset, true);
    const length = view.getUint32(start + END_RECORD.directorySize, true);
    if (offset === ZIP64_MARKER) throw new BackupError('unsupportedZip');
    if (offset + length > archiveSize) throw new BackupError('corrupted');
    return { offset, length };
  }
  throw new BackupError('corrupted');
}

function parseEntryHeader(bytes: Uint8Array): Omit<ZipEntry, 'length'> {
  const view = createView(bytes);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  const readUint32 = (offset: number): number => view.getUint32(offset, true);
  if (bytes.length < ENTRY_HEADER.length || readUint32(0) !== ENTRY_HEADER.signature)
    throw new BackupError('corrupted');
  if (readUint16(ENTRY_HEADER.flags) & ENCRYPTED_FLAG) throw new BackupError('encryptedZip');

  const method = readUint16(ENTRY_HEADER.method);
  const unpackedSize = readUint32(ENTRY_HEADER.unpackedSize);
  if (!Object.values(COMPRESSION_METHODS).includes(method) || unpackedSize === ZIP64_MARKER)
    throw new BackupError('unsupportedZip');

  const nameEnd = ENTRY_HEADER.length + readUint16(ENTRY_HEADER.nameLength);
  const headerEnd =
    nameEnd + readUint16(ENTRY_HEADER.extraLength) + readUint16(ENTRY_HEADER.commentLength);
  return {
    name: new TextDecoder().decode(bytes.subarray(ENTRY_HEADER.length, nameEnd)),
    offset: readUint32(ENTRY_HEADER.localOffset),
    unpackedSize,
    crc32: readUint32(ENTRY_HEADER.crc32),
    headerBytes: bytes.subarray(0, headerEnd),
  };
}

/** Returns the entries in archive order. Throws `BackupError`. */
export function parseZipDirectory(directoryBytes: Uint8Array, directoryOffset: number): ZipEntry[] {
  const headers: Omit<ZipEntry, 'length'>[] = [];
  let headerStart = 0;
  while (headerStart < directoryBytes.length) {
    const header = parseEntryHeader(directoryBytes.subarray(headerStart));
    if (header.offset >= directoryOffset) throw new BackupError('corrupted', header.name);
    headers.push(header);
    headerStart += header.headerBytes.length;
  }
  headers.sort((first, second) => first.offset - second.offset);
  return headers.map((header, index) => {
    const nextOffset = headers[index + 1]?.offset ?? directoryOffset;
    return { ...header, length: nextOffset - header.offset };
  });
}

/** Appends a directory and an end record to `entryBytes`, the content of the entry's range. */
export function createSingleEntryZip(
  { headerBytes }: ZipEntry,
  entryBytes: Uint8Array,
): Uint8Array {
  const directoryOffset = entryBytes.length;
  const endRecordOffset = directoryOffset + headerBytes.length;
  const bytes = new Uint8Array(endRecordOffset + END_RECORD.length);
  bytes.set(entryBytes);
  bytes.set(headerBytes, directoryOffset);
  createView(bytes, directoryOffset).setUint32(ENTRY_HEADER.localOffset, 0, true);

  const endRecord = createView(bytes, endRecordOffset);
  endRecord.setUint32(0, END_RECORD.signature, true);
  endRecord.setUint16(END_RECORD.diskEntryCount, 1, true);
  endRecord.setUint16(END_RECORD.entryCount, 1, true);
  endRecord.setUint32(END_RECORD.directorySize, headerBytes.length, true);
  endRecord.setUint32(END_RECORD.directoryOffset, directoryOffset, true);
  return bytes;
}
