import { parseEntries } from '@/tests/support/historyFiles';

/** `cells` are the label, the litres and the cost of a row that follows two fills. */
async function parseRowAfterFills(labelHeader: string, cells: string) {
  const entries = await parseEntries([
    `Date,${labelHeader},Litres,Cost`,
    '2024-01-05,Diesel,40,60',
    '2024-01-19,Diesel,44,66',
    `2024-01-20,${cells}`,
  ]);
  return entries.at(-1);
}

it.each([
  ['Item', 'Oil,1,12', 'service'],
  ['Item', 'Castrol engine oil 5W-30,5,45', 'service'],
  ['Item', 'AdBlue 25 L,25,20', 'other'],
  ['Type', 'Coolant,5,8', 'service'],
  ['Fuel type', 'AdBlue,30,25', 'other'],
  ['Note', 'aceite,1,12', 'service'],
  ['Note', 'Motoröl,1,12', 'service'],
  ['Note', 'added AdBlue,10,15', 'other'],
  ['Note', 'screenwash,5,4', 'other'],
])('reads the %s row "%s" as a cost of type %s', async (header, cells, type) => {
  expect(await parseRowAfterFills(header, cells)).toMatchObject({ type, quantity: null });
});

it.each([
  ['Item', 'Gulf Oil,12,18'],
  ['Item', 'Diesel + AdBlue,45,80'],
  ['Type', 'Gas oil,40,60'],
  ['Note', 'AdBlue,45,68'],
  ['Note', 'Oil change,42,63'],
  ['Note', 'mirar aceite,10,15'],
  ['Note', 'check coolant,10,15'],
])('keeps the %s row "%s" as a fill', async (header, cells) => {
  expect(await parseRowAfterFills(header, cells)).toMatchObject({ type: 'fill' });
});

it('keeps the name in a fuel column as the note', async () => {
  expect(await parseRowAfterFills('Fuel type', 'AdBlue,10,12')).toMatchObject({ note: 'AdBlue' });
});

it('compares the quantity with the fills of the same car', async () => {
  const entries = await parseEntries([
    'Date,Vehicle,Litres,Cost,Note',
    '2024-01-05,Van,70,105,',
    '2024-01-06,Van,72,108,',
    '2024-01-07,Vespa,6,9,',
    '2024-01-08,Vespa,6,9,added coolant',
  ]);

  expect(entries.at(-1)?.type).toBe('fill');
});

it('reads oil as a cost in a file without fills', async () => {
  expect(await parseEntries(['Date,Litres,Cost,Note', '2024-01-05,1,12,Oil'])).toMatchObject([
    { type: 'service' },
  ]);
});
