import {
  PermissionDeniedError,
  type AttachmentPicker,
  type PickedFile,
} from '@/services/attachmentPicker';
import { STAGING_DIRECTORY, type FileStore } from '@/services/fileStore';

interface QueuedFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakeAttachmentPicker extends AttachmentPicker {
  /** The next pick returns and removes these files. An empty queue is a cancelled pick. */
  queuedFiles: QueuedFile[];
  /** Photos that remain in the cache after process death. */
  cachedPhotos: QueuedFile[];
  isPermissionDenied: boolean;
}

export function createFakeAttachmentPicker(fileStore: FileStore): FakeAttachmentPicker {
  async function stageFile({ name, bytes }: QueuedFile, maxBytes = Infinity): Promise<PickedFile> {
    const path = `${STAGING_DIRECTORY}/${crypto.randomUUID()}`;
    if (bytes.length > maxBytes) return { name, path, isTooLarge: true };
    await fileStore.writeBytes(path, bytes);
    return { name, path };
  }

  function pickFiles(maxBytes?: number): Promise<PickedFile[]> {
    return Promise.all(picker.queuedFiles.splice(0).map((file) => stageFile(file, maxBytes)));
  }

  async function pickImages(permission: 'camera' | 'photos'): Promise<PickedFile[]> {
    if (picker.isPermissionDenied) throw new PermissionDeniedError(permission);
    return pickFiles();
  }

  const picker: FakeAttachmentPicker = {
    queuedFiles: [],
    cachedPhotos: [],
    isPermissionDenied: false,
    capturePhoto: () => pickImages('camera'),
    pickPhotos: () => pickImages('photos'),
    pickDocuments: pickFiles,
    pickDataFile: pickFiles,
    recoverPendingPhotos: () =>
      Promise.all(picker.cachedPhotos.splice(0).map((file) => stageFile(file))),
    deleteCachedFiles() {
      picker.cachedPhotos = [];
    },
  };
  return picker;
}
