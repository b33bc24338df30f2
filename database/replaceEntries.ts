import { sql } from 'drizzle-orm';
import type { Database } from './connection';

interface SchemaObject {
  type: 'index' | 'trigger';
  name: string;
  source: string;
}

/**
 * Deletes every entry and calls `insertRecords`, with the indexes and triggers of `entries` dropped,
 * because building each once is faster than updating it per row. Call it inside a transaction, whose
 * rollback also restores them.
 */
export function replaceEntries(database: Database, insertRecords: () => void): void {
  const objects = database.all<SchemaObject>(sql`
    select type, name, sql as source from sqlite_master
    where tbl_name = 'entries' and type <> 'table' and sql is not null`);
  database.$client.execSync(`
    ${objects.map(({ type, name }) => `drop ${type} "${name}";`).join('')}
    delete from entries`);
  insertRecords();
  // The statements after the definitions do the work of the dropped triggers.
  database.$client.execSync(`
    ${objects.map(({ source }) => `${source};`).join('')}
    delete from entry_totals;
    insert into entry_totals
      select car_id, type, currency, coalesce(series_id, ''), sum(amount_cents), count(*)
      from entries where amount_cents is not null group by car_id, type, currency, series_id;
    update backup_state set revision = revision + 1`);
}
