import { readFileSync } from 'node:fs';
import { selectBackupRecords, selectDataSummary } from '@/database/backup';
import { selectCarProfiles } from '@/database/cars';
import { selectSettings } from '@/database/settings';
import { importArchive } from '@/tests/support/backupArchives';
import { readFileText } from '@/tests/support/backupData';
import { readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';

// Users hold files like these. When a test here fails, fix the app and never the fixtures.
const FIXTURE_DIRECTORY = 'tests/fixtures/version1';

function openDatabaseFixture(): Promise<TestContext> {
  return createTestContext({ databaseBytes: readFileSync(`${FIXTURE_DIRECTORY}/database.sqlite`) });
}

async function restoreBackupFixture(): Promise<TestContext> {
  const context = await createTestContext();
  await importArchive(context, readFileSync(`${FIXTURE_DIRECTORY}/backup.zip`));
  return context;
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the version 1 %s', (_name, openFixture) => {
  let context: TestContext;
  beforeAll(async () => {
    context = await openFixture();
  });

  it('has all its records', () => {
    expect(selectDataSummary(context.database)).toEqual({
      carCount: 2,
      entryCount: 4,
      documentCount: 1,
      receiptCount: 1,
      latestEntryDate: '2027-01-08',
    });
  });

  it('has its cars in order, with their contracts', () => {
    expect(selectCarProfiles(context.database)).toMatchObject([
      { car: { name: 'León' }, term: { capDistance: 30_000, excessRate: 0.0825 } },
      { car: { name: 'Clio' }, finance: { monthlyPayment: 28_900 } },
    ]);
  });

  it('has the values of its fill', () => {
    expect(selectBackupRecords(context.database).entries[0]).toMatchObject({
      date: '2027-01-06',
      amountCents: 5_306,
      quantity: 38.2,
      note: 'Alcalá de Henares',
    });
  });

  it('has its settings', () => {
    expect(selectSettings(context.database).volumeUnit).toBe('gal');
  });
});

it('restores the document file of the version 1 backup', async () => {
  expect(await readFileText(await restoreBackupFixture(), 'attachments/policy.pdf')).toBe(
    'policy content',
  );
});

it('reads the same rows from the version 1 backup and the version 1 database', async () => {
  expect(readStoredState(await restoreBackupFixture()).tables).toEqual(
    readStoredState(await openDatabaseFixture()).tables,
  );
});
