import { sumBy } from '@/domain/sumBy';

/** Stored document files and receipts. A file here is immutable and has a unique name. */
export const ATTACHMENT_DIRECTORY = 'attachments';
/** Picked files that no row references yet. Emptied at launch. */
export const STAGING_DIRECTORY = 'staging';
/** Files handed to the share sheet. Emptied at launch. */
export const EXPORT_DIRECTORY = 'exports';
/** The only directory that the system backs up. It holds complete archives only. */
export const SNAPSHOT_DIRECTORY = 'snapshot';
/** Unreadable databases and their attachments. Only the driver empties it. */
export const QUARANTINE_DIRECTORY = 'quarantine';

/** The system refuses writes while it still reports some free space. */
export const RESERVED_BYTES = 50_000_000;

export interface FileWriter {
  writeChunk: (chunk: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
}

/**
 * The app's private storage. Every path is relative, in the form `directory/name`. A write
 * creates the directory, rejects when the target exists, and rejects with `StorageFullError`
 * when the disk is full.
 */
export interface FileStore {
  /** Returns a URI that image, PDF and share modules can load. Reads no content. */
  getUri: (path: string) => string;
  /** Returns the size in bytes, or null when the file does not exist. */
  getSize: (path: string) => number | null;
  getAvailableBytes: () => number;
  /** Returns the paths in `directory`; none when it does not exist. */
  listFiles: (directory: string) => string[];
  /** Reads `length` bytes from `offset`, or fewer at the end. By default reads the whole file. */
  readBytes: (path: string, offset?: number, length?: number) => Promise<Uint8Array>;
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  openWriter: (path: string) => Promise<FileWriter>;
  copyFile: (sourcePath: string, targetPath: string) => Promise<void>;
  moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
}

export function sumFileSizes(fileStore: FileStore, paths: string[]): number {
  return sumBy(paths, (path) => fileStore.getSize(path) ?? 0);
}

export class StorageFullError extends Error {
  constructor(path: string, options?: ErrorOptions) {
    super(`Insufficient storage to write path: ${path}`, options);
  }
}
