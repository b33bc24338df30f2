import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '../pdfPrinter';
import { runWrite, type DeviceFileStore } from './deviceFileStore';

export function createDevicePdfPrinter(fileStore: Pick<DeviceFileStore, 'importFile'>): PdfPrinter {
  return {
    async printToFile(html, { width, height, margin }, targetPath) {
      const { uri } = await runWrite(targetPath, html.length, () =>
        printToFileAsync({
          html,
          width,
          height,
          // Only iOS reads `margins`. Android reads the HTML's `@page` rule.
          margins: { top: margin, right: margin, bottom: margin, left: margin },
          // Android otherwise applies the system's text size.
          textZoom: 100,
        }),
      );
      await fileStore.importFile(uri, targetPath);
    },
  };
}
