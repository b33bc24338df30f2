import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import type { ImageEncoder } from '../imageEncoder';
import { runWrite, type DeviceFileStore } from './deviceFileStore';

const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.85 };

async function renderImage(
  context: ImageManipulatorContext,
  maxShortSidePx: number,
): Promise<ImageRef> {
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.min(width, height) <= maxShortSidePx) return original;
  original.release();
  const size = width < height ? { width: maxShortSidePx } : { height: maxShortSidePx };
  return context.resize(size).renderAsync();
}

export function createDeviceImageEncoder(fileStore: DeviceFileStore): ImageEncoder {
  async function saveImage(image: ImageRef, targetPath: string): Promise<void> {
    const { uri } = await runWrite(targetPath, 0, () => image.saveAsync(SAVE_OPTIONS));
    await fileStore.importFile(uri, targetPath);
  }

  return {
    // A decoded photo holds about 50 MB of native memory, so it is released without waiting for GC.
    async encodeJpeg(sourcePath, targetPath, maxShortSidePx = Infinity) {
      const context = ImageManipulator.manipulate(fileStore.getUri(sourcePath));
      const image = await renderImage(context, maxShortSidePx).finally(() => context.release());
      await saveImage(image, targetPath).finally(() => image.release());
    },
  };
}
