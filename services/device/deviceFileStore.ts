import { Directory, File, FileMode, Paths } from 'expo-file-system';
import {
  SNAPSHOT_DIRECTORY,
  RESERVED_BYTES,
  StorageFullError,
  type FileStore,
  type FileWriter,
} from '../fileStore';

export interface DeviceFileStore extends FileStore {
  /** Moves a file that a native module wrote outside the store to `targetPath`. */
  importFile: (sourceUri: string, targetPath: string) => Promise<void>;
  /** Copies a file or a content URI to `targetPath`, off the main thread. */
  importCopy: (sourceUri: string, targetPath: string) => Promise<void>;
}

/** A full disk has no error code, and iOS localizes its message, so free space is checked too. */
function isStorageFull(error: unknown, requiredBytes: number): boolean {
  return (
    /ENOSPC|No space left/.test(String(error)) ||
    Paths.availableDiskSpace < requiredBytes + RESERVED_BYTES
  );
}

/** Runs `writeFile`, and rejects with `StorageFullError` when it fails on a full disk. */
export async function runWrite<Result>(
  path: string,
  requiredBytes: number,
  writeFile: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await writeFile();
  } catch (error) {
    if (isStorageFull(error, requiredBytes)) throw new StorageFullError(path, { cause: error });
    throw error;
  }
}

function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    const remainingBytes = Math.max(0, file.size - offset);
    return handle.readBytes(Math.min(length, remainingBytes));
  } finally {
    handle.close();
  }
}

export function createDeviceFileStore(rootDirectory: Directory): DeviceFileStore {
  /** Snapshots are outside `rootDirectory`, which is excluded from the system's backup as a whole. */
  function getDirectory(directoryName: string): Directory {
    return directoryName === SNAPSHOT_DIRECTORY
      ? new Directory(Paths.document, SNAPSHOT_DIRECTORY, rootDirectory.name)
      : new Directory(rootDirectory, directoryName);
  }

  function getFile(path: string): File {
    const [directoryName = '', ...nameSegments] = path.split('/');
    return new File(getDirectory(directoryName), ...nameSegments);
  }

  function prepareTarget(path: string): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  async function openWriter(path: string): Promise<FileWriter> {
    const handle = await runWrite(path, 0, () => {
      const file = prepareTarget(path);
      file.create();
      return file.open(FileMode.WriteOnly);
    });

    async function closeHandle(): Promise<void> {
      const isOpen = handle.offset !== null;
      if (isOpen) handle.close();
    }

    return {
      close: closeHandle,
      async writeChunk(chunk) {
        try {
          await runWrite(path, chunk.length, () => handle.writeBytes(chunk));
        } catch (error) {
          // Deleting the incomplete file frees no space while its handle is open.
          await closeHandle();
          throw error;
        }
      },
    };
  }

  function importFile(sourceUri: string, targetPath: string): Promise<void> {
    return runWrite(targetPath, 0, () => new File(sourceUri).move(prepareTarget(targetPath)));
  }

  async function importCopy(sourceUri: string, targetPath: string): Promise<void> {
    const source = new File(sourceUri);
    await runWrite(targetPath, source.size, () => source.copy(prepareTarget(targetPath)));
  }

  return {
    openWriter,
    importFile,
    importCopy,
    getUri: (path) => getFile(path).uri,
    getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    getAvailableBytes: () => Paths.availableDiskSpace,
    listFiles(directoryName) {
      const directory = getDirectory(directoryName);
      if (!directory.exists) return [];
      return directory.list().map(({ name }) => `${directoryName}/${name}`);
    },
    async readBytes(path, offset = 0, length = Infinity) {
      const isWholeFile = offset === 0 && length === Infinity;
      return isWholeFile ? getFile(path).bytes() : readRange(getFile(path), offset, length);
    },
    async writeBytes(path, bytes) {
      const writer = await openWriter(path);
      await writer.writeChunk(bytes);
      await writer.close();
    },
    copyFile: (sourcePath, targetPath) => importCopy(getFile(sourcePath).uri, targetPath),
    moveFile: (sourcePath, targetPath) => importFile(getFile(sourcePath).uri, targetPath),
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
  };
}
