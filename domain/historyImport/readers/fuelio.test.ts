import { parseEntries, parseLines } from '@/tests/support/historyFiles';

const LOG_HEADER =
  'Data,Odo (mi),Fuel (litres),Full,Price (optional),mpg (optional),latitude (optional),longitude (optional),City (optional),Notes (optional),Missed,TankNumber';

function createExport({ fuelUnitCode = 0, fills = [] as string[], costs = [] as string[] }) {
  return [
    '"## Vehicle"',
    'Name,DistUnit,FuelUnit,VIN,Make,Model,Year,FuelUnitTank2',
    `Panda,1,${fuelUnitCode},not a VIN,Fiat,Panda 4x4,2015,4`,
    '"## Log"',
    LOG_HEADER,
    ...fills,
    '"## CostCategories"',
    'CostTypeID,Name',
    '31,Ubezpieczenie',
    '35,Road tax',
    '"## Costs"',
    'CostTitle,Date,Odo,CostTypeID,Notes,Cost,isTemplate,isIncome',
    ...costs,
    '"## FavStations"',
    'NameBrand,StationID',
    'Corner garage,1',
  ];
}

const FILL = '2024-03-10 16:01,1000.0,10.0,1,60.5,99,0,0,,,0,1';

it('reads the car from the Vehicle section', async () => {
  const { cars } = await parseLines(createExport({ fills: [FILL] }));

  expect(cars).toMatchObject([
    { name: 'Panda', make: 'Fiat', model: 'Panda 4x4', year: 2015, unit: 'mi' },
  ]);
});

it('drops an invalid VIN', async () => {
  const { cars } = await parseLines(createExport({ fills: [FILL] }));

  expect(cars).toMatchObject([{ vin: null }]);
});

it('reads the Price column as the total', async () => {
  expect(await parseEntries(createExport({ fills: [FILL] }))).toMatchObject([
    { date: '2024-03-10', amountCents: 6050, odometer: 1000, quantity: 10 },
  ]);
});

it('assumes only the currency', async () => {
  const { questions } = await parseLines(createExport({ fills: [FILL] }));

  expect(questions).toMatchObject([{ kind: 'currency', answer: 'EUR' }]);
});

it('recognises the Log table on its own', async () => {
  expect(await parseLines([LOG_HEADER, FILL])).toMatchObject({
    format: 'fuelio',
    cars: [{ entries: [{ amountCents: 6050 }] }],
  });
});

it.each(['My fills', '# Source: phone'])(
  'ignores "%s" above the header of a section',
  async (line) => {
    expect(await parseEntries(['## Log', line, LOG_HEADER, FILL])).toMatchObject([
      { amountCents: 6050 },
    ]);
  },
);

it.each([
  ['1', true],
  ['0', false],
  ['2', false],
])('reads Full %s as fullTank %s', async (code, fullTank) => {
  expect(await parseEntries([LOG_HEADER, `2024-03-10,1000,10,${code},60`])).toMatchObject([
    { fullTank },
  ]);
});

it('counts the lines of a multi-line note', async () => {
  const entries = await parseEntries([
    LOG_HEADER,
    '2024-03-10,1000,10,1,60,,,,,"One',
    'Two",0,1',
    '2024-03-20,1300,10,1,60',
  ]);

  expect(entries).toMatchObject([{ line: 2, note: 'One\nTwo' }, { line: 4 }]);
});

it.each([
  [1, 37.854, 'L'],
  [2, 45.461, 'L'],
  [3, 10, 'kWh'],
])('stores 10 units of FuelUnit %d as %d %s', async (fuelUnitCode, quantity, quantityUnit) => {
  const [entry] = await parseEntries(createExport({ fuelUnitCode, fills: [FILL] }));

  expect(entry?.quantity).toBeCloseTo(quantity, 3);
  expect(entry?.quantityUnit).toBe(quantityUnit);
});

it('imports a second-tank fill in kg without its quantity', async () => {
  const fills = ['2024-03-10,1000,12.5,1,15.2,,,,,,0,2'];

  expect(await parseEntries(createExport({ fills }))).toMatchObject([
    { amountCents: 1520, quantity: null },
  ]);
});

it.each([
  [1, 'service'],
  [2, 'service'],
  [4, 'tax'],
  [5, 'parking'],
  [6, 'other'],
  [7, 'toll'],
  [31, 'insurance'],
  [35, 'tax'],
])('reads cost category %d as %s', async (categoryId, type) => {
  const costs = [`Bill,2024-02-08 14:57,0,${categoryId},,80.0,0,0`];

  expect(await parseEntries(createExport({ costs }))).toMatchObject([{ type }]);
});

it.each([
  ['Wash,2024-02-08,0,6,,8,1,0', 'template'],
  ['Car share,2024-02-09,0,6,,20,0,1', 'income'],
])('skips the cost "%s" as %s', async (cost, reason) => {
  const { skippedRows } = await parseLines(createExport({ costs: [cost] }));

  expect(skippedRows).toEqual([{ line: 12, reason }]);
});
