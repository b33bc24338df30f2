import { toBase64 } from '@exodus/bytes/base64.js';
import { selectSettings } from '@/database/settings';
import { selectCarReport } from '@/database/views/carReport';
import type { Attachment } from '@/domain/documents/attachment';
import {
  listPhotoPaths,
  MAX_REPORT_PHOTO_BYTES,
  MAX_REPORT_PHOTO_COUNT,
  type CarReport,
  type ReportOptions,
} from '@/domain/report/carReport';
import { getPageLayout } from '@/domain/report/pageLayout';
import { StorageFullError } from '@/services/fileStore';
import { renderReportHtml } from '@/utils/report/renderReportHtml';
import { getToday, type AppContext } from '../appContext';
import { discardFiles } from '../fileCleanup';
import { generateStagingPath } from '../filePaths';

const APPENDIX_SHORT_SIDE_PX = 900;
const CAR_PHOTO_SHORT_SIDE_PX = 400;

export interface ReportPdf {
  /** Staged. The caller discards it. */
  file: Attachment;
  report: CarReport;
  /** The requested photos that exceed a limit or cannot be read. */
  omittedPhotoCount: number;
}

/** Resolves to a scaled-down JPEG, or to null when the file is missing or cannot be decoded. */
async function readScaledPhoto(
  context: AppContext,
  path: string,
  maxShortSidePx: number,
): Promise<Uint8Array | null> {
  const scaledPath = generateStagingPath(context, '.jpg');
  try {
    await context.imageEncoder.encodeJpeg(path, scaledPath, maxShortSidePx);
    return await context.fileStore.readBytes(scaledPath);
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    return null;
  } finally {
    await discardFiles(context, [scaledPath]);
  }
}

/** Resolves to data URIs by path, within the photo limits. One photo is decoded at a time. */
async function encodePhotos(
  context: AppContext,
  paths: string[],
  maxShortSidePx: number,
  signal: AbortSignal,
): Promise<Map<string, string>> {
  const urisByPath = new Map<string, string>();
  let remainingBytes = MAX_REPORT_PHOTO_BYTES;
  for (const path of paths) {
    if (urisByPath.size === MAX_REPORT_PHOTO_COUNT || signal.aborted) break;
    const bytes = await readScaledPhoto(context, path, maxShortSidePx);
    if (bytes === null) continue;
    if (bytes.length > remainingBytes) break;
    remainingBytes -= bytes.length;
    urisByPath.set(path, `data:image/jpeg;base64,${toBase64(bytes)}`);
  }
  return urisByPath;
}

/** A receipt whose file is lost must not be listed as on file. */
function removeMissingReceipts({ fileStore }: AppContext, report: CarReport): CarReport {
  const services = report.services.map((service) =>
    service.receiptPath && fileStore.getSize(service.receiptPath) === null
      ? { ...service, receiptPath: null }
      : service,
  );
  return { ...report, services };
}

/** Prints the car's history. Rejects, leaving no file, when `signal` aborts. */
export async function createReportPdf(
  context: AppContext,
  carId: string,
  options: ReportOptions,
  signal: AbortSignal,
): Promise<ReportPdf> {
  const { database, locale, pdfPrinter } = context;
  const report = removeMissingReceipts(
    context,
    selectCarReport(database, carId, getToday(context)),
  );
  const { photoPath } = report.profile.car;
  const appendixPaths = listPhotoPaths(report, options);
  const appendixUris = await encodePhotos(context, appendixPaths, APPENDIX_SHORT_SIDE_PX, signal);
  const carPaths = photoPath ? [photoPath] : [];
  const carUris = await encodePhotos(context, carPaths, CAR_PHOTO_SHORT_SIDE_PX, signal);
  const { countryCode } = selectSettings(database);
  const layout = getPageLayout(countryCode);
  const html = renderReportHtml({
    report,
    options,
    layout,
    languageTag: locale.languageTag,
    countryCode,
    photoUris: new Map([...carUris, ...appendixUris]),
  });

  const path = generateStagingPath(context, '.pdf');
  if (!signal.aborted) await pdfPrinter.printToFile(html, layout, path);
  if (signal.aborted) {
    await discardFiles(context, [path]);
    throw new Error(`Report aborted for carId: ${carId}`);
  }
  return {
    file: { path, mime: 'application/pdf' },
    report,
    omittedPhotoCount: appendixPaths.filter((appendixPath) => !appendixUris.has(appendixPath))
      .length,
  };
}
