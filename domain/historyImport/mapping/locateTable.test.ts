import { parseEntries, parseLines } from '@/tests/support/historyFiles';

const HEADER = 'Date,Odometer,Litres,Cost';
const ROW = '2024-01-05,72000,40,60';

it('finds the header below several dated title lines', async () => {
  const entries = await parseEntries([
    'Car,Fiesta,,',
    'Bought,2019-03-15,Price,8500',
    'Last MOT,2023-03-20,Miles,61000',
    HEADER,
    ROW,
  ]);

  expect(entries).toMatchObject([{ date: '2024-01-05', amountCents: 6000 }]);
});

it('continues the table below a repeated header', async () => {
  expect(await parseLines([HEADER, ROW, HEADER, '2024-02-02,72400,38,57'])).toMatchObject({
    cars: [{ entries: [{ line: 2 }, { line: 4 }] }],
    skippedRows: [],
  });
});

it('continues the table below the header of a side table', async () => {
  const entries = await parseEntries([
    `${HEADER},,`,
    ROW,
    ',,,,Date,Cost',
    '2024-02-02,72400,38,57',
  ]);

  expect(entries).toHaveLength(2);
});

it('skips the rows of a second table with other columns', async () => {
  const { skippedRows } = await parseLines([
    HEADER,
    ROW,
    'Date,Item,Cost,Odometer',
    '2024-01-17,MOT,54.85,72050',
  ]);

  expect(skippedRows).toEqual([{ line: 4, reason: 'otherTable' }]);
});

it.each([
  ['without a header', []],
  ['under unknown headers', ['Mois,Jour,An,Plein']],
])('reads a date split over columns %s once they are chosen', async (_layout, headerLines) => {
  const lines = [...headerLines, '3,18,24,41.5', '4,9,24,38.2'];
  const columns = (await parseLines(lines)).questions.filter(({ kind }) => kind === 'column');
  const roles = ['month', 'day', 'year', 'quantity'];
  const answers = Object.fromEntries(roles.map((role, index) => [columns[index]?.key ?? '', role]));

  expect(await parseEntries(lines, answers)).toMatchObject([
    { date: '2024-03-18', quantity: 41.5 },
    { date: '2024-04-09', quantity: 38.2 },
  ]);
});
