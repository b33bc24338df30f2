import {
  getNextOccurrenceDate,
  listDueDates,
  rescheduleSeries,
  resumeSeries,
  type CostSeries,
} from './costSeries';

const SERIES: CostSeries = {
  id: 'series',
  carId: 'car',
  type: 'payment',
  amountCents: 28_900,
  currency: 'EUR',
  note: null,
  frequency: 'monthly',
  startDate: '2024-01-01',
  endDate: null,
  nextOccurrenceIndex: 0,
  isContractPayment: false,
  stoppedAt: null,
  isStoppedByPayOff: false,
};

it('lists 11 monthly dates from 1 January to 28 November', () => {
  expect(listDueDates(SERIES, '2024-11-28')).toHaveLength(11);
});

it('uses the last day of each month for a series on the 31st', () => {
  expect(listDueDates({ ...SERIES, startDate: '2024-01-31' }, '2024-04-30')).toEqual([
    '2024-01-31',
    '2024-02-29',
    '2024-03-31',
    '2024-04-30',
  ]);
});

it('repeats a yearly series of 29 February on the 28th', () => {
  expect(
    listDueDates({ ...SERIES, frequency: 'yearly', startDate: '2024-02-29' }, '2025-03-01'),
  ).toEqual(['2024-02-29', '2025-02-28']);
});

it('includes an occurrence on the end date and none after it', () => {
  expect(listDueDates({ ...SERIES, endDate: '2024-02-01' }, '2024-11-28')).toEqual([
    '2024-01-01',
    '2024-02-01',
  ]);
});

it('lists nothing before the start date', () => {
  expect(listDueDates(SERIES, '2023-12-31')).toEqual([]);
});

it('lists nothing for a stopped series', () => {
  expect(listDueDates({ ...SERIES, stoppedAt: '2024-01-01' }, '2024-11-28')).toEqual([]);
});

it('has no next occurrence after the end date', () => {
  expect(
    getNextOccurrenceDate({ ...SERIES, endDate: '2024-02-15', nextOccurrenceIndex: 2 }),
  ).toBeNull();
});

it('skips the occurrences that fell while a series was stopped', () => {
  const resumedSeries = resumeSeries(
    { ...SERIES, nextOccurrenceIndex: 2, stoppedAt: '2024-02-10' },
    '2024-11-28',
  );
  expect(getNextOccurrenceDate(resumedSeries)).toBe('2024-12-01');
});

it('does not repeat a month when the start date moves', () => {
  const rescheduledSeries = rescheduleSeries(
    { ...SERIES, nextOccurrenceIndex: 3 },
    '2024-01-15',
    '2024-03-01',
  );
  expect(getNextOccurrenceDate(rescheduledSeries)).toBe('2024-04-15');
});
