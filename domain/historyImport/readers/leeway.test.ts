import { parseEntries } from '@/tests/support/historyFiles';

it('reads the odometer under its Spanish header', async () => {
  const entries = await parseEntries([
    'Fecha;Tipo;Importe;Kilometraje;Unidad de distancia;Unidad de cantidad',
    '2024-01-05;Repostaje;60,00;12000;km;L',
  ]);

  expect(entries).toMatchObject([{ odometer: 12000 }]);
});

it('reads a row without an amount as an entry, and not as a reading', async () => {
  const entries = await parseEntries([
    'Date,Type,Amount,Odometer,Distance unit,Quantity unit',
    '2024-01-05,Fill,,12000,km,L',
    '2024-01-06,Fill,0.00,12400,km,L',
  ]);

  expect(entries).toMatchObject([{ amountCents: null }, { amountCents: 0 }]);
});
