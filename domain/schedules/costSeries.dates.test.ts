import type { CalendarDate } from '../calendarDate';
import {
  createSeries,
  getNextOccurrenceDate,
  listOccurrences,
  type CostSeries,
  type Repetition,
} from './costSeries';
import { changeRule, resumeSeries, stopAfter } from './seriesRevision';

function createPaymentSeries(date: CalendarDate, repetition: Partial<Repetition> = {}): CostSeries {
  return createSeries(
    'series',
    { carId: 'car', type: 'payment', amountCents: 28_900, currency: 'EUR', note: null, date },
    { frequency: 'monthly', endDate: null, ...repetition },
  );
}

function listDates(series: CostSeries, lastDate: CalendarDate): CalendarDate[] {
  return listOccurrences(series, lastDate).map(({ date }) => date);
}

const SERIES = createPaymentSeries('2024-01-01');

it('lists 11 monthly dates from 1 January to 28 November', () => {
  expect(listDates(SERIES, '2024-11-28')).toHaveLength(11);
});

it('uses the last day of each month for a series on the 31st', () => {
  expect(listDates(createPaymentSeries('2024-01-31'), '2024-04-30')).toEqual([
    '2024-01-31',
    '2024-02-29',
    '2024-03-31',
    '2024-04-30',
  ]);
});

it('repeats a yearly series of 29 February on the 28th', () => {
  const series = createPaymentSeries('2024-02-29', { frequency: 'yearly' });

  expect(listDates(series, '2025-03-01')).toEqual(['2024-02-29', '2025-02-28']);
});

it('includes an occurrence on the end date and none after it', () => {
  expect(listDates({ ...SERIES, endDate: '2024-02-01' }, '2024-11-28')).toEqual([
    '2024-01-01',
    '2024-02-01',
  ]);
});

it('lists nothing before the start date', () => {
  expect(listDates(SERIES, '2023-12-31')).toEqual([]);
});

it('lists nothing after a series was stopped', () => {
  expect(listDates(stopAfter(SERIES, '2024-01-20'), '2024-11-28')).toEqual(['2024-01-01']);
});

it('has no next occurrence after the end date', () => {
  expect(getNextOccurrenceDate({ ...SERIES, endDate: '2024-02-15' }, '2024-02-01')).toBeNull();
});

it('has its start as the next occurrence three years before it', () => {
  expect(getNextOccurrenceDate(SERIES, '2021-01-01')).toBe('2024-01-01');
});

it('skips the occurrences that fell while a series was stopped', () => {
  const resumedSeries = resumeSeries(stopAfter(SERIES, '2024-01-10'), 'future', '2024-11-28');

  expect(listDates(resumedSeries, '2024-12-31')).toEqual(['2024-01-01', '2024-12-01']);
});

describe('a price rise in March', () => {
  const raisedSeries = changeRule(SERIES, { amountCents: 30_000 }, '2024-03');

  it('keeps both prices when the currency of every month is corrected', () => {
    const series = changeRule(raisedSeries, { currency: 'GBP' }, null);

    expect(listOccurrences(series, '2024-03-01')).toMatchObject([
      { amountCents: 28_900, currency: 'GBP' },
      { amountCents: 28_900, currency: 'GBP' },
      { amountCents: 30_000, currency: 'GBP' },
    ]);
  });

  it('leaves no earlier rule when it is reverted', () => {
    expect(changeRule(raisedSeries, { amountCents: 28_900 }, '2024-03')).toEqual(SERIES);
  });
});
