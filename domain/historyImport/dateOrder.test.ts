import { parseEntries, parseLines } from '@/tests/support/historyFiles';

function createLines(dates: string[]): string[] {
  return ['Date,Litres,Cost', ...dates.map((date) => `${date},40,60`)];
}

it.each([
  ['one day above 12', ['5/8/2020', '5/30/2020'], '2020-05-08'],
  [
    'a day above 12 after 200 rows',
    [...Array<string>(200).fill('5/8/2020'), '5/30/2020'],
    '2020-05-08',
  ],
  ['dots', ['01.02.2024'], '2024-02-01'],
  ['an equal day and month', ['03/03/2024'], '2024-03-03'],
  ['month names only', ['Jan 2026', 'Feb 2026'], '2026-01-01'],
  ['month numbers only', ['2026-01', '2026-02'], '2026-01-01'],
])('decides a column with %s', async (_description, dates, expectedDate) => {
  const { cars, unresolvedQuestions } = await parseLines(createLines(dates));

  expect(unresolvedQuestions).toEqual([]);
  expect(cars[0]?.entries[0]?.date).toBe(expectedDate);
});

it.each([
  ['fits two orders', ['01/02/2024', '01/03/2024']],
  ['mixes two orders', ['25/01/2024', '26/01/2024', '01/27/2024']],
  ['may start with a two-digit year', ['24-03-10', '24-03-27', '24-04-02']],
  ['has six digits that may end with the year', ['010324', '150324']],
])('asks about a column that %s', async (_description, dates) => {
  const { unresolvedQuestions } = await parseLines(createLines(dates));

  expect(unresolvedQuestions).toMatchObject([{ kind: 'dateOrder' }]);
});

it('follows the chosen order', async () => {
  const entries = await parseEntries(createLines(['01/02/2024']), { dateOrder: 'monthFirst' });

  expect(entries).toMatchObject([{ date: '2024-01-02' }]);
});

it('ignores a remembered order that the column rules out', async () => {
  const entries = await parseEntries(createLines(['25/02/2024']), { dateOrder: 'monthFirst' });

  expect(entries).toMatchObject([{ date: '2024-02-25' }]);
});

it('skips a month among days, which labels a subtotal', async () => {
  const { skippedRows } = await parseLines(createLines(['2024-03-05', 'March 2024']));

  expect(skippedRows).toEqual([{ line: 3, reason: 'invalidDate', value: 'March 2024' }]);
});

it('joins a year and a month name without a day', async () => {
  const entries = await parseEntries(['Year,Month,Litres,Cost', '2024,March,40,60']);

  expect(entries).toMatchObject([{ date: '2024-03-01' }]);
});
