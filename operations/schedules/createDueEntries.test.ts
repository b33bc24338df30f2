import { createCarDraft } from '@/dev/scenarios/drafts';
import { injectFailures } from '@/tests/support/failureInjection';
import { listStoredEntries } from '@/tests/support/records';
import {
  getFirstSeries,
  launchOnDate,
  listEntryAmounts,
  listEntryDates,
} from '@/tests/support/series';
import { readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { changeOwnership, PAY_OFF } from '../cars/changeOwnership';
import { deleteCar } from '../cars/deleteCar';
import { saveCar } from '../cars/saveCar';
import { deleteEntry } from '../entries/deleteEntry';
import { createDueEntries } from './createDueEntries';
import { editSeries } from './editSeries';

const FINANCED_CAR_REQUEST = {
  draft: createCarDraft({
    ownership: 'financed',
    finance: { endDate: null, monthlyPayment: 28_900, currency: 'EUR' },
  }),
  firstPaymentDate: '2024-01-01',
};

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2024-01-01T12:00' });
  carId = saveCar(context, FINANCED_CAR_REQUEST);
});

it('creates 11 entries from 1 January to 28 November', () => {
  launchOnDate(context, '2024-11-28');

  expect(listEntryDates(context)).toHaveLength(11);
});

it('creates no further entry on reopening', () => {
  launchOnDate(context, '2024-11-28');

  expect(createDueEntries(context)).toBe(0);
});

it('creates 120 entries for ten years', () => {
  launchOnDate(context, '2033-12-31');

  expect(listEntryDates(context)).toHaveLength(120);
});

it('creates ten years of entries in one transaction', async () => {
  const outcomes = await injectFailures('processDeath', async (failingContext) => {
    saveCar(failingContext, FINANCED_CAR_REQUEST);
    failingContext.clock.setTime('2037-01-08T12:00');
    return () => createDueEntries(failingContext);
  });

  expect(new Set(outcomes.map(({ state }) => state))).toEqual(new Set(['old']));
});

it('does not recreate a deleted entry', async () => {
  await deleteEntry(context, listStoredEntries(context)[0]!);

  launchOnDate(context, '2024-02-01');

  expect(listEntryDates(context)).toEqual(['2024-02-01']);
});

it('creates nothing for a deleted car', async () => {
  await deleteCar(context, carId);

  launchOnDate(context, '2024-02-01');

  expect(listEntryDates(context)).toEqual([]);
});

describe('after a launch with the clock three months ahead', () => {
  beforeEach(() => {
    launchOnDate(context, '2024-04-10');
    launchOnDate(context, '2024-01-10');
  });

  it('has each payment once when its date comes', () => {
    launchOnDate(context, '2024-04-30');

    expect(listEntryDates(context)).toEqual([
      '2024-01-01',
      '2024-02-01',
      '2024-03-01',
      '2024-04-01',
    ]);
  });

  it('applies a new amount to the payments that are not due yet', () => {
    editSeries(context, getFirstSeries(context).id, { amountCents: 30_000 }, 'future');

    expect(listEntryAmounts(context)).toEqual([28_900, 30_000, 30_000, 30_000]);
  });

  it('removes the payments that are not due yet when the car is paid off', () => {
    changeOwnership(context, carId, PAY_OFF);

    expect(listEntryDates(context)).toEqual(['2024-01-01']);
  });
});

it('changes no row when the app is launched and the car saved with the clock years behind', () => {
  launchOnDate(context, '2024-11-28');
  const expectedState = readStoredState(context);

  launchOnDate(context, '2020-01-01');
  saveCar(context, { ...FINANCED_CAR_REQUEST, carId });

  const { entries, cost_series } = readStoredState(context).tables;
  expect(expectedState.tables).toMatchObject({ entries, cost_series });
});

it('repeats again when restarted after a restart with the clock years ahead', () => {
  const seriesId = getFirstSeries(context).id;
  editSeries(context, seriesId, { command: 'stop' });
  launchOnDate(context, '2031-01-10');
  editSeries(context, seriesId, { command: 'restart' });
  launchOnDate(context, '2024-02-10');

  editSeries(context, seriesId, { command: 'restart' });
  launchOnDate(context, '2024-03-01');

  expect(listEntryDates(context)).toEqual(['2024-01-01', '2024-03-01']);
});
