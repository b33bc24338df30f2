import { sql } from 'drizzle-orm';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import initSqlJs, { type SqlValue, type Statement } from 'sql.js';
import { initializeDatabase, type Database } from '@/database/connection';
import { prepareSql } from '@/database/preparedQuery';
import { openDeviceDatabase } from './deviceDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const openStatements = new Set<Statement>();
let database: Database;

/** Like expo-sqlite, a statement stays open until `finalizeSync`, and its rows are read lazily. */
async function createMockConnection(): Promise<SQLiteDatabase> {
  const sqlite = new (await initSqlJs()).Database();

  function prepareSync(source: string) {
    const statement = sqlite.prepare(source);
    openStatements.add(statement);

    function executeStatement(parameters: SqlValue[], readRow: () => unknown) {
      statement.bind(parameters);
      let hasRow = statement.step();
      return {
        changes: sqlite.getRowsModified(),
        getAllSync() {
          const rows = [];
          for (; hasRow; hasRow = statement.step()) rows.push(readRow());
          return rows;
        },
      };
    }

    return {
      executeSync: (parameters: SqlValue[]) =>
        executeStatement(parameters, () => statement.getAsObject()),
      executeForRawResultSync: (parameters: SqlValue[]) =>
        executeStatement(parameters, () => statement.get()),
      finalizeSync() {
        openStatements.delete(statement);
        statement.free();
      },
    };
  }

  return {
    prepareSync,
    execSync: (source: string) => sqlite.run(source),
  } as unknown as SQLiteDatabase;
}

beforeEach(async () => {
  openStatements.clear();
  jest.mocked(openDatabaseAsync).mockImplementation(createMockConnection);
  database = await initializeDatabase(await openDeviceDatabase('test.db'));
  database.run(sql`create table numbers (value integer unique)`);
  database.run(sql`insert into numbers values (1), (2)`);
});

it('returns rows as objects', () => {
  expect(database.all(sql`select value from numbers where value > ${1}`)).toEqual([{ value: 2 }]);
});

it('returns rows as arrays', () => {
  expect(database.values(sql`select value from numbers`)).toEqual([[1], [2]]);
});

it('returns the first row', () => {
  expect(database.get(sql`select value from numbers`)).toEqual({ value: 1 });
});

it('returns the number of changed rows', () => {
  expect(database.run(sql`update numbers set value = value + 10`).changes).toBe(2);
});

it('finalizes a statement whose rows were not all requested', () => {
  database.get(sql`select value from numbers`);
  expect(openStatements.size).toBe(0);
});

it('finalizes a statement that throws', () => {
  expect(() => database.run(sql`insert into numbers values (1)`)).toThrow();
  expect(openStatements.size).toBe(0);
});

describe('a statement that runs repeatedly', () => {
  let statement: SQLiteStatement;

  beforeEach(() => {
    statement = database.$client.prepareSync('insert into numbers values (?)');
    for (const value of [3, 4, 5]) statement.executeSync([value]);
  });

  it('binds the parameters of each run', () => {
    expect(database.values(sql`select value from numbers`).flat()).toEqual([1, 2, 3, 4, 5]);
  });

  it('stays prepared until its caller finalizes it', () => {
    expect(openStatements.size).toBe(1);
    statement.finalizeSync();
    expect(openStatements.size).toBe(0);
  });
});

describe('a prepared query that has run repeatedly', () => {
  const queryNumbers = prepareSql(
    sql`select value from numbers where value >= ${sql.placeholder('minValue')}`,
  );

  beforeEach(() => {
    for (const minValue of [0, 1, 1]) queryNumbers(database, { minValue });
  });

  it('keeps one native statement open', () => {
    expect(openStatements.size).toBe(1);
  });

  it('binds new values', () => {
    expect(queryNumbers(database, { minValue: 2 })).toEqual([{ value: 2 }]);
  });

  it('does not block a vacuum', () => {
    expect(() => database.run(sql`vacuum`)).not.toThrow();
  });

  it('reads its table after that was created again', () => {
    database.$client.execSync('drop table numbers; create table numbers as select 7 as value');

    expect(queryNumbers(database, { minValue: 0 })).toEqual([{ value: 7 }]);
  });

  it('reads the database that it is given', async () => {
    const otherDatabase = await initializeDatabase(await openDeviceDatabase('other.db'));
    otherDatabase.run(sql`create table numbers as select 9 as value`);

    expect(queryNumbers(otherDatabase, { minValue: 0 })).toEqual([{ value: 9 }]);
  });
});
