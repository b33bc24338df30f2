import { isNotNull, sql } from 'drizzle-orm';
import type { Database } from './connection';
import { documentFiles, entries } from './schema';

/** Returns the path of every document file and receipt that a row references. */
export function selectAttachmentPaths(database: Database): string[] {
  const receiptPaths = database
    .select({ path: sql<string>`${entries.receiptPath}` })
    .from(entries)
    .where(isNotNull(entries.receiptPath));
  const rows = database
    .select({ path: documentFiles.filePath })
    .from(documentFiles)
    .unionAll(receiptPaths)
    .all();
  return rows.map(({ path }) => path);
}
