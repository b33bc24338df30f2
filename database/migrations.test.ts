import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import { createSqlJsClient } from '@/dev/fakes/sqlJsClient';
import { loadHouseholdDatabase } from '@/tests/support/version1Household';
import { initializeDatabase } from './connection';
import migrations from './migrations/migrations';

/** Version 1 columns whose values are converted into other columns. */
const CONVERTED_COLUMNS = `'is_scheduled_service', 'next_occurrence_index', 'is_stopped_by_pay_off'`;

function selectTexts(database: SqlJsDatabase, query: string): string[] {
  return database.exec(query).flatMap(({ values }) => values.flat().map(String));
}

function listTableNames(database: SqlJsDatabase): string[] {
  return selectTexts(database, `select name from sqlite_master where type = 'table'`);
}

/** Returns the schema and every row. */
function dumpDatabase(database: SqlJsDatabase): string {
  const tableNames = ['sqlite_master', ...listTableNames(database)];
  return JSON.stringify(tableNames.map((name) => database.exec(`select * from ${name}`)));
}

/** Lists the statements that opening version 1 runs, up to and including the last commit. */
async function listMigrationStatements(): Promise<string[]> {
  const statements: string[] = [];
  await initializeDatabase(
    createSqlJsClient(await loadHouseholdDatabase(), (source) => statements.push(source)),
  );
  return statements.slice(0, statements.lastIndexOf('COMMIT') + 1);
}

function migrateWithFailure(database: SqlJsDatabase, failureIndex: number): Promise<unknown> {
  let statementCount = 0;
  const client = createSqlJsClient(database, () => {
    statementCount += 1;
    if (statementCount === failureIndex + 1) throw new Error('Injected failure');
  });
  return initializeDatabase(client);
}

it('has one statement per breakpoint, since SQLite prepares only the first', async () => {
  const database = new (await initSqlJs()).Database();
  const sources = Object.values<string>(migrations.migrations).flatMap((source) =>
    source.split('--> statement-breakpoint'),
  );
  for (const source of sources) {
    const statement = database.prepare(source);
    expect(statement.getSQL().trim()).toBe(source.trim());
    statement.run();
    statement.free();
  }
});

it('has ascending timestamps, since Drizzle skips a migration older than an applied one', () => {
  const timestamps = migrations.journal.entries.map(({ when }) => when);

  expect(timestamps).toEqual([...new Set(timestamps)].sort((first, second) => first - second));
});

describe('a version 1 database', () => {
  let database: SqlJsDatabase;
  beforeEach(async () => {
    database = await loadHouseholdDatabase();
  });

  it('keeps the order of its rows and every value that is not converted', async () => {
    const queries = selectTexts(
      database,
      `select 'select ' || group_concat(columns.name) || ' from ' || tables.name || ' order by rowid'
       from sqlite_master as tables, pragma_table_info(tables.name) as columns
       where tables.name not in ('__drizzle_migrations', 'service_intervals')
         and columns.name not in (${CONVERTED_COLUMNS})
       group by tables.name`,
    );
    const expectedResults = database.exec(queries.join(';'));

    await initializeDatabase(createSqlJsClient(database));
    database.run(`delete from milestones where id in (select id from car_outcomes)`);

    expect(database.exec(queries.join(';'))).toEqual(expectedResults);
  });

  it('is unchanged after a failure at any statement', async () => {
    const expectedDump = dumpDatabase(database);
    const statements = await listMigrationStatements();
    const dumps = new Set<string>();

    for (const failureIndex of statements.keys()) {
      await expect(migrateWithFailure(database, failureIndex)).rejects.toThrow();
      dumps.add(dumpDatabase(database));
    }

    expect([...dumps]).toEqual([expectedDump]);
  });

  it('is unchanged when the foreign key check fails', async () => {
    database.run(`update milestones set car_id = 'missing' where rowid = 1`);
    const expectedDump = dumpDatabase(database);

    await expect(initializeDatabase(createSqlJsClient(database))).rejects.toThrow(
      'foreign_key_check',
    );
    expect(dumpDatabase(database)).toBe(expectedDump);
  });

  it('migrates at the launch after a failed commit', async () => {
    const migratedDatabase = await loadHouseholdDatabase();
    await initializeDatabase(createSqlJsClient(migratedDatabase));
    const commitIndex = (await listMigrationStatements()).length - 1;
    await expect(migrateWithFailure(database, commitIndex)).rejects.toThrow();

    await initializeDatabase(createSqlJsClient(database));

    expect(dumpDatabase(database)).toBe(dumpDatabase(migratedDatabase));
  });
});
