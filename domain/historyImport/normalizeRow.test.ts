import { parseEntries, parseLines } from '@/tests/support/historyFiles';

const HEADER = 'Date,Odometer (km),Litres,Unit price,Total,Note';
const COLUMNS = { date: 0, odometer: 1, quantity: 2, unitPrice: 3, amount: 4, note: 5 };

function parseRows(...rows: string[]) {
  return parseLines([HEADER, ...rows], { columns: COLUMNS });
}

function parseRowEntries(...rows: string[]) {
  return parseEntries([HEADER, ...rows], { columns: COLUMNS });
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

  it('reads 45.000 as thousands beside a quantity with a decimal comma', async () => {
    expect(await parseRowEntries('2024-01-05,,"35,5",,45.000')).toMatchObject([
      { amountCents: 4500000 },
    ]);
  });

  it('takes the decimal separator from a quantity with three decimals', async () => {
    expect(await parseRowEntries('2024-01-05,,"20,000","1,519",')).toMatchObject([
      { amountCents: 3038 },
    ]);
  });

  it('assumes the decimal separator when 1.234 is the only evidence', async () => {
    const { assumedOptions } = await parseRows('2024-01-05,,,,1.234');

    expect(assumedOptions.decimalSeparator).toBe('.');
  });
});

it.each([
  [',,40,,60', 'missingDate'],
  ['Total,,40,,60', 'invalidDate'],
  ['2027-01-09,,40,,60', 'futureDate'],
  ['2024-01-05,,40,,', 'missingAmount'],
  ['2024-01-05,,40,1.5,#REF!', 'invalidAmount'],
  ['2024-01-05,,40,1.5,0', 'nonPositiveAmount'],
  ['2024-01-05,,40,,-60', 'nonPositiveAmount'],
  ['2024-01-05,,40,,1000000000', 'amountTooLarge'],
])('skips "%s" as %s', async (row, reason) => {
  expect(await parseRows(row)).toMatchObject({ cars: [], skippedRows: [{ line: 2, reason }] });
});

it.each([
  ['2024-01-05,45k,40,,60', 'invalidOdometer'],
  ['2024-01-05,10000000,40,,60', 'invalidOdometer'],
  ['2024-01-05,,10000,,60', 'invalidQuantity'],
])('imports "%s" with the warning %s', async (row, reason) => {
  expect(await parseRows(row)).toMatchObject({
    cars: [{ entries: [{ amountCents: 6000 }] }],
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
    '2024-01-08,1500,40,,0',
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
