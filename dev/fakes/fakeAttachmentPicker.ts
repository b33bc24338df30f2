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
  isPermissionDenied: boolean;
}

export function createFakeAttachmentPicker(fileStore: FileStore): FakeAttachmentPicker {
  async function stageFile({ name, bytes }: QueuedFile): Promise<PickedFile> {
    const path = `${STAGING_DIRECTORY}/${crypto.randomUUID()}`;
    await fileStore.writeBytes(path, bytes);
    return { name, path };
  }

  async function pickFiles(permission?: 'camera' | 'photos'): Promise<PickedFile[]> {
    if (permission && picker.isPermissionDenied) throw new PermissionDeniedError(permission);
    return Promise.all(picker.queuedFiles.splice(0).map(stageFile));
  }

  const picker: FakeAttachmentPicker = {
    queuedFiles: [],
    isPermissionDenied: false,
    capturePhoto: () => pickFiles('camera'),
    pickPhotos: () => pickFiles('photos'),
    pickDocuments: () => pickFiles(),
    pickDataFile: () => pickFiles(),
    recoverPendingPhotos: async () => [],
  };
  return picker;
}
