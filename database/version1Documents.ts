import { eq, inArray, sql } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { deriveDocumentFields } from '@/domain/backup/version1/upgradeDocuments';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Database } from './connection';
import { documents } from './schema';
import { runTransaction } from './transaction';

/**
 * The migration that adds `replacedById` queues every existing document here, because SQL cannot
 * read the app's clock. The table is outside schema/, since it is empty once the app has launched.
 */
const unconvertedDocuments = sqliteTable('unconverted_documents', { id: text().primaryKey() });

/** Converts the queued documents and empties the queue in one transaction, so exactly once. */
export function convertVersion1Documents(database: Database, today: CalendarDate): void {
  const queuedDocuments = database
    .select()
    .from(documents)
    .where(inArray(documents.id, database.select().from(unconvertedDocuments)))
    .orderBy(sql`rowid`)
    .all();
  if (queuedDocuments.length === 0) return;
  runTransaction(database, () => {
    for (const document of queuedDocuments) {
      const fields = deriveDocumentFields(document, queuedDocuments, today);
      database.update(documents).set(fields).where(eq(documents.id, document.id)).run();
    }
    database.delete(unconvertedDocuments).run();
  });
}
