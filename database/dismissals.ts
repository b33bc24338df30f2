import type { Dismissal } from '@/domain/home/attentionItem';
import type { Database } from './connection';
import { dismissals } from './schema';

export function selectDismissals(database: Database): Dismissal[] {
  return database.select().from(dismissals).all();
}

export function upsertDismissal(database: Database, dismissal: Dismissal): void {
  database
    .insert(dismissals)
    .values(dismissal)
    .onConflictDoUpdate({ target: dismissals.itemKey, set: dismissal })
    .run();
}
