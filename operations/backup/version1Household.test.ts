import { sql } from 'drizzle-orm';
import { selectDataSummary } from '@/database/backup';
import { selectCars } from '@/database/cars';
import { readStoredState } from '@/tests/support/storedState';
import type { TestContext } from '@/tests/support/testContext';
import {
  HOUSEHOLD_SOURCES,
  openHouseholdDatabase,
  restoreHouseholdBackup,
} from '@/tests/support/version1Household';

describe.each(HOUSEHOLD_SOURCES)('the version 1 household %s', (_name, openHousehold) => {
  let context: TestContext;
  beforeAll(async () => {
    context = await openHousehold();
  });

  it('has all its records', () => {
    expect(selectDataSummary(context.database)).toMatchObject({
      carCount: 7,
      entryCount: 67,
      documentCount: 6,
      receiptCount: 1,
    });
  });

  it('has the same total per car and currency', () => {
    const totals = context.database.values(sql`
      select name, currency, sum(amount_cents) from entries join cars on cars.id = car_id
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
});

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
