import { parseEntries } from '@/tests/support/historyFiles';

async function listCosts(lines: string[]): Promise<string[]> {
  return (await parseEntries(lines)).map(({ type, amountCents }) => `${type} ${amountCents}`);
}

it('imports every cost column at once', async () => {
  const lines = ['Date,Fuel,Insurance,Tolls', '2024-01-05,60,,9', '2024-01-06,,400,'];

  expect(await listCosts(lines)).toEqual(['fill 6000', 'toll 900', 'insurance 40000']);
});

it('imports a cost column beside the amount of a fuel log', async () => {
  const lines = ['Date,Litres,Cost,Parking', '2024-01-05,40,60,3'];

  expect(await listCosts(lines)).toEqual(['fill 6000', 'parking 300']);
});

it.each([
  ['after', ['Fecha;Gasolina;Peajes;Total', '2024-01-05;60;9;69']],
  ['before', ['Fecha;Importe;Gasolina;Peajes', '2024-01-05;69;60;9']],
])('ignores a total %s the cost columns', async (_position, lines) => {
  expect(await listCosts(lines)).toEqual(['fill 6000', 'toll 900']);
});

it('imports an unknown column as "other" when the total includes it', async () => {
  const lines = ['Date,Fuel,Tolls,Ferry,Total', '2024-01-05,60,9,31,100'];

  expect(await listCosts(lines)).toEqual(['fill 6000', 'toll 900', 'other 3100']);
});

it('imports a sparse unknown column as "other"', async () => {
  const lines = ['Date,Fuel,Tolls,Accessories', '2024-01-05,60,9,', '2024-01-06,,,25'];

  expect(await listCosts(lines)).toEqual(['fill 6000', 'toll 900', 'other 2500']);
});

it('imports a cost column that is empty in the first 100 rows', async () => {
  const fills = Array.from({ length: 100 }, () => '2024-01-05,60,');
  const costs = await listCosts(['Date,Fuel,Insurance', ...fills, '2024-01-06,,400']);

  expect(costs.at(-1)).toBe('insurance 40000');
});

it.each([
  ['Next service', '15000'],
  ['Tyre pressure', '32'],
  ['Toll', '1'],
  ['Oil change', '45000'],
  ['Tax %', '21'],
])('reads no cost from "%s" with the value %s', async (header, value) => {
  expect(await listCosts([`Date,Cost,${header}`, `2024-01-05,60,${value}`])).toEqual(['fill 6000']);
});

it('reads no cost from a sales tax', async () => {
  const lines = ['Date,Litres,Cost,Tax', '2024-01-05,40,60,10', '2024-01-19,30,48,8'];

  expect(await listCosts(lines)).toEqual(['fill 6000', 'fill 4800']);
});

it('keeps the items of a workshop invoice as one service', async () => {
  const lines = ['Date,Tyres,Labour,Tax,Total', '2024-01-05,200,50,50,300'];

  expect(await listCosts(lines)).toEqual(['service 30000']);
});

it('reads no cost from a tyre pressure beside each fill', async () => {
  const lines = ['Date,Gallons,Cost,Tires', '2024-01-05,12,40,32', '2024-01-19,10,35,33'];

  expect(await listCosts(lines)).toEqual(['fill 4000', 'fill 3500']);
});

it('keeps the total of a fuel log that has no other fuel amount', async () => {
  const lines = ['Date,Litres,Parking,Total cost', '2024-01-05,40,3,60', '2024-01-19,30,,48'];

  expect(await listCosts(lines)).toEqual(['fill 6000', 'fill 4800']);
});

it('reads no cost from a running sum', async () => {
  const lines = [
    'Date,Service cost,Total service cost',
    '2024-01-05,60,60',
    '2024-02-05,48,108',
    '2024-03-05,52,160',
  ];

  expect(await listCosts(lines)).toEqual(['service 6000', 'service 4800', 'service 5200']);
});

it('reads the amount after tax as the amount of a fill', async () => {
  const lines = [
    'Date,Litres,Cost before tax,Tax,Cost after tax',
    '2024-01-05,40,50,10,60',
    '2024-01-19,30,40,8,48',
  ];

  expect(await listCosts(lines)).toEqual(['fill 6000', 'fill 4800']);
});

it('imports a tax that is paid with the insurance', async () => {
  const lines = ['Fecha;Seguro;Impuesto', '2023-01-05;400;180', '2024-01-05;420;190'];

  expect(await listCosts(lines)).toEqual([
    'insurance 40000',
    'tax 18000',
    'insurance 42000',
    'tax 19000',
  ]);
});

it('imports two grades of one fuel', async () => {
  const lines = ['Fecha;Gasolina 95;Gasolina 98;Peajes', '2024-01-05;60;;9', '2024-01-19;;65;'];

  expect(await listCosts(lines)).toEqual(['fill 6000', 'toll 900', 'fill 6500']);
});

it('imports an unknown first column that the total includes', async () => {
  const lines = ['Date,Ferry,Fuel,Tolls,Total', '2024-01-05,31,60,9,100'];

  expect(await listCosts(lines)).toEqual(['other 3100', 'fill 6000', 'toll 900']);
});

it('reads a service and its sales tax as one service', async () => {
  const lines = ['Date,Service,Tax,Total', '2024-01-05,200,40,240', '2024-06-05,100,20,120'];

  expect(await listCosts(lines)).toEqual(['service 24000', 'service 12000']);
});
