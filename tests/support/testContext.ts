import initSqlJs, { type Database as SqlJsDatabase, type SqlJsStatic } from 'sql.js';
import { initializeDatabase } from '@/database/connection';
import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { createSqlJsClient } from '@/dev/fakes/sqlJsClient';
import { seedScenario } from '@/dev/scenarios/seedScenario';
import type { DeviceLocale } from '@/domain/settings/settings';
import { createAppContext, type AppContext } from '@/operations/appContext';

export type TestContext = FakeServices & AppContext & { sqlJsDatabase: SqlJsDatabase };

interface TestContextOptions {
  /** An ISO 8601 instant; local time when it has no offset. */
  now?: string;
  locale?: DeviceLocale;
  scenario?: string;
  /** The content of an existing database file. */
  databaseBytes?: Uint8Array;
}

/** English with kilometres and euros, outside Spain and without regional words. */
const DEFAULT_LOCALE: DeviceLocale = {
  languageTag: 'en-IE',
  regionCode: 'MT',
  currencyCode: 'EUR',
};

let emptyDatabaseBytes: Uint8Array | undefined;

/** Migrates once per test file, because the migrations take longer than most tests. */
async function copyEmptyDatabase(sqlJs: SqlJsStatic): Promise<Uint8Array> {
  if (!emptyDatabaseBytes) {
    const database = new sqlJs.Database();
    await initializeDatabase(createSqlJsClient(database));
    emptyDatabaseBytes = database.export();
    database.close();
  }
  return emptyDatabaseBytes.slice();
}

/** Creates fake services and a migrated in-memory SQLite database. */
export async function createTestContext({
  now = '2027-01-08T09:32:00',
  locale = DEFAULT_LOCALE,
  scenario = 'empty',
  databaseBytes,
}: TestContextOptions = {}): Promise<TestContext> {
  const sqlJs = await initSqlJs();
  const sqlJsDatabase = new sqlJs.Database(databaseBytes ?? (await copyEmptyDatabase(sqlJs)));
  const services = createFakeServices({ sqlJsDatabase, now, locale });
  const context = await createAppContext({ ...services, sqlJsDatabase });
  await seedScenario(context, scenario);
  return context;
}
