import { randomUUID } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { PermissionDeniedError, type AttachmentPicker, type PickedFile } from '../attachmentPicker';
import { STAGING_DIRECTORY } from '../fileStore';
import type { DeviceFileStore } from './deviceFileStore';

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new PermissionDeniedError('camera');
  try {
    return await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
  } catch (error) {
    // Android 7 to 9 also ask for storage access at this point.
    const isDenied = (error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw isDenied ? new PermissionDeniedError('camera') : error;
  }
}

export function createDeviceAttachmentPicker(fileStore: DeviceFileStore): AttachmentPicker {
  /** Moves the picker's cached copy, so that no original with a GPS position stays behind. */
  async function stageFile(uri: string, name: string | null | undefined): Promise<PickedFile> {
    const path = `${STAGING_DIRECTORY}/${randomUUID()}`;
    await fileStore.importFile(uri, path);
    return { name: name ?? Paths.basename(uri), path };
  }

  function stagePhotos({ assets }: ImagePicker.ImagePickerResult): Promise<PickedFile[]> {
    return Promise.all((assets ?? []).map(({ uri, fileName }) => stageFile(uri, fileName)));
  }

  async function pickFiles(options: DocumentPickerOptions): Promise<PickedFile[]> {
    const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: true });
    return Promise.all((assets ?? []).map(({ uri, name }) => stageFile(uri, name)));
  }

  return {
    capturePhoto: async () => stagePhotos(await launchCamera()),
    // The system photo picker needs no permission.
    async pickPhotos({ allowsMultiple }) {
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: allowsMultiple,
        orderedSelection: allowsMultiple,
      });
      return stagePhotos(result);
    },
    pickDocuments: () => pickFiles({ type: ['image/*', 'application/pdf'], multiple: true }),
    // Android's file providers disagree on the MIME types of CSV and ZIP files.
    pickDataFile: () => pickFiles({ type: '*/*', multiple: false }),
    async recoverPendingPhotos() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? stagePhotos(result) : [];
    },
  };
}
