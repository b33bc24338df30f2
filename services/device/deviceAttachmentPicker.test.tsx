import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { PermissionDeniedError } from '../attachmentPicker';
import { createDeviceAttachmentPicker } from './deviceAttachmentPicker';
import { createDeviceFileStore } from './deviceFileStore';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const MAX_BYTES = 3;
const CANCELLED_RESULT = { canceled: true, assets: null } as const;

const imagePicker = jest.mocked(ImagePicker);
const fileStore = createDeviceFileStore(new Directory(Paths.document, 'leeway'));
const picker = createDeviceAttachmentPicker(fileStore);

function writeCachedFile(path: string, bytes = Uint8Array.of(1, 2, 3)): string {
  const file = new File(Paths.cache, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(bytes);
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
  const files = await picker.pickDocuments(MAX_BYTES, { allowsMultiple: true });
  expect(new Set(files.map(({ path }) => path)).size).toBe(2);
});

describe('picking a data file', () => {
  function mockPickedFile(size: number | undefined): File {
    const uri = writeCachedFile('picked.csv');
    const assets = [{ uri, size, name: 'history.csv', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    return new File(uri);
  }

  it('lets the picker copy the file on iOS only', async () => {
    mockPickedFile(MAX_BYTES);
    await picker.pickDataFile(MAX_BYTES);
    expect(jest.mocked(getDocumentAsync).mock.lastCall?.[0]?.copyToCacheDirectory).toBe(
      Platform.select({ ios: true, android: false }),
    );
  });

  it.each([MAX_BYTES, undefined])('stages a file whose reported size is %s', async (size) => {
    mockPickedFile(size);
    const files = await picker.pickDataFile(MAX_BYTES);
    expect(files.map(({ path }) => fileStore.getSize(path))).toEqual([3]);
  });

  it('does not copy a file above maxBytes', async () => {
    mockPickedFile(MAX_BYTES + 1);
    const files = await picker.pickDataFile(MAX_BYTES);
    expect(files.map(({ isTooLarge, path }) => [isTooLarge, fileStore.getSize(path)])).toEqual([
      [true, null],
    ]);
  });

  it.each([MAX_BYTES, MAX_BYTES + 1])(
    "keeps Android's original and removes the iOS copy at size %i",
    async (size) => {
      const source = mockPickedFile(size);
      await picker.pickDataFile(MAX_BYTES);
      expect(source.exists).toBe(Platform.select({ ios: false, android: true }));
    },
  );
});

it('offers files of every type as a data file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED_RESULT);
  await picker.pickDataFile(MAX_BYTES);
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

it('returns no files when the file browser is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED_RESULT);
  expect(await picker.pickDocuments(MAX_BYTES, { allowsMultiple: true })).toEqual([]);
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

describe('after the process was killed behind the camera', () => {
  beforeEach(() => imagePicker.getPendingResultAsync.mockResolvedValue(null));

  it('recovers the photo from the cache', async () => {
    writeCachedFile('ImagePicker/capture.jpg');
    const files = await picker.recoverPendingPhotos();
    expect(files.map(({ path }) => fileStore.getSize(path))).toEqual([3]);
  });

  it('recovers the photo only once', async () => {
    writeCachedFile('ImagePicker/capture.jpg');
    await picker.recoverPendingPhotos();
    expect(await picker.recoverPendingPhotos()).toEqual([]);
  });

  it('ignores the empty file of a cancelled capture', async () => {
    writeCachedFile('ImagePicker/capture.jpg', new Uint8Array());
    expect(await picker.recoverPendingPhotos()).toEqual([]);
  });
});

it.each(['ImagePicker/capture.jpg', 'DocumentPicker/policy.pdf'])(
  'deletes the cached file %s',
  (path) => {
    const uri = writeCachedFile(path);
    picker.deleteCachedFiles();
    expect(new File(uri).exists).toBe(false);
  },
);
