import { sql } from 'drizzle-orm';
import { createTestCar } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { requireCarProfile, updateCar } from './cars';
import { runTransaction } from './transaction';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context, { name: 'Clio' });
});

function renameCar(name: string): void {
  updateCar(context.database, carId, { name });
}

function renameAndThrow(): void {
  renameCar('Renamed');
  throw new Error('Injected failure');
}

/** Reopening the database discards an uncommitted transaction. */
async function readCommittedName(): Promise<string> {
  const { database } = await createTestContext({ databaseBytes: context.sqlJsDatabase.export() });
  return requireCarProfile(database, carId).car.name;
}

it('rolls back the writes of a callback that throws', () => {
  expect(() => runTransaction(context.database, renameAndThrow)).toThrow('Injected failure');
  expect(requireCarProfile(context.database, carId).car.name).toBe('Clio');
});

it('commits a transaction that follows a failed one', async () => {
  expect(() => runTransaction(context.database, renameAndThrow)).toThrow('Injected failure');

  runTransaction(context.database, () => renameCar('Van'));

  expect(await readCommittedName()).toBe('Van');
});

it('rolls back only the nested transaction that throws', async () => {
  runTransaction(context.database, () => {
    renameCar('Van');
    expect(() => runTransaction(context.database, renameAndThrow)).toThrow('Injected failure');
  });

  expect(await readCommittedName()).toBe('Van');
});

it('rolls back a completed nested transaction when the outer one throws', () => {
  function runNestedAndThrow(): void {
    runTransaction(context.database, () => renameCar('Van'));
    throw new Error('Injected failure');
  }

  expect(() => runTransaction(context.database, runNestedAndThrow)).toThrow('Injected failure');
  expect(requireCarProfile(context.database, carId).car.name).toBe('Clio');
});

describe('on a full disk', () => {
  beforeEach(() => {
    // SQLite raises the limit to the current page count.
    context.database.all(sql`pragma max_page_count = 1`);
  });

  function addOversizedCar(): void {
    createTestCar(context, { name: 'a'.repeat(100_000) });
  }

  function renameAndExceedCapacity(): void {
    runTransaction(context.database, () => {
      renameCar('Van');
      addOversizedCar();
    });
  }

  it('throws SQLITE_FULL', () => {
    expect(addOversizedCar).toThrow('database or disk is full');
  });

  it('throws SQLITE_FULL from a nested transaction', () => {
    expect(renameAndExceedCapacity).toThrow('database or disk is full');
  });

  it('rolls back the earlier writes', () => {
    expect(renameAndExceedCapacity).toThrow();
    expect(requireCarProfile(context.database, carId).car.name).toBe('Clio');
  });
});
