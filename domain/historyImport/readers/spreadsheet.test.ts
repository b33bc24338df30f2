import { parseEntries, parseLines } from '@/tests/support/historyFiles';
import { assignColumnField, findMissingField } from '../mapping/columnMapping';

async function proposeColumns(lines: string[]) {
  return (await parseLines(lines)).assumedOptions.columns;
}

describe('the proposed mapping', () => {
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
});

describe('a changed mapping', () => {
  it('replaces the proposal', async () => {
    const entries = await parseEntries(['Date,Cost,My share', '2024-01-05,60,20'], {
      columns: { date: 0, amount: 2 },
    });

    expect(entries).toMatchObject([{ amountCents: 2000 }]);
  });

  it('keeps one column per field', () => {
    expect(assignColumnField({ date: 0, amount: 1, note: 2 }, 2, 'amount')).toEqual({
      date: 0,
      amount: 2,
    });
  });

  it.each([
    [{ amount: 1 }, 'date'],
    [{ date: 0, quantity: 1 }, 'amount'],
    [{ date: 0, quantity: 1, unitPrice: 2 }, null],
  ])('with %j lacks %s', (columns, expected) => {
    expect(findMissingField(columns)).toBe(expected);
  });
});

describe('rows', () => {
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
    const { cars } = await parseLines([
      'Date,Odometer (miles),Litres,Cost',
      '2024-01-05,9000,40,60',
    ]);

    expect(cars).toMatchObject([{ unit: 'mi', entries: [{ odometer: 9000, quantity: 40 }] }]);
  });

  it('asks which gallon a Gallons column means', async () => {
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

  it('asks which dollar a $ means', async () => {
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

  it('asks for the type when the file has only dates and amounts', async () => {
    const { assumedOptions } = await parseLines(['Date,Amount', '2024-01-05,60']);

    expect(assumedOptions.entryType).toBe('fill');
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

  it('reads a row with only an amount in a fuel log as a fill', async () => {
    const [, entry] = await parseEntries([
      'Date,Litres,Cost',
      '2024-01-05,40,60',
      '2024-01-19,,48',
    ]);

    expect(entry).toMatchObject({ type: 'fill', amountCents: 4800, quantity: null });
  });

  it('skips a row whose unquoted decimal comma shifts its cells', async () => {
    const { skippedRows } = await parseLines([
      'Date,Litres,Cost',
      '2024-01-05,40,60',
      '2024-01-19,30,5,48',
    ]);

    expect(skippedRows).toEqual([{ line: 3, reason: 'extraCells' }]);
  });
});
