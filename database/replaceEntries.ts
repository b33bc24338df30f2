import { sql } from 'drizzle-orm';
import type { Entry } from '@/domain/entries/entry';
import type { Database } from './connection';
import { toEntryRow } from './entries';
import { insertRows } from './insertRows';
import { entries } from './schema';
import { runWithoutSchemaObjects } from './schemaObjects';

const STAGING_BATCH_ROW_COUNT = 1_000;

export function dropStagedEntries(database: Database): void {
  database.$client.execSync(`
    drop table if exists temp.staged_entries;
    drop table if exists temp.staged_entry_totals`);
}

/**
 * Writes `newEntries` and their totals to temporary tables in memory, so that the transaction of
 * `replaceEntries` runs no JavaScript per row. `onBatch` receives the progress, from 0 to 1.
 */
export async function stageEntries(
  database: Database,
  newEntries: Entry[],
  onBatch: (progress: number) => Promise<void>,
): Promise<void> {
  dropStagedEntries(database);
  database.run(sql`create temp table staged_entries as select * from entries where false`);
  for (let index = 0; index < newEntries.length; index += STAGING_BATCH_ROW_COUNT) {
    await onBatch(index / newEntries.length);
    const rows = newEntries.slice(index, index + STAGING_BATCH_ROW_COUNT).map(toEntryRow);
    insertRows(database, entries, rows, 'staged_entries');
  }
  database.run(sql`
    create temp table staged_entry_totals as
    select car_id, type, currency, coalesce(series_id, ''), sum(amount_cents), count(*)
    from staged_entries where amount_cents is not null group by car_id, type, currency, series_id`);
}

/**
 * Replaces every entry with the staged ones, and calls `replaceOtherRecords` in between. The indexes
 * and triggers of `entries` are dropped meanwhile, because building each once is faster than updating
 * it per row. Call it inside a transaction, whose rollback also restores them.
 */
export function replaceEntries(database: Database, replaceOtherRecords: () => void): void {
  runWithoutSchemaObjects(database, sql`tbl_name = 'entries'`, () => {
    database.delete(entries).run();
    replaceOtherRecords();
    database.run(sql`insert into entries select * from staged_entries order by rowid`);
  });
  // These statements do the work of the dropped triggers.
  database.$client.execSync(`
    delete from entry_totals;
    insert into entry_totals select * from staged_entry_totals;
    update backup_state set revision = revision + 1`);
  dropStagedEntries(database);
}
