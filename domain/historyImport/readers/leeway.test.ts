import { parseEntries } from '@/tests/support/historyFiles';

it('reads the odometer under its Spanish header', async () => {
  const entries = await parseEntries([
    'Fecha;Tipo;Importe;Kilometraje;Unidad de distancia;Unidad de cantidad',
    '2024-01-05;Repostaje;60,00;12000;km;L',
  ]);

  expect(entries).toMatchObject([{ odometer: 12000 }]);
});
