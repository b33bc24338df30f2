import { sql, type SQL } from 'drizzle-orm';
import type { Database } from './connection';

interface SchemaObject {
  type: 'index' | 'trigger';
  name: string;
  source: string;
}

/**
 * Drops the indexes and triggers in `sqlite_master` that match `condition`, runs `callback` and creates
 * them again. Call it inside a transaction, whose rollback also restores them.
 */
export function runWithoutSchemaObjects(
  database: Database,
  condition: SQL,
  callback: () => void,
): void {
  const objects = database.all<SchemaObject>(sql`
    select type, name, sql as source from sqlite_master
    where type in ('index', 'trigger') and sql is not null and (${condition})`);
  database.$client.execSync(objects.map(({ type, name }) => `drop ${type} "${name}";`).join(''));
  callback();
  database.$client.execSync(objects.map(({ source }) => `${source};`).join(''));
}
