import { createCarDraft } from '@/dev/scenarios/drafts';
import type { SeriesEdit } from '@/domain/schedules/seriesEdit';
import { getFirstSeries, launchOnDate } from '@/tests/support/series';
import { listStoredEntries } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { requireCarProfile } from '@/database/cars';
import { changeOwnership, PAY_OFF } from '../cars/changeOwnership';
import { saveCar } from '../cars/saveCar';
import { editSeries } from './editSeries';
import { planRedating, redateFutureChanges } from './redateFutureChanges';

const TODAY = '2027-01-09';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: `${TODAY}T12:00` });
  const finance = { endDate: null, monthlyPayment: 28_900, currency: 'EUR' };
  carId = saveCar(context, {
    draft: createCarDraft({ ownership: 'financed', finance }),
    firstPaymentDate: '2026-12-01',
  });
});

function editPayments(edit: SeriesEdit): void {
  editSeries(context, getFirstSeries(context).id, edit, 'future');
}

function changeIn2031(applyChange: () => void): void {
  launchOnDate(context, '2031-01-09');
  applyChange();
  launchOnDate(context, TODAY);
}

function listAmountsThroughMarch(): (number | null)[] {
  launchOnDate(context, '2027-03-31');
  return listStoredEntries(context)
    .filter(({ date }) => date <= '2027-03-31')
    .map(({ amountCents }) => amountCents);
}

describe.each([
  ['a stop', () => editPayments({ command: 'stop' }), [28_900, 28_900]],
  ['a pay-off', () => changeOwnership(context, carId, PAY_OFF), [28_900, 28_900]],
  ['archiving', () => changeOwnership(context, carId, { archived: true }), [28_900, 28_900]],
  ['a new amount', () => editPayments({ amountCents: 30_000 }), [28_900, 28_900, 30_000, 30_000]],
])('%s', (_description, applyChange, expectedAmounts) => {
  it('takes effect today when it was made with the clock in 2031', () => {
    changeIn2031(applyChange);

    redateFutureChanges(context);

    expect(listAmountsThroughMarch()).toEqual(expectedAmounts);
  });

  it('is not reported again once it is redated', () => {
    changeIn2031(applyChange);

    redateFutureChanges(context);

    expect(planRedating(context).cars).toEqual([]);
  });

  it('is not reported after the date line sets the date back by a day', () => {
    applyChange();

    launchOnDate(context, '2027-01-08');

    expect(planRedating(context).cars).toEqual([]);
  });
});

it('continues from today a series that was restarted with the clock in 2031', () => {
  editPayments({ command: 'stop' });
  changeIn2031(() => editPayments({ command: 'restart' }));

  redateFutureChanges(context);

  expect(listAmountsThroughMarch()).toHaveLength(4);
});

it('moves the date of a pay-off to today', () => {
  changeIn2031(() => changeOwnership(context, carId, PAY_OFF));

  redateFutureChanges(context);

  expect(requireCarProfile(context.database, carId).car.paidOffAt).toBe(TODAY);
});

it('reports nothing after only a launch in 2031', () => {
  launchOnDate(context, '2031-01-09');
  launchOnDate(context, TODAY);

  expect(planRedating(context).cars).toEqual([]);
});
