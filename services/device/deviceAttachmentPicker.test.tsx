import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { PermissionDeniedError } from '../attachmentPicker';
import { createDeviceAttachmentPicker } from './deviceAttachmentPicker';
import { createDeviceFileStore } from './deviceFileStore';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const CANCELLED_RESULT = { canceled: true, assets: null } as const;

const imagePicker = jest.mocked(ImagePicker);
const fileStore = createDeviceFileStore(new Directory(Paths.document, 'leeway'));
const picker = createDeviceAttachmentPicker(fileStore);

function writeCachedFile(name: string): string {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.of(1, 2, 3));
  return file.uri;
}

function createPhotoResult(fileName: string | null): ImagePicker.ImagePickerResult {
  const uri = writeCachedFile('cached.jpg');
  return { canceled: false, assets: [{ uri, fileName, width: 4, height: 3 }] };
}

function mockCameraPermission(granted: boolean): void {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.PermissionResponse);
}

it('stages a library photo under its original name', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(createPhotoResult('IMG_1.HEIC'));
  const files = await picker.pickPhotos({ allowsMultiple: false });
  expect(files.map(({ name, path }) => [name, fileStore.getSize(path)])).toEqual([
    ['IMG_1.HEIC', 3],
  ]);
});

it("removes the picker's cached copy", async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(createPhotoResult('IMG_1.HEIC'));
  await picker.pickPhotos({ allowsMultiple: false });
  expect(new File(Paths.cache, 'cached.jpg').exists).toBe(false);
});

it('returns no files when the library is cancelled', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
  expect(await picker.pickPhotos({ allowsMultiple: true })).toEqual([]);
});

it('names an unnamed camera photo after its cached file', async () => {
  mockCameraPermission(true);
  imagePicker.launchCameraAsync.mockResolvedValue(createPhotoResult(null));
  expect(await picker.capturePhoto()).toMatchObject([{ name: 'cached.jpg' }]);
});

it('rejects when camera access is denied', async () => {
  mockCameraPermission(false);
  await expect(picker.capturePhoto()).rejects.toThrow(PermissionDeniedError);
});

it('rejects when Android 9 denies the storage access that the camera needs', async () => {
  mockCameraPermission(true);
  imagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await expect(picker.capturePhoto()).rejects.toThrow(PermissionDeniedError);
});

it('stages documents with the same name at different paths', async () => {
  const assets = ['1.pdf', '2.pdf'].map((cachedName) => ({
    uri: writeCachedFile(cachedName),
    name: 'policy.pdf',
    lastModified: 0,
  }));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  const files = await picker.pickDocuments();
  expect(new Set(files.map(({ path }) => path)).size).toBe(2);
});

it('offers files of every type as a data file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED_RESULT);
  await picker.pickDataFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

it('returns no files when the file browser is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED_RESULT);
  expect(await picker.pickDocuments()).toEqual([]);
});

it('recovers a pending photo', async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue(createPhotoResult('pending.jpg'));
  expect(await picker.recoverPendingPhotos()).toMatchObject([{ name: 'pending.jpg' }]);
});

it.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
  'recovers nothing from the pending result %j',
  async (result) => {
    imagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await picker.recoverPendingPhotos()).toEqual([]);
  },
);
