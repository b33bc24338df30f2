import { parseEntries, parseLines, parseWithAnswers } from '@/tests/support/historyFiles';

it('reads a quoted odometer with grouped digits', async () => {
  expect(await parseEntries(['Date,Mileage,Cost', '2024-01-05,"47,671",31.39'])).toMatchObject([
    { odometer: 47671 },
  ]);
});

it.each(['PPL', 'Price per litre'])('reads 139.9 under "%s" as pence', async (header) => {
  const entries = await parseEntries([`Date,Litres,${header}`, '2024-01-05,20,139.9'], {
    currency: 'GBP',
  });

  expect(entries).toMatchObject([{ amountCents: 2798 }]);
});

it.each([
  ['7.5', 300],
  ['0.79', 3160],
])('reads 40 kWh at a unit price of %s as %i pence', async (price, expectedCents) => {
  const entries = await parseEntries(['Date,kWh,Price per kWh', `2024-01-05,40,${price}`], {
    currency: 'GBP',
  });

  expect(entries).toMatchObject([{ amountCents: expectedCents }]);
});

it('reads 7.5 as pence per kWh when only the fuel name identifies a charge', async () => {
  const entries = await parseEntries(
    ['Date,Fuel type,Quantity,Unit price', '2024-01-05,Electric,40,7.5'],
    { currency: 'GBP' },
  );

  expect(entries).toMatchObject([{ quantityUnit: 'kWh', amountCents: 300 }]);
});

it('reads 7.5 as pence per kWh when the fuel unit is answered as kWh', async () => {
  const entries = await parseEntries(['Date,Quantity,Unit price', '2024-01-05,40,7.5'], {
    currency: 'GBP',
    fuelUnit: 'kWh',
  });

  expect(entries).toMatchObject([{ quantityUnit: 'kWh', amountCents: 300 }]);
});

it('reads miles with litres', async () => {
  const { cars } = await parseLines(['Date,Odometer (miles),Litres,Cost', '2024-01-05,9000,40,60']);

  expect(cars).toMatchObject([{ unit: 'mi', entries: [{ odometer: 9000, quantity: 40 }] }]);
});

it('assumes fuelUnit for a Gallons column', async () => {
  const { questions } = await parseLines(['Date,Gallons,Cost', '2024-01-05,10,35']);

  expect(questions).toContainEqual(expect.objectContaining({ kind: 'fuelUnit', answer: 'usGal' }));
});

it('reads a currency column', async () => {
  const entries = await parseEntries([
    'Date,Cost,Currency',
    '2024-01-05,60,gbp',
    '2024-01-06,70,€',
  ]);

  expect(entries).toMatchObject([{ currency: 'GBP' }, { currency: 'EUR' }]);
});

it('takes the currency from the header', async () => {
  expect(await parseEntries(['Date,Cost (£)', '2024-01-05,60'])).toMatchObject([
    { currency: 'GBP' },
  ]);
});

it('assumes the currency for a $', async () => {
  const { questions } = await parseLines(['Date,Cost', '2024-01-05,$60']);

  expect(questions).toContainEqual(expect.objectContaining({ kind: 'currency', answer: 'USD' }));
});

it('groups a vehicle column without regard to case', async () => {
  const { cars } = await parseLines([
    'Date,Vehicle,Cost',
    '2024-01-05,León,60',
    '2024-01-06,Clio,50',
    '2024-01-07,LEON,40',
  ]);

  expect(cars.map(({ name, entries }) => [name, entries.length])).toEqual([
    ['León', 2],
    ['Clio', 1],
  ]);
});

it('ignores a side table to the right', async () => {
  const history = await parseLines([
    'Date,Litres,Cost,,Year,Total',
    '2024-01-05,40,60,,2023,900',
    ',,,,2024,60',
  ]);

  expect(history).toMatchObject({
    cars: [{ entries: [{ amountCents: 6000 }] }],
    skippedRows: [],
  });
});

it('reads NA cells as empty', async () => {
  const history = await parseLines(['Date,Odometer,Litres,Cost', '2024-01-05,NA,NA,60']);

  expect(history).toMatchObject({
    cars: [{ entries: [{ odometer: null, quantity: null }] }],
    rowWarnings: [],
  });
});

it('skips a row whose unquoted decimal comma shifts its cells', async () => {
  const { skippedRows } = await parseLines([
    'Date,Litres,Cost',
    '2024-01-05,40,60',
    '2024-01-19,30,5,48',
  ]);

  expect(skippedRows).toEqual([{ line: 3, reason: 'extraCells' }]);
});

