import { requireCarProfile } from '@/database/cars';
import { selectGlance } from '@/database/views/glance';
import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import { ENTRY_DEFAULTS } from '@/domain/entries/entry';
import { listStoredMilestones } from '@/tests/support/odometerHistory';
import {
  getFirstSeries,
  launchOnDate,
  listEntryAmounts,
  listEntryDates,
} from '@/tests/support/series';
import { readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { saveEntry } from '../entries/saveEntry';
import { editSeries } from '../schedules/editSeries';
import { changeOwnership, PAY_OFF } from './changeOwnership';
import { saveCar } from './saveCar';

const CONTRACT = {
  term: createTermDraft('2026-11-08'),
  finance: { endDate: '2029-11-08', monthlyPayment: 28_900, currency: 'EUR' },
};
const LOGGED_DATES = ['2026-12-08', '2027-01-08'];

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T09:32:00' });
  carId = saveCar(context, {
    draft: createCarDraft({ ownership: 'financed', odometer: 14_000, ...CONTRACT }),
    firstPaymentDate: '2026-12-08',
  });
});

describe('paying off', () => {
  it('makes the car owned from today and keeps wasFinanced', () => {
    changeOwnership(context, carId, PAY_OFF);

    expect(requireCarProfile(context.database, carId).car).toMatchObject({
      ownership: 'owned',
      paidOffAt: '2027-01-08',
      wasFinanced: true,
    });
  });

  it('adds one milestone, even when it is done twice', () => {
    changeOwnership(context, carId, PAY_OFF);
    changeOwnership(context, carId, PAY_OFF);

    expect(listStoredMilestones(context).filter(({ kind }) => kind === 'paidOff')).toEqual([
      { kind: 'paidOff', date: '2027-01-08' },
    ]);
  });

  it('keeps the contract through a later edit of the car', () => {
    changeOwnership(context, carId, PAY_OFF);

    saveCar(context, { carId, draft: createCarDraft({ name: 'Renamed', odometer: 14_000 }) });

    expect(requireCarProfile(context.database, carId)).toMatchObject({
      car: { paidOffAt: '2027-01-08' },
      ...CONTRACT,
    });
  });

  it('stops the payments and no other series', async () => {
    const cost = { ...ENTRY_DEFAULTS, carId, amountCents: 6_000, currency: 'EUR' };
    const repetition = { frequency: 'monthly', endDate: null } as const;
    await saveEntry(context, { ...cost, type: 'parking', date: '2027-01-05' }, repetition);

    changeOwnership(context, carId, PAY_OFF);
    launchOnDate(context, '2027-02-28');

    expect(listEntryDates(context).at(-1)).toBe('2027-02-05');
  });

  it('removes the payments after an earlier date', () => {
    changeOwnership(context, carId, { ...PAY_OFF, date: '2026-12-20' });

    expect(listEntryDates(context)).toEqual(['2026-12-08']);
  });

  it('is deleted by another change of ownership', () => {
    changeOwnership(context, carId, PAY_OFF);

    changeOwnership(context, carId, { ownership: 'borrowed' });

    expect(requireCarProfile(context.database, carId).car.paidOffAt).toBeNull();
  });
});

describe('undoing a pay-off', () => {
  it('restores every row', () => {
    const financedState = readStoredState(context);
    changeOwnership(context, carId, PAY_OFF);

    changeOwnership(context, carId, { ownership: 'financed' });

    expect(readStoredState(context)).toEqual(financedState);
  });

  it('adds the payments that have fallen due since', () => {
    changeOwnership(context, carId, PAY_OFF);
    launchOnDate(context, '2027-03-01');

    changeOwnership(context, carId, { ownership: 'financed' });

    expect(listEntryDates(context)).toEqual([...LOGGED_DATES, '2027-02-08']);
  });

  it('restores removed payments at the price that they had', () => {
    editSeries(context, getFirstSeries(context).id, { amountCents: 30_000 }, 'future');
    launchOnDate(context, '2027-02-08');
    changeOwnership(context, carId, { ...PAY_OFF, date: '2026-11-20' });

    changeOwnership(context, carId, { ownership: 'financed' });

    expect(listEntryAmounts(context)).toEqual([28_900, 28_900, 30_000]);
  });

  it('does not resume a series that the user stopped on the same day', () => {
    editSeries(context, getFirstSeries(context).id, { command: 'stop' });
    changeOwnership(context, carId, PAY_OFF);

    changeOwnership(context, carId, { ownership: 'financed' });
    launchOnDate(context, '2027-06-01');

    expect(listEntryDates(context)).toEqual(LOGGED_DATES);
  });
});

describe('an archived car', () => {
  it('raises no attention item and is not the default car', () => {
    changeOwnership(context, carId, { archived: true });

    expect(selectGlance(context.database, '2027-01-08')).toMatchObject({
      attentionItem: null,
      defaultProfile: null,
    });
  });

  it('has every row restored when it is unarchived', () => {
    const activeState = readStoredState(context);
    changeOwnership(context, carId, { archived: true });

    changeOwnership(context, carId, { archived: false, resumption: 'future' });

    expect(readStoredState(context)).toEqual(activeState);
  });

  it.each([
    ['backfill', ['2027-02-08', '2027-03-08']],
    ['future', ['2027-03-08']],
    ['none', []],
  ] as const)('unarchived on 1 March with resumption "%s" logs %j', (resumption, expectedDates) => {
    changeOwnership(context, carId, { archived: true });
    launchOnDate(context, '2027-03-01');

    changeOwnership(context, carId, { archived: false, resumption });
    launchOnDate(context, '2027-03-31');

    expect(listEntryDates(context)).toEqual([...LOGGED_DATES, ...expectedDates]);
  });

  it('resumes no payment when it was also paid off', () => {
    changeOwnership(context, carId, PAY_OFF);
    changeOwnership(context, carId, { archived: true });

    changeOwnership(context, carId, { archived: false });
    launchOnDate(context, '2027-06-01');

    expect(listEntryDates(context)).toEqual(LOGGED_DATES);
  });
});
