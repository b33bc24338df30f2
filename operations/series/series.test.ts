import { requireCarProfile } from '@/database/cars';
import { selectSeriesList } from '@/database/costSeries';
import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import { listStoredEntries } from '@/tests/support/records';
import { createTestContext } from '@/tests/support/testContext';
import { deleteCar } from '../cars/deleteCar';
import { markPaidOff, undoPaidOff } from '../cars/payOff';
import { saveCar } from '../cars/saveCar';
import { setCarArchived } from '../cars/setCarArchived';
import { deleteEntry } from '../entries/deleteEntry';
import { stopSeries } from './changeSeries';
import { createDueEntries } from './createDueEntries';
import { editSeries } from './editSeries';

const draft = createCarDraft({
  ownership: 'financed',
  finance: { endDate: null, monthlyPayment: 28_900, currency: 'EUR' },
});

/** A financed car that has made its first monthly payment, today, on 1 January 2024. */
async function createPayingCar() {
  const context = await createTestContext({ now: '2024-01-01T12:00' });
  const carId = saveCar(context, { draft, firstPaymentDate: '2024-01-01' });
  const seriesId = selectSeriesList(context.database)[0]!.id;
  function catchUpTo(date: string) {
    context.clock.setTime(`${date}T12:00`);
    createDueEntries(context);
    return listStoredEntries(context);
  }
  return { context, carId, seriesId, catchUpTo };
}

it('creates 11 entries when opened on 28 November', async () => {
  const { catchUpTo } = await createPayingCar();
  expect(catchUpTo('2024-11-28')).toHaveLength(11);
});

it('creates no further entry on reopening', async () => {
  const { catchUpTo } = await createPayingCar();
  catchUpTo('2024-11-28');
  expect(catchUpTo('2024-11-28')).toHaveLength(11);
});

it('catches up ten years in one transaction', async () => {
  const { context, catchUpTo } = await createPayingCar();
  const prepareSpy = jest.spyOn(context.sqlJsDatabase, 'prepare');

  expect(catchUpTo('2033-12-31')).toHaveLength(120);
  expect(prepareSpy.mock.calls.filter(([source]) => source === 'commit')).toHaveLength(1);
});

it('does not recreate a deleted entry', async () => {
  const { context, catchUpTo } = await createPayingCar();
  await deleteEntry(context, listStoredEntries(context)[0]!);
  expect(catchUpTo('2024-02-01').map(({ date }) => date)).toEqual(['2024-02-01']);
});

it('applies a new amount only to later occurrences', async () => {
  const { context, seriesId, catchUpTo } = await createPayingCar();
  context.clock.setTime('2024-02-10T12:00');
  editSeries(context, seriesId, { amountCents: 30_000, endDate: null, note: null });
  expect(catchUpTo('2024-03-01').map(({ amountCents }) => amountCents)).toEqual([
    28_900, 28_900, 30_000,
  ]);
});

it('writes the new amount of a contract payment to the contract', async () => {
  const { context, carId, seriesId } = await createPayingCar();
  editSeries(context, seriesId, { amountCents: 30_000, endDate: null, note: null });
  expect(requireCarProfile(context.database, carId).finance?.monthlyPayment).toBe(30_000);
});

it('stops when the user stops it', async () => {
  const { context, seriesId, catchUpTo } = await createPayingCar();
  stopSeries(context, seriesId);
  expect(catchUpTo('2024-11-28')).toHaveLength(1);
});

it('stops when the car is archived', async () => {
  const { context, carId, catchUpTo } = await createPayingCar();
  setCarArchived(context, carId, true);
  expect(catchUpTo('2024-11-28')).toHaveLength(1);
});

it('stops when the car is paid off', async () => {
  const { context, carId, catchUpTo } = await createPayingCar();
  markPaidOff(context, carId);
  expect(catchUpTo('2024-11-28')).toHaveLength(1);
});

it('continues when paying off is undone', async () => {
  const { context, carId, catchUpTo } = await createPayingCar();
  markPaidOff(context, carId);
  undoPaidOff(context, carId);
  expect(catchUpTo('2024-11-28')).toHaveLength(11);
});

it('creates no duplicate when the switch is turned off and on again', async () => {
  const { context, carId, catchUpTo } = await createPayingCar();
  catchUpTo('2024-11-28');
  saveCar(context, { carId, draft, firstPaymentDate: null });
  saveCar(context, { carId, draft, firstPaymentDate: '2024-01-01' });
  expect(catchUpTo('2024-12-01')).toHaveLength(12);
});

it('is deleted with its car', async () => {
  const { context, carId } = await createPayingCar();
  await deleteCar(context, carId);
  expect(selectSeriesList(context.database)).toEqual([]);
});

it('creates 36 fees for a 36-month lease', async () => {
  const context = await createTestContext();
  const term = createTermDraft('2023-01-08', { monthlyFeeCents: 35_000 });
  saveCar(context, {
    draft: createCarDraft({ ownership: 'leased', term }),
    firstPaymentDate: '2023-01-08',
  });
  expect(listStoredEntries(context)).toHaveLength(36);
});
