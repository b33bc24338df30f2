import type { PageLayout } from '@/domain/report/pageLayout';

export interface PdfPrinter {
  /** Writes `html` to `targetPath` as a PDF. Images must be data URIs, as iOS loads no local file. */
  printToFile: (html: string, layout: PageLayout, targetPath: string) => Promise<void>;
}
