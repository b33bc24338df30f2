import { parseEntries, parseLines } from '@/tests/support/historyFiles';

const HEADER = 'Date,Odometer (km),Litres,Unit price,Total,Note';
const VALID_ROW = '2024-02-01,9000,30,,45';

function parseRows(...rows: string[]) {
  return parseLines([HEADER, ...rows]);
}

function parseRowEntries(...rows: string[]) {
  return parseEntries([HEADER, ...rows]);
}

describe('the amount', () => {
  it('is the total, even where quantity × unit price differs', async () => {
    expect(await parseRowEntries('2024-01-05,,40,1.5,55')).toMatchObject([{ amountCents: 5500 }]);
  });

  it('is quantity × unit price without a total', async () => {
    expect(await parseRowEntries('2024-01-05,,40,1.5,')).toMatchObject([{ amountCents: 6000 }]);
  });

  it('rounds half a cent up', async () => {
    expect(await parseRowEntries('2024-01-05,,0.5,,1.005')).toMatchObject([{ amountCents: 101 }]);
  });

  it('reads 45.000 as thousands beside a unit price with a decimal comma', async () => {
    expect(await parseRowEntries('2024-01-05,,36,"1250,5",45.000')).toMatchObject([
      { amountCents: 4500000 },
    ]);
  });

  it.each(['', '0', '#REF!'])('is not known for a fill with the total "%s"', async (total) => {
    expect(await parseRowEntries('2024-01-04,,30,,45', `2024-01-05,,40,,${total}`)).toMatchObject([
      { amountCents: 4500 },
      { amountCents: null, quantity: 40 },
    ]);
  });

  it('is 0 for a free charge', async () => {
    expect(await parseEntries(['Date,kWh,Cost', '2024-01-05,30,0'])).toMatchObject([
      { amountCents: 0 },
    ]);
  });

  it('is asked about when half of the amounts are negative', async () => {
    const { unresolvedQuestions } = await parseRows('2024-01-05,,40,,-60', '2024-01-06,,30,,45');

    expect(unresolvedQuestions).toMatchObject([{ kind: 'costSign' }]);
  });

  it('takes the decimal separator from a quantity with three decimals', async () => {
    expect(await parseRowEntries('2024-01-05,,"20,000","1,519",')).toMatchObject([
      { amountCents: 3038 },
    ]);
  });
});

it.each([
  [',,40,,60', 'missingDate'],
  ['Total,,40,,60', 'invalidDate'],
  ['2027-01-09,,40,,60', 'futureDate'],
  ['2024-01-05,,,,', 'noContent'],
  ['2024-01-05,,,,#REF!', 'invalidAmount'],
  ['2024-01-05,,40,,-60', 'income'],
  ['2024-01-05,,40,,1000000000', 'amountTooLarge'],
])('skips "%s" as %s', async (row, reason) => {
  expect((await parseRows(row, VALID_ROW)).skippedRows).toMatchObject([{ line: 2, reason }]);
});

it.each([
  ['2024-01-05,45k,40,,60', 'invalidOdometer'],
  ['2024-01-05,10000000,40,,60', 'invalidOdometer'],
  ['2024-01-05,,10000,,60', 'invalidQuantity'],
])('imports "%s" with the warning %s', async (row, reason) => {
  expect(await parseRows(row, VALID_ROW)).toMatchObject({
    cars: [{ entries: [{ amountCents: 6000 }, { amountCents: 4500 }] }],
    rowWarnings: [{ line: 2, reason }],
  });
});

it('shortens a note to 2,000 characters', async () => {
  const [entry] = await parseRowEntries(`2024-01-05,,40,,60,${'x'.repeat(2_001)}`);

  expect(entry?.note).toHaveLength(2_000);
});

describe('the odometer', () => {
  it.each(['0', ''])('is no reading when it is "%s"', async (odometer) => {
    expect(await parseRowEntries(`2024-01-05,${odometer},40,,60`)).toMatchObject([
      { odometer: null },
    ]);
  });

  it('is dropped from the fewest rows that restore the order', async () => {
    const entries = await parseRowEntries(
      '2024-01-01,1000,40,,60',
      '2024-01-02,91500,40,,60',
      '2024-01-03,2000,40,,60',
      '2024-01-04,2500,40,,60',
    );

    expect(entries.map(({ odometer }) => odometer)).toEqual([1000, null, 2000, 2500]);
  });

  it('never conflicts within one day', async () => {
    const entries = await parseRowEntries('2024-01-01,1400,40,,60', '2024-01-01,1000,40,,60');

    expect(entries.map(({ odometer }) => odometer)).toEqual([1000, 1400]);
  });

  it('raises a warning when the latest reading is an implausible jump', async () => {
    const { rowWarnings } = await parseRows('2024-01-01,1000,40,,60', '2024-01-08,15000,40,,60');

    expect(rowWarnings).toEqual([{ line: 3, reason: 'odometerJump', value: '15000' }]);
  });
});

describe('missedPreviousFill', () => {
  const ROWS = [
    '2024-01-01,1000,40,,60',
    '2024-01-08,1500,40,,-60',
    '2024-01-15,2000,40,,60',
    '2024-01-22,2500,40,,60',
  ];

  it.each([
    ['oldest first', ROWS],
    ['newest first', [...ROWS].reverse()],
    ['undated', ROWS.map((row) => row.replace('2024-01-08', ''))],
  ])('is set on the fill after a skipped one (%s)', async (_variant, rows) => {
    const entries = await parseRowEntries(...rows);

    expect(entries.map(({ missedPreviousFill }) => missedPreviousFill)).toEqual([
      false,
      true,
      false,
    ]);
  });
});
