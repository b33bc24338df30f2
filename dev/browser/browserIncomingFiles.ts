import type { FileStore } from '@/services/fileStore';
import type { IncomingFileSource } from '@/services/incomingFiles';
import { createFakeIncomingFileSource } from '../fakes/fakeIncomingFiles';
import { SEND_REPEATED_FILE_EVENT, SEND_STALLED_FILE_EVENT } from '../previewEvents';
import { createFormPdf } from '../scenarios/files/createFormPdf';

const SAMPLE_FILE_NAME = 'Motor policy 2027.pdf';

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
  window.addEventListener(SEND_REPEATED_FILE_EVENT, () => {
    const bytes = createFormPdf({ title: 'Motor policy', fields: {} });
    source.sendFile({ name: SAMPLE_FILE_NAME, bytes, isRepeated: true });
  });
  window.addEventListener(SEND_STALLED_FILE_EVENT, () =>
    source.sendFile({ name: SAMPLE_FILE_NAME, bytes: new Promise(() => {}) }),
  );
  return source;
}
