import { parseEntries, parseLines } from '@/tests/support/historyFiles';

const FUEL_HEADERS = '"Paliwo","Cena / L","Koszt","Ilość","Do pełna"';
const FILL_HEADERS = `"Licznik (km)","Data",${FUEL_HEADERS},${FUEL_HEADERS} 2,${FUEL_HEADERS} 3`;
const PETROL = '"Benzyna","1.5","61.20","40.000","Tak"';
const UNUSED_FUEL = '"","0","0","0","Nie"';

/** A Polish phone export. `trailingCells` follow the three fuels. */
function createFillSection({
  firstFuel = PETROL,
  secondFuel = UNUSED_FUEL,
  trailingCells = ['', '', '', ''],
} = {}) {
  return [
    '##Refuelling',
    [FILL_HEADERS, ...trailingCells.map(() => '"Inne"')].join(),
    [
      '"10250.0","2025-03-02 08:15:00"',
      firstFuel,
      secondFuel,
      UNUSED_FUEL,
      ...trailingCells,
    ].join(),
  ];
}

const WEB_EXPORT = [
  '#Reabastecimiento',
  '"Vehículo","Odómetro (km)","Fecha","Combustible",  "Precio / gal",  "Coste total",  "Volumen","Lleno","Segundo","Precio / gal","Coste total","Volumen","Lleno 2","Tercero","Precio / gal","Coste total","Volumen","Lleno 3","Notas"',
  '"Ibiza","500","2025-03-02 08:15","Diésel","1.5","60","40","Sí","","0","0","0","No","","0","0","0","No","%u017Dilina"',
  '"Vespa","90","2025-03-03 08:15","Gasolina","1.5","9","6","Sí","","0","0","0","No","","0","0","0","No",""',
];

it('reads a fill by position under a translated header that is invalid CSV', async () => {
  expect(await parseEntries(createFillSection())).toMatchObject([
    {
      line: 3,
      date: '2025-03-02',
      odometer: 10250,
      amountCents: 6120,
      quantity: 40,
      fullTank: true,
    },
  ]);
});

it('takes the word for "no" from the unused second fuel', async () => {
  const history = await parseLines(
    createFillSection({ firstFuel: '"Benzyna","1.5","30","20","Nie"' }),
  );

  expect(history).toMatchObject({ cars: [{ entries: [{ fullTank: false }] }], rowWarnings: [] });
});

it('adds a fill for a second fuel', async () => {
  const entries = await parseEntries(
    createFillSection({ secondFuel: '"LPG","0.8","24","30","Tak"' }),
  );

  expect(entries).toMatchObject([{ amountCents: 6120 }, { amountCents: 2400 }]);
});

it('reads AdBlue as a cost, not a fill', async () => {
  const entries = await parseEntries(
    createFillSection({ firstFuel: '"AdBlue","0.8","8","10","Tak"' }),
  );

  expect(entries).toMatchObject([{ type: 'other', quantity: null, note: 'AdBlue' }]);
});

it.each([
  [21, ['', '', '', 'Urlop']],
  [29, ['', '', '', '', '', '', '', '', '', '', 'Urlop', '0']],
])('finds the note of a fill with %d columns', async (_columnCount, trailingCells) => {
  expect(await parseEntries(createFillSection({ trailingCells }))).toMatchObject([
    { note: 'Urlop' },
  ]);
});

it('reads an iPhone export with CR line endings', async () => {
  expect(await parseEntries([createFillSection().join('\r')])).toMatchObject([
    { amountCents: 6120 },
  ]);
});

it('classifies an expense by its category', async () => {
  const lines = [
    '##Expense',
    'Odômetro (km),Data,Valor,Tipo,Local,Motivo,Obs',
    '0.0,2025-01-10 09:00:00,350,Seguro,,,',
  ];

  expect(await parseEntries(lines)).toMatchObject([
    { type: 'insurance', amountCents: 35000, odometer: null },
  ]);
});

it('keeps the kind of service in the note', async () => {
  const lines = [
    '##Service',
    'Licznik (km),Data,Koszt,Rodzaj,Miejsce,Uwagi',
    '900,2025-01-10,48,Olej,,5W-30',
  ];

  expect(await parseEntries(lines)).toMatchObject([{ type: 'service', note: 'Olej · 5W-30' }]);
});

it.each([
  ['##Income', 'income'],
  ['##Route', 'unknownSection'],
])('lists the rows of %s as skipped', async (title, reason) => {
  const { skippedRows } = await parseLines([
    ...createFillSection(),
    title,
    'Licznik,Data,Kwota',
    '900,2025-01-10,48',
  ]);

  expect(skippedRows).toEqual([{ line: 6, reason }]);
});

it('separates the cars of a web export by its leading column', async () => {
  const { cars } = await parseLines(WEB_EXPORT);

  expect(cars).toMatchObject([
    { name: 'Ibiza', fuelType: 'diesel' },
    { name: 'Vespa', fuelType: 'petrol' },
  ]);
});

it('assumes fuelUnit when a web export says "gal" beside kilometres', async () => {
  const { questions } = await parseLines(WEB_EXPORT);

  expect(questions).toContainEqual(expect.objectContaining({ kind: 'fuelUnit', answer: 'L' }));
});

it('decodes the %u escapes of a web export', async () => {
  const [entry] = await parseEntries(WEB_EXPORT);

  expect(entry?.note).toBe('Žilina');
});

it('asks about an expense category that names no type', async () => {
  const { unresolvedQuestions } = await parseLines([
    '##Expense',
    'Licznik (km),Data,Koszt,Rodzaj',
    '0,2025-01-10,350,Mandat',
  ]);

  expect(unresolvedQuestions).toMatchObject([{ kind: 'type', subject: 'Mandat' }]);
});
