import { parseEntries, parseLines } from '@/tests/support/historyFiles';

describe('a note in a fuel log without a quantity column', () => {
  async function findRowType(amount: number, note: string) {
    const entries = await parseEntries([
      'Fecha;Importe;Nota',
      '2024-01-05;60;',
      `2024-01-19;${amount};${note}`,
    ]);
    return entries.at(-1)?.type;
  }

  it.each(['mirar aceite', 'echar aceite', 'Tyres low', 'Shell by the toll', 'Öl prüfen'])(
    'keeps the type "fill" for the comment "%s"',
    async (note) => {
      expect(await findRowType(55, note)).toBe('fill');
    },
  );

  it.each([
    ['Cambio de aceite', 'service'],
    ['ITV', 'service'],
    ['Parking at the airport', 'parking'],
  ])('gives the name "%s" the type %s', async (note, expected) => {
    expect(await findRowType(55, note)).toBe(expected);
  });

  it('sets the type when the amount is far from that of a fill', async () => {
    expect(await findRowType(400, 'renewed the insurance')).toBe('insurance');
  });

  it('sets the type by its first clause', async () => {
    expect(await findRowType(10, 'Gasolina, mirar aceite')).toBe('fill');
  });
});

it('reads a comment as a fill among fills that their notes name', async () => {
  const entries = await parseEntries([
    'Fecha;Importe;Nota',
    '2024-01-05;60;Gasolina',
    '2024-01-19;55;mirar aceite',
  ]);

  expect(entries.at(-1)?.type).toBe('fill');
});

it.each([
  ['check oil', 'fill'],
  ['Halfords brake pads', 'service'],
  ['MOT ok', 'service'],
  ['Tyres ok', 'fill'],
  ['Parking after work', 'parking'],
  ['Filled up after service', 'fill'],
])('reads a row with an empty quantity and the note "%s" as %s', async (note, expected) => {
  const entries = await parseEntries([
    'Date,Litres,Cost,Note',
    '2024-01-05,40,60,',
    `2024-01-19,,55,${note}`,
  ]);

  expect(entries.at(-1)?.type).toBe(expected);
});

it('classifies rows by a category column', async () => {
  const entries = await parseEntries([
    'Fecha;Tipo;Importe',
    '2024-01-05;Gasolina;60',
    '2024-01-06;Peaje;9',
    '2024-01-07;Alfombrillas;25',
  ]);

  expect(entries).toMatchObject([
    { type: 'fill' },
    { type: 'toll' },
    { type: 'other', note: 'Alfombrillas' },
  ]);
});

it('assumes the type when the file has only dates and amounts', async () => {
  const { assumedOptions } = await parseLines(['Date,Amount', '2024-01-05,60']);

  expect(assumedOptions.entryType).toBe('fill');
});

it('reads a row with only an amount in a fuel log as a fill', async () => {
  const [, entry] = await parseEntries(['Date,Litres,Cost', '2024-01-05,40,60', '2024-01-19,,48']);

  expect(entry).toMatchObject({ type: 'fill', amountCents: 4800, quantity: null });
});

describe('a cost among fills', () => {
  it.each([
    ['a quantity of 0', 'Date,Item,Litres,Cost', '2024-01-05,Insurance,0,400', 'insurance'],
    ['a quantity without a unit', 'Date,Item,Quantity,Cost', '2024-01-05,Tyres,2,160', 'service'],
    ['an amount column of its own', 'Date,Litres,Tolls (£)', '2024-01-05,,9', 'toll'],
  ])('keeps its type with %s', async (_variant, header, row, type) => {
    expect(await parseEntries([header, row])).toMatchObject([{ type }]);
  });

  it('assumes the type "other" when its description is unknown', async () => {
    const { assumedOptions } = await parseLines([
      'Date,Item,Litres,Cost',
      '2024-01-05,Shell,40,60',
      '2024-01-06,Roof box,,250',
    ]);

    expect(assumedOptions.entryType).toBe('other');
  });
});

it('reads a service whose note ends in a reminder as a service', async () => {
  const entries = await parseEntries([
    'Date,Litres,Cost,Note',
    '2024-01-05,40,60,',
    '2024-01-19,,55,Oil change - next at 60000',
  ]);

  expect(entries.at(-1)?.type).toBe('service');
});

it('reads a small fill with the note "AdBlue warning" as a fill', async () => {
  const entries = await parseEntries([
    'Date,Litres,Cost,Note',
    '2024-01-05,40,60,',
    '2024-01-19,16,24,AdBlue warning',
  ]);

  expect(entries.at(-1)?.type).toBe('fill');
});
