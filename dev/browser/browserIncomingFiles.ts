import type { FileStore } from '@/services/fileStore';
import type { IncomingFileSource } from '@/services/incomingFiles';
import { createFakeIncomingFileSource } from '../fakes/fakeIncomingFiles';

/** A file that is dropped on the app stands in for one that another app shares. */
export function createBrowserIncomingFileSource(fileStore: FileStore): IncomingFileSource {
  const source = createFakeIncomingFileSource(fileStore);

  async function sendFiles(files: File[]): Promise<void> {
    for (const file of files) {
      source.sendFile({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) });
    }
  }

  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    void sendFiles(Array.from(event.dataTransfer?.files ?? []));
  });
  return source;
}
