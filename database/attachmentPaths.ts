import { isNotNull, sql } from 'drizzle-orm';
import type { Database } from './connection';
import { cars, documentFiles, entries } from './schema';

const NO_LIMIT = -1;

/** Returns the path of every document file, receipt and car photo that a row references. */
export function selectAttachmentPaths(database: Database, maxCount = NO_LIMIT): string[] {
  const receiptPaths = database
    .select({ path: sql<string>`${entries.receiptPath}` })
    .from(entries)
    .where(isNotNull(entries.receiptPath));
  const photoPaths = database
    .select({ path: sql<string>`${cars.photoPath}` })
    .from(cars)
    .where(isNotNull(cars.photoPath));
  const rows = database
    .select({ path: documentFiles.filePath })
    .from(documentFiles)
    .unionAll(receiptPaths)
    .unionAll(photoPaths)
    .limit(maxCount)
    .all();
  return rows.map(({ path }) => path);
}
