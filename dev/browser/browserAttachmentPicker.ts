import {
  PermissionDeniedError,
  type AttachmentPicker,
  type PickedFile,
} from '@/services/attachmentPicker';
import { STAGING_DIRECTORY, type FileStore } from '@/services/fileStore';
import { createFormPhoto } from '../scenarios/files/createFormPhoto';

interface PickerOptions {
  isPermissionDenied: boolean;
  /** Simulates a photo captured while Android had destroyed the activity. */
  hasPendingPhoto: boolean;
}

function showFileDialog(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  document.body.append(input);
  const selection = new Promise<File[]>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
  });
  input.click();
  return selection.finally(() => input.remove());
}

export function createBrowserAttachmentPicker(
  fileStore: FileStore,
  { isPermissionDenied, hasPendingPhoto }: PickerOptions,
): AttachmentPicker {
  async function stageFile(file: File): Promise<PickedFile> {
    const path = `${STAGING_DIRECTORY}/${crypto.randomUUID()}`;
    await fileStore.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
    return { name: file.name, path };
  }

  async function pickFiles(accept: string, allowsMultiple: boolean): Promise<PickedFile[]> {
    const files = await showFileDialog(accept, allowsMultiple);
    return Promise.all(files.map(stageFile));
  }

  return {
    async capturePhoto() {
      if (isPermissionDenied) throw new PermissionDeniedError('camera');
      return pickFiles('image/*', false);
    },
    async pickPhotos({ allowsMultiple }) {
      if (isPermissionDenied) throw new PermissionDeniedError('photos');
      return pickFiles('image/*', allowsMultiple);
    },
    pickDocuments: (_maxBytes, { allowsMultiple }) =>
      pickFiles('image/*,application/pdf', allowsMultiple),
    pickDataFile: () => pickFiles('', false),
    async recoverPendingPhotos() {
      if (!hasPendingPhoto) return [];
      const bytes = new Uint8Array(createFormPhoto('inspection'));
      return [await stageFile(new File([bytes], 'photo.jpg'))];
    },
    deleteCachedFiles: () => {},
  };
}
