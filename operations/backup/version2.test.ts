import { readFileSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { selectAttachmentPaths } from '@/database/attachmentPaths';
import { selectBackupRecords, selectDataSummary } from '@/database/backup';
import { selectBackupState } from '@/database/backupState';
import { selectPastImports } from '@/database/carImports';
import { selectCarProfiles, selectCars } from '@/database/cars';
import { selectGlance } from '@/database/views/glance';
import { getAllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { importArchive } from '@/tests/support/backupArchives';
import { importBytes } from '@/tests/support/historyFiles';
import { listStoredEntries } from '@/tests/support/records';
import { launchOnDate } from '@/tests/support/series';
import { readCsvValues, readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { planUndo } from '../historyImport/undoImport';
import { readDeadlines } from '../reminders/reconcileReminders';

// Users hold files like these. When a test here fails, fix the app and never the fixtures.
const FIXTURE_DIRECTORY = 'tests/fixtures/version2';
/** The same household, with an import that has `entryFingerprints` and no edited entry. */
const FINGERPRINT_DIRECTORY = `${FIXTURE_DIRECTORY}/entryFingerprints`;
const TODAY = '2027-01-08';

function openDatabaseFixture(directory = FIXTURE_DIRECTORY): Promise<TestContext> {
  return createTestContext({ databaseBytes: readFileSync(`${directory}/database.sqlite`) });
}

async function restoreBackupFixture(directory = FIXTURE_DIRECTORY): Promise<TestContext> {
  const context = await createTestContext();
  await importArchive(context, readFileSync(`${directory}/backup.zip`));
  return context;
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the version 2 %s', (_name, openFixture) => {
  let context: TestContext;
  beforeEach(async () => {
    context = await openFixture();
  });

  it('has all its records', () => {
    expect(selectDataSummary(context.database)).toMatchObject({
      carCount: 6,
      entryCount: 58,
      documentCount: 5,
      receiptCount: 1,
    });
  });

  it('has its total per car and currency', () => {
    const totals = context.database.values(sql`
      select name, currency, sum(amount_cents) from entry_totals join cars on cars.id = car_id
      group by name, currency order by name, currency`);

    expect(totals).toEqual([
      ['Clio', 'EUR', 260_100],
      ['Duster', 'EUR', 39_000],
      ['Leaf', 'EUR', 1_250],
      ['Leaf', 'GBP', 1_440],
      ['León', 'EUR', 387_500],
      ['Polo', 'EUR', 615_000],
    ]);
  });

  it('has its odometer per car', () => {
    const odometers = selectCars(context.database).map(({ name, odometer }) => [name, odometer]);

    expect(Object.fromEntries(odometers)).toEqual({
      Polo: 21_000,
      Duster: 84_000,
      Ibiza: 16_000,
      Clio: 60_480,
      Leaf: 30_100,
      León: 12_012,
    });
  });

  it('has the allowance of its running lease', () => {
    const profile = selectCarProfiles(context.database).find(({ car }) => car.name === 'León')!;

    expect(getAllowanceStatus(profile, TODAY)).toMatchObject({
      remainingDistance: 18_000,
      rolloverDistance: -2_000,
    });
  });

  it('has its outcomes with the values that undoing them restores', () => {
    expect(selectBackupRecords(context.database).carOutcomes).toMatchObject([
      { kind: 'extended', previousState: { term: { endDate: '2025-07-15' } } },
      {
        kind: 'returned',
        previousState: { readings: [{ odometer: 20_990 }], entryOdometer: { odometer: 2_090 } },
      },
      { kind: 'bought', priceCents: 1_200_000 },
      { kind: 'sold', priceCents: 1_050_000 },
    ]);
  });

  it('has its deadlines', () => {
    expect(readDeadlines(context).map(({ subject, date }) => `${subject} ${date}`)).toEqual([
      'document 2027-01-30',
      'service 2027-03-10',
      'service 2028-03-10',
      'document 2027-07-31',
      'term 2029-01-08',
      'reading 2027-02-22',
    ]);
  });

  it('keeps its snooze and its accepted overrun', () => {
    expect(selectGlance(context.database, TODAY).attentionItem).toBeNull();
  });

  it('continues its series without logging a paused or deleted month', () => {
    launchOnDate(context, '2027-02-28');

    expect(listStoredEntries(context).slice(58)).toMatchObject([
      { date: '2027-02-05', type: 'parking', amountCents: 5_000 },
      { date: '2027-02-08', type: 'payment', amountCents: 32_500 },
    ]);
  });

  it('has an import that can be undone', () => {
    const { importId } = selectPastImports(context.database)[0]!;

    expect(planUndo(context, importId)).toMatchObject({
      entries: [{ amountCents: 1_200 }],
      editedEntryCount: 1,
    });
  });
});

it('reads the same rows from the version 2 backup and the version 2 database', async () => {
  const { tables } = readStoredState(await openDatabaseFixture());

  expect(readStoredState(await restoreBackupFixture()).tables).toEqual({
    ...tables,
    fuel_station_caches: [],
  });
});

describe('with entry fingerprints', () => {
  it('finds the entries of the import', async () => {
    const context = await openDatabaseFixture(FINGERPRINT_DIRECTORY);
    const { importId } = selectPastImports(context.database)[0]!;

    expect(planUndo(context, importId).entries).toMatchObject([{ amountCents: 1_200 }]);
  });

  it('converts the backup and the database to the same rows', async () => {
    const { tables } = readStoredState(await openDatabaseFixture(FINGERPRINT_DIRECTORY));

    expect(readStoredState(await restoreBackupFixture(FINGERPRINT_DIRECTORY)).tables).toEqual({
      ...tables,
      fuel_station_caches: [],
    });
  });
});

it('keeps the snapshot choice of the version 2 database', async () => {
  expect(selectBackupState((await openDatabaseFixture()).database).choice).toBe('snapshot');
});

it('restores every file of the version 2 backup', async () => {
  const { database, fileStore } = await restoreBackupFixture();

  const contents = await Promise.all(
    selectAttachmentPaths(database).map((path) => fileStore.readBytes(path)),
  );

  expect(contents.map((bytes) => Buffer.from(bytes).toString('latin1'))).toEqual([
    '\xFF\xD8\xFFBumper',
    '%PDF-1.7\n',
    '\xFF\xD8\xFFFront',
    '\xFF\xD8\xFFBack',
    '\xFF\xD8\xFFInvoice',
    '\xFF\xD8\xFFCar',
  ]);
});

it.each(['entries-en.csv', 'entries-es.csv'])(
  'reads the same entries from %s and the version 2 database',
  async (fileName) => {
    const context = await createTestContext();

    await importBytes(context, readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`));

    expect(readCsvValues(context)).toEqual(readCsvValues(await openDatabaseFixture()));
  },
);
