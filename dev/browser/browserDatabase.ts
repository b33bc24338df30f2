import type { SQLiteDatabase } from 'expo-sqlite';
import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';
import sqlJsUri from 'sql.js/dist/sql-wasm-browser.wasm';
import { initializeDatabase } from '@/database/connection';
import type { AppServices } from '@/services/appServices';
import type { FileStore } from '@/services/fileStore';
import { createSqlJsClient } from '../fakes/sqlJsClient';
import { FAIL_DATABASE_EVENT } from '../previewEvents';
import type { BlobStorage } from './blobStorage';

const DATABASE_KEY = 'leeway.db';
const SAVE_DELAY_MS = 1_000;
const READ_STATEMENT_PATTERN = /^\s*(select|with|pragma)\b/i;

function createPersistentClient(database: Database, storage: BlobStorage): SQLiteDatabase {
  let hasUnsavedChanges = false;
  let isFailing = false;
  window.addEventListener(FAIL_DATABASE_EVENT, () => {
    isFailing = true;
  });

  function saveChanges(): void {
    if (hasUnsavedChanges) storage.saveBlob(DATABASE_KEY, database.export());
    hasUnsavedChanges = false;
  }

  // A save copies the whole database. Transactions are synchronous, so no timer runs inside one.
  function scheduleSave(): void {
    if (!hasUnsavedChanges) setTimeout(saveChanges, SAVE_DELAY_MS);
    hasUnsavedChanges = true;
  }

  window.addEventListener('beforeunload', saveChanges);
  document.addEventListener('visibilitychange', saveChanges);

  return createSqlJsClient(database, (source) => {
    if (isFailing) throw new Error('disk I/O error');
    if (!READ_STATEMENT_PATTERN.test(source)) scheduleSave();
  });
}

async function createNewerClient(sqlJs: SqlJsStatic): Promise<SQLiteDatabase> {
  const client = createSqlJsClient(new sqlJs.Database());
  await initializeDatabase(client);
  client.execSync(`insert into __drizzle_migrations (hash) values ('newer')`);
  return client;
}

function createFullClient(sqlJs: SqlJsStatic): SQLiteDatabase {
  const database = new sqlJs.Database();
  database.run('pragma max_page_count = 1');
  return createSqlJsClient(database);
}

interface BrowserDatabase extends Pick<AppServices, 'openDatabase' | 'moveDatabase'> {
  /** Substitutes a temporary database for a `faultName` of `unreadable`, `newer` or `full`. */
  injectFault: (faultName: string | null) => Promise<void>;
}

export async function createBrowserDatabase(
  storage: BlobStorage,
  fileStore: FileStore,
): Promise<BrowserDatabase> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlJsUri });
  let database = new sqlJs.Database(storage.initialBlobs.get(DATABASE_KEY));
  let client = createPersistentClient(database, storage);
  return {
    openDatabase: async () => client,
    async moveDatabase(targetPath) {
      await fileStore.writeBytes(targetPath, database.export());
      database = new sqlJs.Database();
      client = createPersistentClient(database, storage);
    },
    async injectFault(faultName) {
      if (faultName === 'newer') client = await createNewerClient(sqlJs);
      if (faultName === 'full') client = createFullClient(sqlJs);
      if (faultName === 'unreadable')
        client = createSqlJsClient(new sqlJs.Database(new Uint8Array(4096).fill(0xff)));
    },
  };
}
