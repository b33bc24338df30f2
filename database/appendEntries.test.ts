import { sql } from 'drizzle-orm';
import { buildTestEntry, createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { appendEntries } from './appendEntries';
import { selectBackupState } from './backupState';
import { runTransaction } from './transaction';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context);
  createTestEntry(context, carId, { type: 'toll', amountCents: 100 });
});

function selectSchemaSources(): unknown[] {
  return context.database.all(sql`select name, sql from sqlite_master order by name`);
}

it('adds the known amounts to the stored totals', () => {
  appendEntries(context.database, [
    buildTestEntry(context, carId, { type: 'toll', amountCents: 20 }),
    buildTestEntry(context, carId, { type: 'toll', amountCents: 3 }),
    buildTestEntry(context, carId, { type: 'toll', amountCents: null }),
    buildTestEntry(context, carId, { type: 'toll', amountCents: 400, currency: 'GBP' }),
  ]);

  expect(
    context.database.values(
      sql`select currency, amount_cents, entry_count from entry_totals order by currency`,
    ),
  ).toEqual([
    ['EUR', 123, 3],
    ['GBP', 400, 1],
  ]);
});

it('increments the snapshot revision', () => {
  const { revision } = selectBackupState(context.database);
  appendEntries(context.database, [buildTestEntry(context, carId, { type: 'toll' })]);
  expect(selectBackupState(context.database).revision).toBe(revision + 1);
});

it('keeps the triggers', () => {
  const expectedSources = selectSchemaSources();
  appendEntries(context.database, [buildTestEntry(context, carId, { type: 'toll' })]);
  expect(selectSchemaSources()).toEqual(expectedSources);
});

it('keeps the triggers when its transaction fails', () => {
  const { database } = context;
  const expectedSources = selectSchemaSources();
  const entry = buildTestEntry(context, carId, { type: 'toll' });
  expect(() => runTransaction(database, () => appendEntries(database, [entry, entry]))).toThrow(
    'UNIQUE',
  );
  expect(selectSchemaSources()).toEqual(expectedSources);
});
