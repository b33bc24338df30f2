import { requireCarProfile } from '@/database/cars';
import { selectSeriesList } from '@/database/costSeries';
import type { CarFormValues } from '@/domain/cars/carFormSchema';
import { ENTRY_DEFAULTS } from '@/domain/entries/entry';
import { LEASED_CAR_VALUES } from '@/tests/support/carFormValues';
import { createTestEntry, listStoredEntries } from '@/tests/support/records';
import {
  getEntryOn,
  getFirstSeries,
  launchOnDate,
  listEntryAmounts,
  listEntryDates,
  saveCarForm,
} from '@/tests/support/series';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { deleteEntry } from '../entries/deleteEntry';
import { saveEntry } from '../entries/saveEntry';
import { editSeries } from './editSeries';
import type { PaymentAnswer } from './syncContractSeries';

/** Payments on 8 November, 8 December and 8 January. */
const LEASE_VALUES: CarFormValues = {
  ...LEASED_CAR_VALUES,
  termStart: '2026-11-08',
  termEnd: '2029-11-08',
  monthlyPayment: '350',
  repeatsPayment: true,
};
const FINANCE_VALUES: CarFormValues = {
  ...LEASE_VALUES,
  ownership: 'financed',
  hasFinanceCap: true,
};
const LOGGED_DATES = ['2026-11-08', '2026-12-08', '2027-01-08'];

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T09:32:00' });
});

function editLease(changes: Partial<CarFormValues>, paymentAnswer?: PaymentAnswer): void {
  saveCarForm(context, { ...LEASE_VALUES, ...changes }, { carId, paymentAnswer });
}

it('has 13 payments of €350 when January 2025 at 3,500 is corrected to 2026 and 350', () => {
  const values = { ...LEASE_VALUES, termStart: '2025-01-08', monthlyPayment: '3500' };
  carId = saveCarForm(context, values);

  editLease({ termStart: '2026-01-08' }, 'all');

  expect(listEntryAmounts(context)).toEqual(Array(13).fill(35_000));
});

describe('a lease with three logged payments', () => {
  beforeEach(() => {
    carId = saveCarForm(context, LEASE_VALUES);
  });

  it('keeps their amount when the fee changes from now on', () => {
    editLease({ monthlyPayment: '380' }, 'future');
    launchOnDate(context, '2027-02-08');

    expect(listEntryAmounts(context)).toEqual([35_000, 35_000, 35_000, 38_000]);
  });

  it('corrects their currency', () => {
    editLease({ currency: 'GBP' }, 'all');

    expect(listStoredEntries(context).map(({ currency }) => currency)).toEqual(
      Array(3).fill('GBP'),
    );
  });

  it('adds a payment at the first fee when the start moves earlier after a rise', () => {
    editLease({ monthlyPayment: '380' }, 'future');

    editLease({ monthlyPayment: '380', termStart: '2026-10-08' });

    expect(getEntryOn(context, '2026-10-08').amountCents).toBe(35_000);
  });

  it('removes the payments from an earlier end date on', () => {
    editLease({ termEnd: '2026-12-08' });

    expect(listEntryDates(context)).toEqual(['2026-11-08']);
  });

  it('keeps an edit and a deletion of single payments through a correction', async () => {
    await saveEntry(context, { ...getEntryOn(context, '2026-11-08'), amountCents: 36_500 });
    await deleteEntry(context, getEntryOn(context, '2026-12-08'));

    editLease({ termStart: '2026-11-03', monthlyPayment: '300' }, 'all');

    expect(listStoredEntries(context)).toMatchObject([
      { date: '2026-11-08', amountCents: 36_500 },
      { date: '2027-01-03', amountCents: 30_000 },
    ]);
  });

  it('keeps the earlier payments when the new dates are a new contract', () => {
    editLease({ termStart: '2027-01-08', monthlyPayment: '380' }, 'keepEarlier');

    expect(listEntryAmounts(context)).toEqual([35_000, 35_000, 38_000]);
  });

  it('keeps them and logs no more when the car becomes owned', () => {
    editLease({ ownership: 'owned' });
    launchOnDate(context, '2027-06-01');

    expect(listEntryDates(context)).toEqual(LOGGED_DATES);
  });

  it.each([
    ['future', ['2027-03-08']],
    ['backfill', ['2027-02-08', '2027-03-08']],
  ] as const)('turned off, then on in March with "%s", adds %j', (answer, expectedDates) => {
    editLease({ repeatsPayment: false });
    launchOnDate(context, '2027-03-08');

    editLease({}, answer);

    expect(listEntryDates(context)).toEqual([...LOGGED_DATES, ...expectedDates]);
  });

  it('takes its fee from the series editor', () => {
    editSeries(context, getFirstSeries(context).id, { amountCents: 38_000 });

    expect(requireCarProfile(context.database, carId).term?.monthlyFeeCents).toBe(38_000);
  });

  it('takes its fee from an edit of all its payments', async () => {
    const entry = { ...getEntryOn(context, '2026-12-08'), amountCents: 38_000 };

    await saveEntry(context, entry, null, { scope: 'all' });

    expect(requireCarProfile(context.database, carId).term?.monthlyFeeCents).toBe(38_000);
  });

  it('has 36 payments on the day chosen in the series editor, also after a rename', () => {
    editSeries(context, getFirstSeries(context).id, { dayOfMonth: 1 }, 'all');

    editLease({ name: 'León' });
    launchOnDate(context, '2030-01-01');

    expect(listEntryDates(context).map((date) => date.slice(8))).toEqual(Array(36).fill('01'));
  });
});

