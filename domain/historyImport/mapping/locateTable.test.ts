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
