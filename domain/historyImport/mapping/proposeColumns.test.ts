import { parseLines } from '@/tests/support/historyFiles';
import type { Question } from '../questions';

/** Adds a date column before `header` and `rows`, and leaves it out of the result. */
async function listColumns(header: string, rows: string[]): Promise<Question[]> {
  const lines = [`Date,${header}`, ...rows.map((row, index) => `2024-01-${10 + index},${row}`)];
  return (await parseLines(lines)).questions.filter(({ kind }) => kind === 'column').slice(1);
}

// A null role is a question that the user has to answer.
it.each([
  [
    'TOTAL €,LITROS,PRECIO,IMPORTE',
    ['60,40,1.5,60', '108,30,1.6,48', '143,25,1.4,35'],
    ['excluded', 'quantity', 'unitPrice', 'amount'],
  ],
  ['Total,Paid', ['60,60', '108,48', '143,35'], ['excluded', 'amount']],
  ['Mileage,Cost', ['310,60', '655,48', '940,35'], ['odometer', 'amount']],
  ['Mileage,Cost', ['310,60', '345,48', '285,35'], ['excluded', 'amount']],
  ['Odometer,Cost', ['900,60', '900,48'], ['excluded', 'amount']],
  ['Allowed miles,Miles', ['3000,2800', '4000,4100'], ['excluded', 'odometer']],
  ['Litres,Price', ['40,61.2', '22,33.1', '31,47.9'], ['quantity', 'amount']],
  ['Litres,Price', ['40,1.53', '22,1.49', '31,1.55'], ['quantity', 'unitPrice']],
  ['Litres,Price', ['4,6.2'], ['quantity', null]],
  ['Fuel amount,Cost', ['40,60'], ['quantity', 'amount']],
  ['€ x 1KM,Importe', ['0.08,60'], ['excluded', 'amount']],
  [
    'Kilometerstand,Liter,Preis/Liter,Betrag,Bemerkung',
    ['12000,40,1.5,60,Urlaub'],
    ['odometer', 'quantity', 'unitPrice', 'amount', 'note'],
  ],
  ['Prijs per liter,Liters', ['1.53,40', '1.49,22'], [null, null]],
  [
    'Prijs per liter,Liters,Totaal',
    ['1.5,40,60', '1.6,20,32'],
    ['unitPrice', 'quantity', 'amount'],
  ],
  ['Litres,Gallons,Cost', ['40,8.8,60', '20,4.4,32'], ['quantity', 'excluded', 'amount']],
  ['Cantidad', ['60'], [null]],
  ['Litres,Front', ['40,32'], ['quantity', null]],
  ['Parts cost,Labour,VAT,Total', ['60,40,20,120'], ['excluded', 'excluded', 'excluded', 'amount']],
  ['Fuel,Insurance,Tolls', ['60,,9', ',400,'], ['fill', 'insurance', 'toll']],
  ['Importe,Gasolina,Peajes', ['69,60,9'], ['excluded', 'fill', 'toll']],
  ['Fuel,Tolls,Ferry,Total', ['60,9,31,100'], ['fill', 'toll', null, 'excluded']],
  ['Litres,Cost,Insurance', ['40,60,', ',,400'], ['quantity', 'amount', 'insurance']],
  ['Litres,Cost,Tax', ['40,60,10'], ['quantity', 'amount', null]],
  ['kWh,Battery', ['30,80'], ['quantity', null]],
  [
    'Cost,Next service,Tyre pressure,Tax %',
    ['60,15000,32,21'],
    ['amount', 'excluded', 'excluded', 'excluded'],
  ],
  [
    'Litres,Cost before tax,Tax,Cost after tax',
    ['40,50,10,60'],
    ['quantity', 'excluded', 'excluded', 'amount'],
  ],
])('proposes for %s with the rows %j the roles %j', async (header, rows, expected) => {
  expect((await listColumns(header, rows)).map(({ answer }) => answer)).toEqual(expected);
});

it.each([
  ['flag', null, 'Topped', ['a', 'b', 'a']],
  ['repeatedWords', null, 'Rodzaj', ['Paliwo', 'Ubezpieczenie', 'Paliwo']],
  ['secondDate', 'excluded', 'Paid on', ['2024-02-01', '2024-02-01', '2024-02-01']],
  [undefined, 'excluded', 'Station', ['Shell', 'Esso', 'Shell']],
])(
  'gives the hint %s and the role %s to the unused column %s',
  async (hint, answer, header, cells) => {
    const columns = await listColumns(
      `Litres,Cost,${header}`,
      cells.map((cell) => `40,60,${cell}`),
    );

    expect([columns.at(-1)?.hint, columns.at(-1)?.answer]).toEqual([hint, answer]);
  },
);

it('asks about an odometer column that is constant for each car', async () => {
  const rows = ['Golf,11,60', 'Polo,500,48'].flatMap((row) => Array<string>(6).fill(row));

  expect((await listColumns('Car,Initial odometer,Cost', rows))[1]).toMatchObject({
    subject: 'Initial odometer',
    answer: null,
  });
});

it('maps a file without a header by its values', async () => {
  const { cars } = await parseLines(['2024-01-05,12000,1.5,40,60', '2024-01-19,12600,1.6,30,48']);

  expect(cars[0]?.entries[0]).toMatchObject({ odometer: 12000, quantity: 40, amountCents: 6000 });
});

it("prefers a date to a form's timestamp", async () => {
  const { cars } = await parseLines([
    'Timestamp,Date,Litres,Cost',
    '2024-01-09 10:00,2024-01-05,40,60',
  ]);

  expect(cars).toMatchObject([{ entries: [{ date: '2024-01-05' }] }]);
});
