import { StorageFullError, type FileStore, type FileWriter } from '@/services/fileStore';

export interface MemoryFileStore extends FileStore {
  /** Contents by path. */
  files: Map<string, Uint8Array>;
  /** A write that would take the total above this size rejects with `StorageFullError`. */
  capacityBytes: number;
}

function concatenateChunks(chunks: Uint8Array[], totalLength: number): Uint8Array {
  const bytes = new Uint8Array(totalLength);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** `onChange` is called after the file at `path` is created, completed or removed. */
export function createMemoryFileStore(
  files = new Map<string, Uint8Array>(),
  onChange?: (path: string) => void,
): MemoryFileStore {
  function getContent(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`No file at path: ${path}`);
    return bytes;
  }

  function setContent(path: string, bytes: Uint8Array): void {
    files.set(path, bytes);
    onChange?.(path);
  }

  function createFile(path: string, bytes: Uint8Array): void {
    if (files.has(path)) throw new Error(`A file already exists at path: ${path}`);
    setContent(path, bytes);
  }

  // As on a device, a failed write leaves an incomplete file behind.
  async function openWriter(path: string): Promise<FileWriter> {
    createFile(path, new Uint8Array());
    const chunks: Uint8Array[] = [];
    let totalLength = 0;
    return {
      async writeChunk(chunk) {
        if (totalLength + chunk.length > store.getAvailableBytes())
          throw new StorageFullError(path);
        chunks.push(Uint8Array.from(chunk));
        totalLength += chunk.length;
      },
      async close() {
        if (files.has(path)) setContent(path, concatenateChunks(chunks, totalLength));
      },
    };
  }

  const store: MemoryFileStore = {
    files,
    capacityBytes: Number.MAX_SAFE_INTEGER,
    openWriter,
    getUri: (path) => `file:///memory/${path}`,
    getSize: (path) => files.get(path)?.length ?? null,
    getAvailableBytes: () =>
      [...files.values()].reduce(
        (availableBytes, bytes) => availableBytes - bytes.length,
        store.capacityBytes,
      ),
    listFiles: (directory) => [...files.keys()].filter((path) => path.startsWith(`${directory}/`)),
    readBytes: async (path, offset = 0, length = Infinity) =>
      getContent(path).slice(offset, offset + length),
    async writeBytes(path, bytes) {
      const writer = await openWriter(path);
      await writer.writeChunk(bytes);
      await writer.close();
    },
    copyFile: async (sourcePath, targetPath) =>
      store.writeBytes(targetPath, getContent(sourcePath)),
    async moveFile(sourcePath, targetPath) {
      createFile(targetPath, getContent(sourcePath));
      files.delete(sourcePath);
      onChange?.(sourcePath);
    },
    async deleteFile(path) {
      files.delete(path);
      onChange?.(path);
    },
  };
  return store;
}