it.each([
  ['a kWh column', ['Date,Litres,kWh,Cost', '2024-01-05,30,,45', '2024-01-06,,10.5,3']],
  ['a unit column', ['Datum;Menge;Einheit;Betrag', '05.01.24;30;l;45', '06.01.24;10,5;kWh;3']],
])('separates the charges of a plug-in hybrid by %s', async (_layout, lines) => {
  expect(await parseEntries(lines)).toMatchObject([
    { quantity: 30, quantityUnit: 'L' },
    { quantity: 10.5, quantityUnit: 'kWh' },
  ]);
});

it.each([
  ['a heading', 'February,,,,'],
  ['a subtotal', ',,40,60,'],
  ['a cost in another column', '2024-01-10,,,,400'],
])('marks no missed fill after %s', async (_variant, row) => {
  const entries = await parseEntries([
    'Date,Odometer,Litres,Fuel (£),Insurance (£)',
    '2024-01-05,9000,40,60,',
    row,
    '2024-02-02,9400,38,57,',
  ]);

  expect(entries.at(-1)).toMatchObject({ date: '2024-02-02', missedPreviousFill: false });
});

describe('an answer', () => {
  it('moves a field to the chosen column', async () => {
    const { cars } = await parseWithAnswers(['Date,My share,Cost', '2024-01-05,20,60'], {
      'My share': 'amount',
    });

    expect(cars).toMatchObject([{ entries: [{ amountCents: 2000 }] }]);
  });

  it('that leaves no date column leaves a question unresolved', async () => {
    const { unresolvedQuestions } = await parseWithAnswers(['Date,Cost', '2024-01-05,60'], {
      Date: 'note',
    });

    expect(unresolvedQuestions).toMatchObject([{ kind: 'missingDate' }]);
  });

  it('joins two names of one car', async () => {
    const lines = ['Date,Car,Cost', '2024-01-05,Golf,60', '2024-01-06,VW,50'];
    const { cars } = await parseWithAnswers(lines, { Golf: 'sharedCar', VW: 'sharedCar' });

    expect(cars).toMatchObject([{ entries: [{ line: 2 }, { line: 3 }] }]);
  });
});

describe('a column for each cost', () => {
  it('gives the quantity only to the fill', async () => {
    expect(await parseEntries(['Date,Litres,Fuel,Tolls', '2024-01-05,40,60,9'])).toMatchObject([
      { type: 'fill', quantity: 40 },
      { type: 'toll', quantity: null },
    ]);
  });

  it('gives the litres and the kWh of one row to their own fuels', async () => {
    const entries = await parseEntries([
      'Date,Litres,kWh,Petrol,Charging',
      '2024-01-05,30,10,45,4',
    ]);

    expect(entries).toMatchObject([
      { amountCents: 4500, quantity: 30, quantityUnit: 'L' },
      { amountCents: 400, quantity: 10, quantityUnit: 'kWh' },
    ]);
  });

  it('keeps the header of a service column as the note', async () => {
    expect(await parseEntries(['Date,MOT (£),Tyres (£)', '2024-01-05,55,120'])).toMatchObject([
      { note: 'MOT' },
      { note: 'Tyres' },
    ]);
  });

  it('takes the currency from the header, or else from the first cost header with one', async () => {
    const entries = await parseEntries(['Date,Fuel (£),Tolls (CHF),Parking', '2024-01-05,60,9,4']);

    expect(entries.map(({ currency }) => currency)).toEqual(['GBP', 'CHF', 'GBP']);
  });

  it.each(['', '0.00', '£ -'])('lists no skipped row for the unused cell "%s"', async (cell) => {
    const { skippedRows } = await parseLines([
      'Date,Fuel,Tolls',
      `2024-01-05,60,${cell}`,
      `2024-01-06,${cell},9`,
    ]);

    expect(skippedRows).toEqual([]);
  });

  it('lists a skipped row with several amounts once', async () => {
    const { skippedRows } = await parseLines(['Date,Fuel,Tolls', '2024-01-05,60,9', 'Total,60,9']);

    expect(skippedRows).toEqual([{ line: 3, reason: 'invalidDate', value: 'Total' }]);
  });

  it('warns of an odometer jump in a last row with several amounts', async () => {
    const { rowWarnings } = await parseLines([
      'Date,Odometer,Fuel,Tolls',
      '2024-01-05,1000,60,',
      '2024-01-06,15000,55,9',
    ]);

    expect(rowWarnings).toEqual([{ line: 3, reason: 'odometerJump', value: '15000' }]);
  });
});
