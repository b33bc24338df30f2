import type { FileStore } from '@/services/fileStore';
import type { PdfPrinter } from '@/services/pdfPrinter';

/** Writes the HTML itself, because neither Node nor a web page can print to a file. */
export function createFakePdfPrinter(fileStore: FileStore): PdfPrinter {
  return {
    printToFile: (html, _layout, targetPath) =>
      fileStore.writeBytes(targetPath, new TextEncoder().encode(html)),
  };
}
