import { sql } from 'drizzle-orm';
import { createSqlJsClient } from '@/dev/fakes/sqlJsClient';
import { createTestCar, createTestEntry, listStoredEntries } from '@/tests/support/records';
import { readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { deleteCarRow } from './cars';
import { initializeDatabase, NewerDatabaseError } from './connection';
import { upsertEntry } from './entries';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context, { name: 'Clio' });
  createTestEntry(context, carId);
});

describe('initializeDatabase', () => {
  function reopenDatabase(): Promise<TestContext> {
    return createTestContext({ databaseBytes: context.sqlJsDatabase.export() });
  }

  it('enforces foreign keys after migrating a new database', () => {
    const entry = { ...createTestEntry(context, carId), carId: 'missing-car' };

    expect(() => upsertEntry(context.database, entry)).toThrow('FOREIGN KEY constraint failed');
  });

  it('cascades deletes in an existing database', async () => {
    const reopenedContext = await reopenDatabase();

    deleteCarRow(reopenedContext.database, carId);

    expect(listStoredEntries(reopenedContext)).toEqual([]);
  });

  it('keeps every row of an existing database', async () => {
    expect(readStoredState(await reopenDatabase())).toEqual(readStoredState(context));
  });

  it('enables secure_delete', () => {
    expect(context.database.all(sql`pragma secure_delete`)).toEqual([{ secure_delete: 1 }]);
  });

  it('rejects a database with a newer schema version without modifying it', async () => {
    const { sqlJsDatabase } = context;
    sqlJsDatabase.run(`insert into __drizzle_migrations (hash) values ('newer')`);
    const originalBytes = Buffer.from(sqlJsDatabase.export());

    await expect(initializeDatabase(createSqlJsClient(sqlJsDatabase))).rejects.toThrow(
      NewerDatabaseError,
    );
    expect(originalBytes.equals(sqlJsDatabase.export())).toBe(true);
  });
});
