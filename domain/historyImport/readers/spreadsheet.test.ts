import { parseEntries, parseLines } from '@/tests/support/historyFiles';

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

it('reads miles with litres', async () => {
  const { cars } = await parseLines(['Date,Odometer (miles),Litres,Cost', '2024-01-05,9000,40,60']);

  expect(cars).toMatchObject([{ unit: 'mi', entries: [{ odometer: 9000, quantity: 40 }] }]);
});

it('assumes fuelUnit for a Gallons column', async () => {
  const { assumedOptions } = await parseLines(['Date,Gallons,Cost', '2024-01-05,10,35']);

  expect(assumedOptions.fuelUnit).toBe('usGal');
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
  const { assumedOptions } = await parseLines(['Date,Cost', '2024-01-05,$60']);

  expect(assumedOptions.currency).toBe('USD');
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
