import { getDocument, VerbosityLevel, type PDFPageProxy } from 'pdfjs-dist';
// With its worker module imported, PDF.js parses on the main thread and needs no `workerSrc`.
import 'pdfjs-dist/build/pdf.worker.mjs';

const PAGE_WIDTH_PX = 1000;

async function renderPage(page: PDFPageProxy): Promise<string> {
  const scale = PAGE_WIDTH_PX / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  const canvasContext = canvas.getContext('2d');
  if (!canvasContext) throw new Error(`No 2D context for pageNumber: ${page.pageNumber}`);
  await page.render({ canvasContext, viewport }).promise;
  return canvas.toDataURL();
}

/** Resolves to one image URL per page. Rejects with a `PasswordException` for a locked file. */
export async function renderPdfPages(uri: string): Promise<string[]> {
  const response = await fetch(uri);
  const task = getDocument({
    data: await response.arrayBuffer(),
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await task.promise;
    const pageUrls: string[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      pageUrls.push(await renderPage(await pdf.getPage(pageNumber)));
    }
    return pageUrls;
  } finally {
    await task.destroy();
  }
}
