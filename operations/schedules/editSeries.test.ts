import { selectSeriesList } from '@/database/costSeries';
import { ENTRY_DEFAULTS } from '@/domain/entries/entry';
import { createTestCar, listStoredEntries } from '@/tests/support/records';
import {
  getEntryOn,
  getFirstSeries,
  launchOnDate,
  listEntryAmounts,
  listEntryDates,
} from '@/tests/support/series';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { changeOwnership } from '../cars/changeOwnership';
import { saveEntry } from '../entries/saveEntry';
import { deleteSeries } from './deleteSeries';
import { editSeries } from './editSeries';

const LOGGED_DATES = ['2026-01-01', '2026-02-01', '2026-03-01'];

let context: TestContext;
let carId: string;
let seriesId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2026-03-10T12:00' });
  carId = createTestCar(context);
  const cost = { type: 'parking', amountCents: 6_000, currency: 'EUR' } as const;
  await saveEntry(
    context,
    { ...ENTRY_DEFAULTS, ...cost, carId, date: '2026-01-01' },
    { frequency: 'monthly', endDate: null },
  );
  seriesId = getFirstSeries(context).id;
});

it.each([
  ['future', [6_000, 6_000, 6_000, 7_000]],
  ['all', [7_000, 7_000, 7_000, 7_000]],
] as const)('applies a new amount with scope "%s" as %j', (scope, expectedAmounts) => {
  editSeries(context, seriesId, { amountCents: 7_000 }, scope);
  launchOnDate(context, '2026-04-01');

  expect(listEntryAmounts(context)).toEqual(expectedAmounts);
});

it('does not repeat the current month when the day moves later from now on', () => {
  editSeries(context, seriesId, { dayOfMonth: 20 }, 'future');
  launchOnDate(context, '2026-04-30');

  expect(listEntryDates(context)).toEqual([...LOGGED_DATES, '2026-04-20']);
});

it('moves every entry when the day is corrected', () => {
  editSeries(context, seriesId, { dayOfMonth: 5 }, 'all');

  expect(listEntryDates(context)).toEqual(['2026-01-05', '2026-02-05', '2026-03-05']);
});

it('removes the entry of this month when the corrected day is still to come', () => {
  editSeries(context, seriesId, { dayOfMonth: 20 }, 'all');

  expect(listEntryDates(context)).toEqual(['2026-01-20', '2026-02-20']);
});

describe('a change to yearly', () => {
  const YEARLY = { frequency: 'yearly', monthOfYear: 1 } as const;

  it('removes the monthly entries when it is a correction', () => {
    editSeries(context, seriesId, YEARLY, 'all');
    launchOnDate(context, '2027-06-01');

    expect(listEntryDates(context)).toEqual(['2026-01-01', '2027-01-01']);
  });

  it('keeps the monthly entries through a later correction of the amount', () => {
    editSeries(context, seriesId, YEARLY, 'future');
    launchOnDate(context, '2027-06-01');

    editSeries(context, seriesId, { amountCents: 7_000 }, 'all');

    expect(listEntryDates(context)).toEqual([...LOGGED_DATES, '2027-01-01']);
  });

  it('moves the first entry when the month is corrected', () => {
    editSeries(context, seriesId, YEARLY, 'all');

    editSeries(context, seriesId, { monthOfYear: 2 }, 'all');

    expect(listEntryDates(context)).toEqual(['2026-02-01']);
  });

  it('keeps an entry that has a receipt', async () => {
    const entry = getEntryOn(context, '2026-02-01');
    await saveEntry(context, { ...entry, receiptPath: 'attachments/receipt.jpg' });

    editSeries(context, seriesId, YEARLY, 'all');

    expect(listEntryDates(context)).toEqual(['2026-01-01', '2026-02-01']);
  });
});

describe('on 1 July, a series that ended in March', () => {
  beforeEach(() => {
    editSeries(context, seriesId, { endDate: '2026-03-31' });
    launchOnDate(context, '2026-07-01');
  });

  it('continues from today at the new amount when its end date is cleared', () => {
    editSeries(context, seriesId, { endDate: null, amountCents: 7_000 });

    expect(listStoredEntries(context).slice(2)).toMatchObject([
      { date: '2026-03-01', amountCents: 6_000 },
      { date: '2026-07-01', amountCents: 7_000 },
    ]);
  });

  it('adds April to June when the end date was a mistake', () => {
    editSeries(context, seriesId, { endDate: null }, 'backfill');

    expect(listEntryDates(context)).toHaveLength(7);
  });

  it('repeats when it is restarted', () => {
    editSeries(context, seriesId, { command: 'stop' });

    editSeries(context, seriesId, { endDate: '2026-03-31', command: 'restart' });
    launchOnDate(context, '2026-08-01');

    expect(listEntryDates(context)).toEqual([...LOGGED_DATES, '2026-07-01', '2026-08-01']);
  });

  it('stays stopped when its end date is cleared on an archived car', () => {
    changeOwnership(context, carId, { archived: true, date: '2026-06-30' });

    editSeries(context, seriesId, { endDate: null });
    launchOnDate(context, '2026-12-01');

    expect(listEntryDates(context)).toEqual(LOGGED_DATES);
  });
});

it('logs nothing once it is stopped', () => {
  editSeries(context, seriesId, { command: 'stop' });
  launchOnDate(context, '2026-12-01');

  expect(listEntryDates(context)).toEqual(LOGGED_DATES);
});

it('cannot be restarted on an archived car', () => {
  changeOwnership(context, carId, { archived: true });

  expect(() => editSeries(context, seriesId, { command: 'restart' })).toThrow('Cannot restart');
});

it.each([
  ['keepEntries', LOGGED_DATES],
  ['deleteEntries', []],
] as const)('is deleted with "%s", which leaves %j', async (deletion, expectedDates) => {
  await deleteSeries(context, seriesId, deletion);

  expect(selectSeriesList(context.database)).toEqual([]);
  expect(listEntryDates(context)).toEqual(expectedDates);
});
