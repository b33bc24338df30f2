import { sql } from 'drizzle-orm';
import { selectAttachmentPaths } from '@/database/attachmentPaths';
import { selectDataSummary } from '@/database/backup';
import { selectCarProfiles, selectCars } from '@/database/cars';
import { selectSeriesList } from '@/database/costSeries';
import { selectLastFill } from '@/database/fills';
import { selectGlance } from '@/database/views/glance';
import { getAllowanceStatus } from '@/domain/allowance/allowanceStatus';
import type { CarProfile } from '@/domain/cars/car';
import { getNextOccurrenceDate } from '@/domain/schedules/costSeries';
import { importBytes } from '@/tests/support/historyFiles';
import { readCsvValues, readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import {
  HOUSEHOLD_SOURCES,
  openHouseholdDatabase,
  readHouseholdFile,
  restoreHouseholdBackup,
} from '@/tests/support/version1Household';
import { launchApp } from '../launchApp';
import { readDeadlines } from '../reminders/reconcileReminders';

// The expected figures are those that version 1 calculated on `TODAY`.
const TODAY = '2027-01-08';

describe.each(HOUSEHOLD_SOURCES)('the version 1 household %s', (_name, openHousehold) => {
  let context: TestContext;
  beforeAll(async () => {
    context = await openHousehold();
  });

  function findProfile(carName: string): CarProfile {
    return selectCarProfiles(context.database).find(({ car }) => car.name === carName)!;
  }

  it('has all its records', () => {
    expect(selectDataSummary(context.database)).toMatchObject({
      carCount: 7,
      entryCount: 67,
      documentCount: 6,
      receiptCount: 1,
    });
  });

  it.each(['entries', 'entry_totals'])('has the same totals in the table %s', (tableName) => {
    const totals = context.database.values(sql`
      select name, currency, sum(amount_cents) from ${sql.identifier(tableName)}
      join cars on cars.id = car_id
      group by name, currency order by name, currency`);
    expect(totals).toEqual([
      ['Clio', 'EUR', 260_100],
      ['Duster', 'EUR', 68_350],
      ['León', 'EUR', 406_500],
      ['Polo', 'EUR', 600_000],
      ['Prius', 'EUR', 1_250],
      ['Prius', 'GBP', 12_720],
    ]);
  });

  it('has the same odometer per car', () => {
    const odometers = selectCars(context.database).map(({ name, odometer }) => [name, odometer]);
    expect(Object.fromEntries(odometers)).toEqual({
      Polo: 21_010,
      León: 8_012,
      Duster: 84_000,
      Clio: 60_480,
      Prius: 30_500,
      Ibiza: 0,
      Van: 120_000,
    });
  });

  it.each([
    ['León', { remainingDistance: 22_000, rolloverDistance: 2_000, projectedDistance: 24_000 }],
    ['Polo', { remainingDistance: -1_000, rolloverDistance: -1_000, projectedDistance: 21_000 }],
  ])('has the same allowance for %s', (carName, expected) => {
    expect(getAllowanceStatus(findProfile(carName), TODAY)).toMatchObject(expected);
  });

  it.each([
    ['León', { distance: 500, quantity: 30 }],
    ['Duster', { distance: 500, quantity: 40 }],
    ['Prius', { distance: 400, quantity: 8 }],
  ])('has the same consumption at the last fill of %s', (carName, expected) => {
    const lastFill = selectLastFill(context.database, findProfile(carName).car.id, TODAY);
    expect(lastFill?.consumption).toEqual(expected);
  });

  it('has the paid-off car with its finance', () => {
    expect(findProfile('Clio')).toMatchObject({
      car: { ownership: 'owned', paidOffAt: '2026-10-15' },
      finance: { endDate: '2027-09-01', monthlyPayment: 28_900 },
    });
  });

  it('has the same next date for the running series, and none for the stopped ones', () => {
    const nextDates = selectSeriesList(context.database).map((series) => [
      series.type,
      getNextOccurrenceDate(series, TODAY),
    ]);
    expect(nextDates).toEqual([
      ['payment', null],
      ['payment', '2027-02-08'],
      ['parking', null],
      ['payment', null],
    ]);
  });

  it('has the same deadlines, and that of the policy which version 1 took for replaced', () => {
    expect(readDeadlines(context)).toMatchObject([
      { carName: 'León', subject: 'document', date: '2027-07-31' },
      { carName: 'León', subject: 'document', date: '2029-01-08' },
      { carName: 'León', subject: 'term', date: '2029-01-08' },
      { carName: 'Duster', subject: 'document', date: '2027-01-30' },
      { carName: 'Duster', subject: 'service', date: '2027-03-10' },
      // Version 1 had no reminder to take a reading.
      { carName: 'León', subject: 'reading', date: '2027-02-22' },
    ]);
  });

  it.each([
    ['2027-01-14', undefined],
    ['2027-01-15', 'documentExpiring'],
  ])('keeps the snooze of a document, so that the rule on %s is %s', (today, expectedRule) => {
    expect(selectGlance(context.database, today).attentionItem?.rule).toBe(expectedRule);
  });
});

it('restores every file of the household backup', async () => {
  const { database, fileStore } = await restoreHouseholdBackup();

  const contents = await Promise.all(
    selectAttachmentPaths(database).map((path) => fileStore.readBytes(path)),
  );

  expect(contents.map((bytes) => Buffer.from(bytes).toString('latin1'))).toEqual([
    '%PDF-1.4 Polo policy',
    '%PDF-1.4 Expired policy',
    '%PDF-1.4 Current policy',
    '%PDF-1.4 GAP cover',
    '\xFF\xD8\xFF Front',
    '\xFF\xD8\xFF Back',
    '\xFF\xD8\xFF Road tax',
    '\xFF\xD8\xFF Invoice',
  ]);
});

it('keeps every file of the household database through a launch', async () => {
  const { fileStore } = await restoreHouseholdBackup();
  const expectedFiles = new Map(fileStore.files);

  await launchApp({ ...(await openHouseholdDatabase()), fileStore });

  expect(fileStore.files).toEqual(expectedFiles);
});

it.each(['entries-en.csv', 'entries-es.csv'])(
  'reads the same entries from %s and the household database',
  async (fileName) => {
    const context = await createTestContext();

    await importBytes(context, readHouseholdFile(fileName));

    expect(readCsvValues(context)).toEqual(readCsvValues(await openHouseholdDatabase()));
  },
);

function readRowSets(context: TestContext) {
  return Object.entries(readStoredState(context).tables).map(([name, rows]) => [
    name,
    new Set(rows),
  ]);
}

it('reads the same rows from the household backup and the household database', async () => {
  expect(readRowSets(await restoreHouseholdBackup())).toEqual(
    readRowSets(await openHouseholdDatabase()),
  );
});
