import { sql } from 'drizzle-orm';
import { toCamelCase } from 'drizzle-orm/casing';
import fc from 'fast-check';
import { selectAttachmentPaths } from '@/database/attachmentPaths';
import { insertBackupRecords } from '@/database/backup';
import { upsertEntry, insertEntries } from '@/database/entries';
import { scaleDistances } from '@/database/scaleDistances';
import { settings } from '@/database/schema';
import { updateSettings } from '@/database/settings';
import { runTransaction } from '@/database/transaction';
import { SCENARIO_NAMES, seedScenario } from '@/dev/scenarios/seedScenario';
import { TERM_MILESTONE_KINDS, type Milestone } from '@/domain/story/milestone';
import { carRecordsArbitrary, createRowArbitrary } from '@/tests/support/backupArbitraries';
import { exportArchive, importArchive, readArchiveJson } from '@/tests/support/backupArchives';
import { createBackupSourceContext } from '@/tests/support/backupData';
import { buildTestEntry, createTestCar } from '@/tests/support/records';
import { readStoredState, type StoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { writeEntry } from '../entries/saveEntry';

async function readStateAfterTransfer(source: TestContext): Promise<StoredState> {
  const target = await createTestContext({ scenario: 'all-fine' });
  await importArchive(target, await exportArchive(source));
  return readStoredState(target);
}

/** Generated rows hold arbitrary values where a restore derives the right ones. */
function omitDerivedValues({ tables, files }: StoredState): StoredState {
  const overwriteColumns = (tableName: string, columns: object): object[] =>
    (tables[tableName] as object[]).map((row) => ({ ...row, ...columns }));
  return {
    files,
    tables: {
      ...tables,
      cars: overwriteColumns('cars', { odometer: null, odometer_updated_at: null }),
      odometer_readings: overwriteColumns('odometer_readings', { is_ignored: null }),
      milestones: (tables.milestones as Milestone[]).filter(
        ({ kind, distance }) => distance === null && !TERM_MILESTONE_KINDS.includes(kind),
      ),
    },
  };
}

describe('export, then import', () => {
  it('gives identical rows, row order and file bytes for generated data', async () => {
    const property = fc.asyncProperty(
      fc.array(carRecordsArbitrary, { maxLength: 4 }),
      createRowArbitrary(settings),
      fc.func(fc.uint8Array({ maxLength: 200, size: 'max' })),
      async (carRecords, { id: _id, ...settingsRow }, createContent) => {
        const source = await createTestContext();
        runTransaction(source.database, () => {
          for (const records of carRecords) {
            insertBackupRecords(source.database, records);
            insertEntries(source.database, records.entries);
          }
        });
        const defaultCarId = carRecords[1]?.cars[0]?.id ?? null;
        updateSettings(source.database, { ...settingsRow, defaultCarId });
        for (const path of selectAttachmentPaths(source.database))
          source.fileStore.files.set(path, createContent(path));

        expect(omitDerivedValues(await readStateAfterTransfer(source))).toEqual(
          omitDerivedValues(readStoredState(source)),
        );
      },
    );
    await fc.assert(property, { seed: 20_270_108, numRuns: 40 });
  });

  it.each(SCENARIO_NAMES)('gives identical data for the %s scenario', async (scenarioName) => {
    const source = await createTestContext();
    await seedScenario(source, scenarioName, 500);
    expect(await readStateAfterTransfer(source)).toEqual(readStoredState(source));
  });

  it('gives identical data when every table has rows', async () => {
    const source = await createBackupSourceContext();
    expect(await readStateAfterTransfer(source)).toEqual(readStoredState(source));
  });

  it('keeps a reading that was declared wrong ignored', async () => {
    const source = await createTestContext();
    const carId = createTestCar(source, { odometer: 4_500 });
    writeEntry(source, buildTestEntry(source, carId, { odometer: 45_000 }), 'discardOther');
    const { tables } = await readStateAfterTransfer(source);
    expect(tables.odometer_readings).toMatchObject([{ odometer: 4_500, is_ignored: 1 }]);
  });

  it('accepts an entry that version 1 stored in the year 26', async () => {
    const source = await createTestContext();
    upsertEntry(
      source.database,
      buildTestEntry(source, createTestCar(source), { type: 'toll', date: '0026-01-08' }),
    );
    expect(await readStateAfterTransfer(source)).toEqual(readStoredState(source));
  });

  it('rebuilds a wrong odometer and missing milestones', async () => {
    const source = await createTestContext({ scenario: 'demo' });
    const { cars, milestones } = readStoredState(source).tables;
    source.database.run(sql`update cars set odometer = 1, odometer_updated_at = '2031-01-08'`);
    source.database.run(sql`delete from milestones where kind = 'distance'`);
    // The milestones of a closed term are records, not derived rows.
    source.database.run(sql`
      delete from milestones
      where kind in ('termHalf', 'termEnd') and car_id in (select id from cars where not archived)`);
    expect((await readStateAfterTransfer(source)).tables).toMatchObject({ cars, milestones });
  });

  it('accepts an odometer that a unit conversion took above the editor limit', async () => {
    const source = await createTestContext();
    scaleDistances(source.database, createTestCar(source, { odometer: 9_999_999 }), 1.609344);
    const { tables } = await readStateAfterTransfer(source);
    expect(tables.odometer_readings).toMatchObject([{ odometer: 16_093_438 }]);
  });
});

it('backs up every database column except derived, cached and per-installation ones', async () => {
  const context = await createBackupSourceContext();
  const backup = await readArchiveJson(await exportArchive(context));
  const exportedFields = Object.entries<object[]>({
    ...backup.records,
    settings: [backup.settings],
  }).flatMap(([listName, [firstRecord = {}]]) =>
    Object.keys(firstRecord).map((field) => `${listName}.${field}`),
  );
  const storedFields = context.database
    .all<{ tableName: string; columnName: string }>(
      sql`select tables.name as tableName, columns.name as columnName
          from sqlite_master as tables, pragma_table_info(tables.name) as columns
          where tables.type = 'table' and tables.name != '__drizzle_migrations'`,
    )
    .map(({ tableName, columnName }) => `${toCamelCase(tableName)}.${toCamelCase(columnName)}`);

  expect(storedFields.filter((field) => !exportedFields.includes(field)).sort()).toEqual([
    'backupState.choice',
    'backupState.disposablePath',
    'backupState.exportedRevision',
    'backupState.reminderStartAt',
    'backupState.revision',
    'backupState.snapshot',
    'entries.month',
    'entries.noteSearchText',
    'entryTotals.amountCents',
    'entryTotals.carId',
    'entryTotals.currency',
    'entryTotals.entryCount',
    'entryTotals.seriesId',
    'entryTotals.type',
    'fuelStationCaches.fetchedAt',
    'fuelStationCaches.provinceId',
    'fuelStationCaches.stations',
    'settings.id',
    'unconvertedDocuments.id',
  ]);
});
