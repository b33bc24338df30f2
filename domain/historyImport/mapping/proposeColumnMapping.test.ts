import { parseLines } from '@/tests/support/historyFiles';

async function proposeColumns(lines: string[]) {
  return (await parseLines(lines)).assumedOptions.columns;
}

it('separates a unit price and a running sum from the total', async () => {
  const lines = [
    'FECHA,TOTAL €,LITROS,PRECIO,IMPORTE',
    '2024-01-05,60,40,1.5,60',
    '2024-01-19,108,30,1.6,48',
    '2024-02-02,143,25,1.4,35',
  ];

  expect(await proposeColumns(lines)).toEqual({ date: 0, quantity: 2, unitPrice: 3, amount: 4 });
});

it('ignores a running sum when there is no unit price', async () => {
  const lines = ['Date,Total,Paid', '2024-01-05,60,60', '2024-01-19,108,48', '2024-02-02,143,35'];

  expect(await proposeColumns(lines)).toEqual({ date: 0, amount: 2 });
});

it('takes a rising Mileage column as the odometer', async () => {
  const lines = [
    'Date,Mileage,Cost',
    '2024-01-05,310,60',
    '2024-01-19,655,48',
    '2024-02-02,940,35',
  ];

  expect(await proposeColumns(lines)).toEqual({ date: 0, odometer: 1, amount: 2 });
});

it('leaves out a Mileage column of trips', async () => {
  const lines = [
    'Date,Mileage,Cost',
    '2024-01-05,310,60',
    '2024-01-19,345,48',
    '2024-02-02,285,35',
  ];

  expect(await proposeColumns(lines)).toEqual({ date: 0, amount: 2 });
});

it.each([
  ['amount', ['61.2', '33.1', '47.9']],
  ['unitPrice', ['1.53', '1.49', '1.55']],
])('takes a lone Price column as the %s for %j', async (field, prices) => {
  const lines = [
    'Date,Litres,Price',
    `2024-01-05,40,${prices[0]}`,
    `2024-01-19,22,${prices[1]}`,
    `2024-02-02,31,${prices[2]}`,
  ];

  expect(await proposeColumns(lines)).toEqual({ date: 0, quantity: 1, [field]: 2 });
});

it('takes Fuel amount beside Cost as the quantity', async () => {
  expect(await proposeColumns(['Date,Fuel amount,Cost', '2024-01-05,40,60'])).toEqual({
    date: 0,
    quantity: 1,
    amount: 2,
  });
});

it('leaves out a cost per kilometre', async () => {
  expect(await proposeColumns(['Fecha,€ x 1KM,Importe', '2024-01-05,0.08,60'])).toEqual({
    date: 0,
    amount: 2,
  });
});

it('prefers a total to the amounts that it adds up', async () => {
  const lines = ['Date,Parts cost,Labour,VAT,Total', '2024-01-05,60,40,20,120'];

  expect(await proposeColumns(lines)).toEqual({ date: 0, amount: 4 });
});

it('takes a lone Cantidad column as the amount', async () => {
  expect(await proposeColumns(['Fecha;Cantidad', '2024-01-05;60'])).toEqual({
    date: 0,
    amount: 1,
  });
});

it('reads German headers', async () => {
  const lines = [
    'Datum;Kilometerstand;Liter;Preis/Liter;Betrag;Bemerkung',
    '05.01.2024;12.000;40,0;1,50;60,00;Urlaub',
  ];

  expect(await proposeColumns(lines)).toEqual({
    date: 0,
    odometer: 1,
    quantity: 2,
    unitPrice: 3,
    amount: 4,
    note: 5,
  });
});

it('maps a file without a header by its values', async () => {
  const lines = ['2024-01-05,12000,1.5,40,60', '2024-01-19,12600,1.6,30,48'];

  expect(await proposeColumns(lines)).toEqual({
    date: 0,
    odometer: 1,
    unitPrice: 2,
    quantity: 3,
    amount: 4,
  });
});
