import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { SQLiteDatabase, SQLiteRunResult } from 'expo-sqlite';
import migrations from './migrations/migrations';

export type Database = BaseSQLiteDatabase<'sync', SQLiteRunResult> & { $client: SQLiteDatabase };

const STATEMENT_BREAKPOINT = '--> statement-breakpoint';

/** `pragma foreign_key_check` only lists violations. The constraint turns any into an error. */
const FOREIGN_KEY_CHECK = [
  'create temp table violations (row_count integer check (row_count = 0))',
  'insert into violations select count(*) from pragma_foreign_key_check',
  'drop table violations',
];

/** Holds the pages of 20,000 new entries. With the default 2 MB, many are written more than once. */
const MAX_PAGE_CACHE_KIB = 16_384;

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number, maxSchemaVersion: number) {
    super(`Unsupported database schemaVersion: ${schemaVersion} (maximum ${maxSchemaVersion})`);
  }
}

/** The schema version is the number of applied migrations. */
function selectSchemaVersion(database: Database): number {
  const tables = database.all(sql`select 1 from sqlite_master where name = '__drizzle_migrations'`);
  return tables.length === 0 ? 0 : database.all(sql`select 1 from __drizzle_migrations`).length;
}

/** Drizzle commits after the last migration, so only a statement in it can still cause a rollback. */
function appendForeignKeyCheck(sources: Record<string, string>): Record<string, string> {
  const [lastName = '', lastSource] = Object.entries(sources).at(-1) ?? [];
  return { ...sources, [lastName]: [lastSource, ...FOREIGN_KEY_CHECK].join(STATEMENT_BREAKPOINT) };
}

/** Applies every pending migration, or none. */
async function applyMigrations(client: SQLiteDatabase, database: Database): Promise<void> {
  // With foreign keys on, a migration that rebuilds `cars` would cascade-delete its children.
  client.execSync('pragma foreign_keys = off');
  await migrate(database, {
    journal: migrations.journal,
    migrations: appendForeignKeyCheck(migrations.migrations),
  });
}

/** Configures and migrates `client`. A database newer than the app is left unmodified. */
export async function initializeDatabase(client: SQLiteDatabase): Promise<Database> {
  const database = drizzle(client, { casing: 'snake_case' });
  const schemaVersion = selectSchemaVersion(database);
  const maxSchemaVersion = migrations.journal.entries.length;
  if (schemaVersion > maxSchemaVersion) {
    throw new NewerDatabaseError(schemaVersion, maxSchemaVersion);
  }

  client.execSync('pragma journal_mode = wal; pragma secure_delete = on');
  // Each batch of a bulk insert would otherwise write its statement journal to a file.
  client.execSync('pragma temp_store = memory');
  client.execSync(`pragma cache_size = -${MAX_PAGE_CACHE_KIB}`);
  if (schemaVersion < maxSchemaVersion) await applyMigrations(client, database);
  client.execSync('pragma foreign_keys = on');
  return database;
}
