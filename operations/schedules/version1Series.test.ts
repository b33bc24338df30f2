import { selectCars } from '@/database/cars';
import { selectContractSeries, upsertSeries } from '@/database/costSeries';
import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import { listMonthKeys } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import type { OccurrenceScope } from '@/domain/schedules/occurrenceEdit';
import { listStoredEntries } from '@/tests/support/records';
import { getEntryOn, getFirstSeries, launchOnDate, listEntryAmounts } from '@/tests/support/series';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import {
  HOUSEHOLD_SOURCES,
  openHouseholdDatabase,
  restoreHouseholdBackup,
} from '@/tests/support/version1Household';
import { changeOwnership } from '../cars/changeOwnership';
import { saveCar } from '../cars/saveCar';
import { saveEntry } from '../entries/saveEntry';
import { editSeries } from './editSeries';

describe.each(HOUSEHOLD_SOURCES)('the series of the version 1 %s', (_name, openHousehold) => {
  let context: TestContext;

  beforeEach(async () => {
    context = await openHousehold();
  });

  function getCarId(carName: string): string {
    return selectCars(context.database).find(({ name }) => name === carName)!.id;
  }

  function listPayments(carName: string): Entry[] {
    const carId = getCarId(carName);
    return listStoredEntries(context).filter(
      (entry) => entry.carId === carId && entry.type === 'payment',
    );
  }

  it('log only the next lease payment in the following month', () => {
    launchOnDate(context, '2027-02-28');

    expect(listStoredEntries(context).slice(67)).toMatchObject([
      { date: '2027-02-08', amountCents: 31_500 },
    ]);
  });

  it('keep an edit and a deletion of single payments when all are corrected', () => {
    const series = selectContractSeries(context.database, getCarId('León'))!;

    editSeries(context, series.id, { amountCents: 30_000 }, 'all');

    expect(listPayments('León').map(({ amountCents }) => amountCents)).toEqual([
      30_000,
      30_000,
      33_000,
      ...Array<number>(9).fill(30_000),
    ]);
  });

  it('resume the payments when a pay-off is undone', () => {
    changeOwnership(context, getCarId('Clio'), { ownership: 'financed' });

    expect(listPayments('Clio')).toHaveLength(12);
  });

  it('are suspended on an archived car', () => {
    expect(selectContractSeries(context.database, getCarId('Polo'))?.isSuspended).toBe(true);
  });
});

describe.each([
  [
    'database',
    () =>
      openHouseholdDatabase(`
        update cost_series set is_stopped_by_pay_off = is_contract_payment;
        update cars set paid_off_at = null`),
  ],
  [
    'backup',
    () =>
      restoreHouseholdBackup(({ costSeries, cars }) => {
        for (const series of costSeries) series.isStoppedByPayOff = series.isContractPayment;
        for (const car of cars) car.paidOffAt = null;
      }),
  ],
])(
  'a version 1 %s in which isStoppedByPayOff stayed set without a pay-off',
  (_name, openHousehold) => {
    it.each([
      ['running', 'León'],
      ['stopped', 'Clio'],
    ])('does not suspend the %s series', async (_state, carName) => {
      const { database } = await openHousehold();
      const car = selectCars(database).find(({ name }) => name === carName)!;

      expect(selectContractSeries(database, car.id)?.isSuspended).toBe(false);
    });
  },
);

describe('25 payments of 3,500 that version 1 kept after a correction to 2026 and 350', () => {
  let context: TestContext;

  beforeEach(async () => {
    context = await createTestContext({ now: '2027-01-08T12:00' });
    const term = createTermDraft('2025-01-08', { monthlyFeeCents: 350_000 });
    const draft = createCarDraft({ ownership: 'leased', term });
    saveCar(context, { draft, firstPaymentDate: term.startDate });
    upsertSeries(context.database, {
      ...getFirstSeries(context),
      startDate: '2026-01-08',
      amountCents: 35_000,
      skippedMonths: listMonthKeys('2025-01-08', '2027-01-08'),
    });
  });

  function editPayment(changes: Partial<Entry>, scope: OccurrenceScope): Promise<void> {
    const entry = { ...getEntryOn(context, '2026-12-08'), ...changes };
    return saveEntry(context, entry, null, { scope });
  }

  it('become 13 payments of 350 when one is corrected for all', async () => {
    await editPayment({ amountCents: 35_000 }, 'all');

    expect(listEntryAmounts(context)).toEqual(Array<number>(13).fill(35_000));
  });

  it('keep the earlier amounts when one is corrected with the later ones', async () => {
    await editPayment({ amountCents: 35_000 }, 'later');

    expect(listEntryAmounts(context)).toEqual([...Array<number>(23).fill(350_000), 35_000, 35_000]);
  });

  it('keep their amounts when a note is added to all', async () => {
    await editPayment({ note: 'Lease' }, 'all');

    expect(listEntryAmounts(context)).toEqual(Array<number>(25).fill(350_000));
  });
});
