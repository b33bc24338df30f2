import type { FileStore } from '@/services/fileStore';
import { createMemoryFileStore } from '../fakes/memoryFileStore';
import type { BlobStorage } from './blobStorage';

export function createBrowserFileStore(storage: BlobStorage): FileStore {
  const files = new Map(storage.initialBlobs);
  const urlsByPath = new Map<string, string>();

  function saveFile(path: string): void {
    storage.saveBlob(path, files.get(path));
    const url = urlsByPath.get(path);
    if (url) URL.revokeObjectURL(url);
    urlsByPath.delete(path);
  }

  /** A missing file gives the URL of an empty blob, which fails to decode. */
  function getUri(path: string): string {
    const url =
      urlsByPath.get(path) ?? URL.createObjectURL(new Blob([files.get(path)?.slice() ?? '']));
    urlsByPath.set(path, url);
    return url;
  }

  return { ...createMemoryFileStore(files, saveFile), getUri };
}
