import {
  getDocumentAsync,
  type DocumentPickerAsset,
  type DocumentPickerOptions,
} from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { PermissionDeniedError, type AttachmentPicker, type PickedFile } from '../attachmentPicker';
import type { DeviceFileStore } from './deviceFileStore';
import { createStagingPath, stageExternalFile } from './stageExternalFile';

/** The native modules' directories in the cache. */
const IMAGE_PICKER_DIRECTORY = 'ImagePicker';
const DOCUMENT_PICKER_DIRECTORY = 'DocumentPicker';

/**
 * A pending result does not survive the process, but the file that the camera wrote does. An empty
 * file is a cancelled capture.
 */
function listOrphanedPhotoUris(): string[] {
  const directory = new Directory(Paths.cache, IMAGE_PICKER_DIRECTORY);
  if (!directory.exists) return [];
  return directory
    .list()
    .filter(({ size }) => size !== null && size > 0)
    .map(({ uri }) => uri);
}

function deleteCachedFiles(): void {
  for (const name of [IMAGE_PICKER_DIRECTORY, DOCUMENT_PICKER_DIRECTORY]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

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
  // Android's picker would copy, and download, on the main thread.
  const copyToCacheDirectory = Platform.OS === 'ios';

  /** Moves the picker's cached copy, so that no original with a GPS position stays behind. */
  async function stageFile(uri: string, name?: string | null): Promise<PickedFile> {
    const path = createStagingPath();
    await fileStore.importFile(uri, path);
    return { name: name ?? Paths.basename(uri), path };
  }

  function stagePhotos({ assets }: ImagePicker.ImagePickerResult): Promise<PickedFile[]> {
    return Promise.all((assets ?? []).map(({ uri, fileName }) => stageFile(uri, fileName)));
  }

  async function stageDocument(
    { uri, name, size }: DocumentPickerAsset,
    maxBytes: number,
  ): Promise<PickedFile> {
    const file = { uri, size, isOwnCopy: copyToCacheDirectory };
    return { name, ...(await stageExternalFile(fileStore, file, maxBytes)) };
  }

  async function pickFiles(
    options: DocumentPickerOptions,
    maxBytes: number,
  ): Promise<PickedFile[]> {
    const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory });
    return Promise.all((assets ?? []).map((asset) => stageDocument(asset, maxBytes)));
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
    pickDocuments: (maxBytes, { allowsMultiple }) =>
      pickFiles({ type: ['image/*', 'application/pdf'], multiple: allowsMultiple }, maxBytes),
    // Android's file providers disagree on the MIME types of CSV and ZIP files.
    pickDataFile: (maxBytes) => pickFiles({ type: '*/*', multiple: false }, maxBytes),
    async recoverPendingPhotos() {
      const result = await ImagePicker.getPendingResultAsync();
      const photos =
        result && 'assets' in result
          ? await stagePhotos(result)
          : await Promise.all(listOrphanedPhotoUris().map((uri) => stageFile(uri)));
      // A pending result is a copy, whose original would be offered again at the next launch.
      deleteCachedFiles();
      return photos;
    },
    deleteCachedFiles,
  };
}
