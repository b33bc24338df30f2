import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { createMemoryFileStore } from '@/dev/fakes/memoryFileStore';
import { StorageFullError } from '../fileStore';
import { createDeviceImageEncoder } from './deviceImageEncoder';

jest.mock('expo-file-system', () => ({ Paths: { availableDiskSpace: 1_000_000_000 } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const importFile = jest.fn();
const encoder = createDeviceImageEncoder({
  ...createMemoryFileStore(),
  importCopy: jest.fn(),
  importFile,
});

function mockSourceImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/result.jpg' }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  jest
    .mocked(ImageManipulator)
    .manipulate.mockReturnValue(context as unknown as ImageManipulatorContext);
  return { context, image };
}

function encodeImage(maxShortSidePx?: number): Promise<void> {
  return encoder.encodeJpeg('staging/a', 'staging/b.jpg', maxShortSidePx);
}

it('saves in the JPEG format', async () => {
  const { image } = mockSourceImage(400, 300);
  await encodeImage();
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

it('moves the result from the cache to targetPath', async () => {
  mockSourceImage(400, 300);
  await encodeImage();
  expect(importFile).toHaveBeenLastCalledWith('file:///cache/result.jpg', 'staging/b.jpg');
});

it.each([
  { width: 3000, height: 4000, expectedSize: { width: 2000 } },
  { width: 4000, height: 3000, expectedSize: { height: 2000 } },
])(
  'limits the short side of a $width by $height image',
  async ({ width, height, expectedSize }) => {
    const { context } = mockSourceImage(width, height);
    await encodeImage(2000);
    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  },
);

it('keeps the size of a long receipt whose short side is within the limit', async () => {
  const { context } = mockSourceImage(1200, 6000);
  await encodeImage(2000);
  expect(context.resize).not.toHaveBeenCalled();
});

it('releases the decoded image', async () => {
  const { image } = mockSourceImage(400, 300);
  await encodeImage();
  expect(image.release).toHaveBeenCalledTimes(1);
});

it('rejects with StorageFullError on a full disk', async () => {
  const { image } = mockSourceImage(400, 300);
  image.saveAsync.mockRejectedValue(new Error('open failed: ENOSPC'));
  await expect(encodeImage()).rejects.toThrow(StorageFullError);
});
