import { parseEntries } from '@/tests/support/historyFiles';

it.each(['Kilometraje', 'Cuentakilómetros'])('reads the odometer under "%s"', async (header) => {
  const entries = await parseEntries([
    `Fecha;Tipo;Importe;${header};Unidad de distancia;Unidad de cantidad`,
    '2024-01-05;Repostaje;60,00;12000;km;L',
  ]);

  expect(entries).toMatchObject([{ odometer: 12000 }]);
});
