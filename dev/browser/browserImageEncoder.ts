import type { FileStore } from '@/services/fileStore';
import type { ImageEncoder } from '@/services/imageEncoder';

export function createBrowserImageEncoder(fileStore: FileStore): ImageEncoder {
  return {
    async encodeJpeg(sourcePath, targetPath, maxShortSidePx = Infinity) {
      const sourceBytes = await fileStore.readBytes(sourcePath);
      const bitmap = await createImageBitmap(new Blob([sourceBytes.slice()]));
      const scale = Math.min(1, maxShortSidePx / Math.min(bitmap.width, bitmap.height));
      const width = Math.round(bitmap.width * scale);
      const height = Math.round(bitmap.height * scale);

      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      if (!context) throw new Error(`No 2D context for a ${width}x${height} canvas`);
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.drawImage(bitmap, 0, 0, width, height);

      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
      await fileStore.writeBytes(targetPath, new Uint8Array(await jpeg.arrayBuffer()));
    },
  };
}
