import { requireCarProfile } from '@/database/cars';
import { selectSeriesList } from '@/database/costSeries';
import { createCarDraft } from '@/dev/scenarios/drafts';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import { injectFailures } from '@/tests/support/failureInjection';
import { listStoredEntries } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { deleteCar } from '../cars/deleteCar';
import { markPaidOff, undoPaidOff } from '../cars/payOff';
import { saveCar } from '../cars/saveCar';
import { setCarArchived } from '../cars/setCarArchived';
import { deleteEntry } from '../entries/deleteEntry';
import { restartSeries, stopSeries } from './changeSeries';
import { createDueEntries } from './createDueEntries';
import { editAndToggleSeries, editSeries } from './editSeries';

const FINANCED_CAR_REQUEST = {
  draft: createCarDraft({
    ownership: 'financed',
    finance: { endDate: null, monthlyPayment: 28_900, currency: 'EUR' },
  }),
  firstPaymentDate: '2024-01-01',
};

let context: TestContext;
let carId: string;
let seriesId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2024-01-01T12:00' });
  carId = saveCar(context, FINANCED_CAR_REQUEST);
  seriesId = selectSeriesList(context.database)[0]!.id;
});

/** Sets the clock to `date` and creates the due entries. Returns every stored entry. */
function createEntriesThrough(date: CalendarDate): Entry[] {
  context.clock.setTime(`${date}T12:00`);
  createDueEntries(context);
  return listStoredEntries(context);
}

it('creates 11 entries from 1 January to 28 November', () => {
  expect(createEntriesThrough('2024-11-28')).toHaveLength(11);
});

it('creates no further entry on reopening', () => {
  createEntriesThrough('2024-11-28');

  expect(createEntriesThrough('2024-11-28')).toHaveLength(11);
});

it('creates 120 entries for ten years', () => {
  expect(createEntriesThrough('2033-12-31')).toHaveLength(120);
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

  expect(createEntriesThrough('2024-02-01')).toMatchObject([{ date: '2024-02-01' }]);
});

it('applies a new amount only to later occurrences', () => {
  context.clock.setTime('2024-02-10T12:00');

  editSeries(context, seriesId, { amountCents: 30_000, endDate: null, note: null });

  const amounts = createEntriesThrough('2024-03-01').map(({ amountCents }) => amountCents);
  expect(amounts).toEqual([28_900, 28_900, 30_000]);
});

it('writes the new amount of a contract payment to the contract', () => {
  editSeries(context, seriesId, { amountCents: 30_000, endDate: null, note: null });

  expect(requireCarProfile(context.database, carId).finance?.monthlyPayment).toBe(30_000);
});

it('stops when the user stops it', () => {
  stopSeries(context, seriesId);

  expect(createEntriesThrough('2024-11-28')).toHaveLength(1);
});

it('stops when the car is archived', () => {
  setCarArchived(context, carId, true);

  expect(createEntriesThrough('2024-11-28')).toHaveLength(1);
});

it('stays stopped when its past end date is removed after the car was archived', () => {
  editSeries(context, seriesId, { amountCents: 28_900, endDate: '2024-01-15', note: null });
  context.clock.setTime('2024-06-01T12:00');
  setCarArchived(context, carId, true);

  editSeries(context, seriesId, { amountCents: 28_900, endDate: null, note: null });

  expect(createEntriesThrough('2024-11-28')).toHaveLength(1);
});

it('stops when the car is paid off', () => {
  markPaidOff(context, carId);

  expect(createEntriesThrough('2024-11-28')).toHaveLength(1);
});

it('continues when paying off is undone', () => {
  markPaidOff(context, carId);

  undoPaidOff(context, carId);

  expect(createEntriesThrough('2024-11-28')).toHaveLength(11);
});

it('stays stopped after Undo when the user stopped it earlier on the day of the pay-off', () => {
  stopSeries(context, seriesId);
  markPaidOff(context, carId);

  undoPaidOff(context, carId);

  expect(createEntriesThrough('2024-11-28')).toHaveLength(1);
});

it('stays stopped after Undo when the user stopped it later on the day of the pay-off', () => {
  markPaidOff(context, carId);
  restartSeries(context, seriesId);
  stopSeries(context, seriesId);

  undoPaidOff(context, carId);

  expect(createEntriesThrough('2024-11-28')).toHaveLength(1);
});

it('is deleted with its car', async () => {
  await deleteCar(context, carId);

  expect(selectSeriesList(context.database)).toEqual([]);
});

it('stores a new amount when it is stopped from its editor', () => {
  editAndToggleSeries(context, seriesId, { amountCents: 30_000, endDate: null, note: null });

  expect(selectSeriesList(context.database)).toMatchObject([
    { amountCents: 30_000, stoppedAt: '2024-01-01' },
  ]);
});
