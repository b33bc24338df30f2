import { eq } from 'drizzle-orm';
import type { RememberedAnswers } from '@/domain/historyImport/carImport';
import type { ImportAnswers } from '@/domain/historyImport/questions';
import type { Database } from './connection';
import { importAnswers } from './schema';

export function selectImportAnswers(database: Database, headerKey: string): ImportAnswers {
  const row = database
    .select()
    .from(importAnswers)
    .where(eq(importAnswers.headerKey, headerKey))
    .get();
  return row?.answers ?? {};
}

export function upsertImportAnswers(database: Database, row: RememberedAnswers): void {
  database
    .insert(importAnswers)
    .values(row)
    .onConflictDoUpdate({ target: importAnswers.headerKey, set: row })
    .run();
}
