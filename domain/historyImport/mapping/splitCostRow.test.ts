import { parseEntries, parseLines } from '@/tests/support/historyFiles';

it('gives the quantity only to the fill', async () => {
  expect(await parseEntries(['Date,Litres,Fuel,Tolls', '2024-01-05,40,60,9'])).toMatchObject([
    { type: 'fill', quantity: 40 },
    { type: 'toll', quantity: null },
  ]);
});

it('gives the litres and the kWh of one row to their own fuels', async () => {
  const entries = await parseEntries(['Date,Litres,kWh,Petrol,Charging', '2024-01-05,30,10,45,4']);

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