describe('turning logging on', () => {
  const PAYMENT = {
    ...ENTRY_DEFAULTS,
    type: 'payment',
    amountCents: 35_000,
    currency: 'EUR',
  } as const;

  beforeEach(() => {
    carId = saveCarForm(context, { ...LEASE_VALUES, repeatsPayment: false });
  });

  it('skips a month that has a payment', () => {
    createTestEntry(context, carId, { ...PAYMENT, date: '2026-12-01' });

    editLease({});

    expect(listEntryDates(context)).toEqual(['2026-11-08', '2026-12-01', '2027-01-08']);
  });

  it('skips a later month that the user pays first', () => {
    editLease({});
    launchOnDate(context, '2027-02-01');
    createTestEntry(context, carId, PAYMENT);

    launchOnDate(context, '2027-02-28');

    expect(listEntryDates(context)).toEqual([...LOGGED_DATES, '2027-02-01']);
  });

  it('does not refill a month whose own payment is deleted', async () => {
    const entry = createTestEntry(context, carId, { ...PAYMENT, date: '2026-12-01' });
    editLease({});

    await deleteEntry(context, entry);
    launchOnDate(context, '2027-01-09');

    expect(listEntryDates(context)).toEqual(['2026-11-08', '2027-01-08']);
  });

  describe('beside a payment series from 1 December', () => {
    beforeEach(() =>
      saveEntry(
        context,
        { ...PAYMENT, carId, date: '2026-12-01' },
        { frequency: 'monthly', endDate: null },
      ),
    );

    it('replaces it and pays each month once', () => {
      editLease({}, 'backfill');
      launchOnDate(context, '2027-02-28');

      expect(selectSeriesList(context.database)).toMatchObject([{ isContractPayment: true }]);
      expect(listEntryDates(context)).toEqual([
        '2026-11-08',
        '2026-12-01',
        '2027-01-01',
        '2027-02-08',
      ]);
    });

    it('skips its months when it is stopped', () => {
      editSeries(context, getFirstSeries(context).id, { command: 'stop' });

      editLease({});
      launchOnDate(context, '2027-01-09');

      expect(listEntryDates(context)).toEqual(['2026-11-08', '2026-12-01', '2027-01-01']);
    });

    it('logs both when the user keeps both', () => {
      editLease({}, 'keepBoth');

      expect(listEntryDates(context)).toHaveLength(5);
    });
  });
});

it.each([
  { termStart: '2026-01-31', termEnd: '2027-01-31' },
  { termStart: '2026-01-31', termEnd: '2027-02-28' },
  { hasFinanceCap: false, firstPaymentDate: '2026-02-28', financeEnd: '2027-01-31' },
])('pays finance of %j at month ends', (dates) => {
  saveCarForm(context, { ...FINANCE_VALUES, ...dates });

  expect(listEntryDates(context).slice(0, 3)).toEqual(['2026-02-28', '2026-03-31', '2026-04-30']);
});

it.each([
  ['2023-01-08', '2026-01-08'],
  ['2023-01-08', '2026-01-07'],
  ['2023-01-31', '2026-01-31'],
  ['2020-02-29', '2023-02-28'],
])('creates 36 payments each for a lease and for finance from %s to %s', (termStart, termEnd) => {
  const leasedCarId = saveCarForm(context, { ...LEASE_VALUES, termStart, termEnd });
  saveCarForm(context, { ...FINANCE_VALUES, termStart, termEnd });

  const entries = listStoredEntries(context);
  expect(entries).toHaveLength(72);
  expect(entries.filter((entry) => entry.carId === leasedCarId)).toHaveLength(36);
});
