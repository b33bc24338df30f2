import { selectCars } from '@/database/cars';
import type { JobKey } from '@/domain/schedules/serviceJob';
import { importBytes, previewBytes } from '@/tests/support/historyFiles';
import { createTestCar, createTestEntry, listStoredEntries } from '@/tests/support/records';
import { readCsvValues } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { exportEntriesCsv } from './csvExport';

const ENGLISH = { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' };
const SPANISH = { languageTag: 'es-ES', regionCode: 'ES', currencyCode: 'EUR' };

async function exportBytes(context: TestContext, carId: string | null = null): Promise<Buffer> {
  await exportEntriesCsv(context, carId);
  const path = context.externalApps.sharedFiles.at(-1)?.path ?? '';
  return Buffer.from(await context.fileStore.readBytes(path));
}

async function importIntoEmptyApp(source: TestContext): Promise<TestContext> {
  const target = await createTestContext();
  await importBytes(target, await exportBytes(source));
  return target;
}

it.each([
  [
    'commas and decimal points',
    ENGLISH,
    '2027-01-08,León,Fill,1234.50,EUR,20000,km,40.125,L,Yes,No,,Petrol,,Petrol,,,',
  ],
  [
    'semicolons and decimal commas',
    SPANISH,
    '2027-01-08;León;Repostaje;1234,50;EUR;20000;km;40,125;L;Sí;No;;Gasolina;;Gasolina;;;',
  ],
])('writes %s where the locale expects them', async (_format, locale, expected) => {
  const context = await createTestContext({ locale });
  createTestEntry(context, createTestCar(context, { name: 'León' }), {
    amountCents: 123_450,
    odometer: 20_000,
    quantity: 40.125,
  });

  expect((await exportBytes(context)).toString().split('\r\n')[1]).toBe(expected);
});

it('writes the Spanish odometer header as "Kilometraje"', async () => {
  const context = await createTestContext({ locale: SPANISH });
  createTestEntry(context, createTestCar(context));

  expect((await exportBytes(context)).toString()).toContain(';Kilometraje;');
});

it('starts with a UTF-8 byte order mark', async () => {
  const context = await createTestContext();
  createTestEntry(context, createTestCar(context));

  expect((await exportBytes(context)).toString('hex', 0, 3)).toBe('efbbbf');
});

it.each(['=1+1', '+34 600', '-5 off', '@home', '=A1\nA2'])(
  'keeps the note %j from being evaluated',
  async (note) => {
    const context = await createTestContext();
    createTestEntry(context, createTestCar(context), { note });

    expect((await exportBytes(context)).toString()).toContain(`,"'${note}"`);
  },
);

it('exports only the chosen car', async () => {
  const context = await createTestContext();
  const carId = createTestCar(context, { name: 'León' });
  createTestEntry(context, carId);
  createTestEntry(context, createTestCar(context, { name: 'Clio' }));

  expect((await exportBytes(context, carId)).toString().match(/León|Clio/g)).toEqual(['León']);
});

it('names the file after the car and the date', async () => {
  const context = await createTestContext();
  const carId = createTestCar(context, { name: '../León FR' });
  createTestEntry(context, carId);
  await exportEntriesCsv(context, carId);

  expect(context.externalApps.sharedFiles).toEqual([
    { path: 'exports/leeway-leon-fr-2027-01-08.csv', mimeType: 'text/csv' },
  ]);
});

it('exports twice on one day', async () => {
  const context = await createTestContext();
  createTestEntry(context, createTestCar(context));
  await exportEntriesCsv(context, null);

  await expect(exportEntriesCsv(context, null)).resolves.toBe(1);
});

describe('importing the export', () => {
  it.each(['demo', 'electric', 'lpg'])('restores the %s scenario', async (scenario) => {
    const source = await createTestContext({ scenario });

    expect(readCsvValues(await importIntoEmptyApp(source))).toEqual(readCsvValues(source));
  });

  it.each([ENGLISH, SPANISH])('restores edge values written in $languageTag', async (locale) => {
    const source = await createTestContext({ locale });
    const carId = createTestCar(source, { name: '=Van; "big"', unit: 'mi', fuelType: 'hybrid' });
    createTestEntry(source, carId, {
      date: '2026-01-01',
      odometer: 0,
      quantity: 1.234,
      currency: 'ALL',
    });
    createTestEntry(source, carId, {
      odometer: 900,
      quantity: 42.805436453472,
      fullTank: false,
      missedPreviousFill: true,
    });
    createTestEntry(source, carId, { quantityUnit: 'kWh', amountCents: 99_999_999_999 });
    createTestEntry(source, carId, { type: 'service', jobKeys: ['general'], amountCents: 1 });
    createTestEntry(source, carId, { amountCents: null });
    createTestEntry(source, carId, { type: 'toll', amountCents: 0 });
    for (const note of [
      '=SUM(A1)',
      "'=quoted",
      "'tis",
      'a, "b"; "c" 2,\n "d"',
      'NA',
      'C:\\"x"',
      '%u017D 🚗',
      '## Log',
    ]) {
      createTestEntry(source, carId, { type: 'other', note });
    }

    expect(readCsvValues(await importIntoEmptyApp(source))).toEqual(readCsvValues(source));
  });

  it.each([ENGLISH, SPANISH])('restores job names written in $languageTag', async (locale) => {
    const source = await createTestContext({ locale });
    const jobKeys: JobKey[] = ['custom:=Pads, "front"; rear', 'oil', 'custom:Alineación'];
    createTestEntry(source, createTestCar(source), { type: 'service', jobKeys });

    expect(listStoredEntries(await importIntoEmptyApp(source))).toMatchObject([{ jobKeys }]);
  });

  it('keeps two cars with one name apart', async () => {
    const source = await createTestContext();
    createTestEntry(source, createTestCar(source, { name: 'Clio' }));
    createTestEntry(source, createTestCar(source, { name: 'Clio' }));
    const { database } = await importIntoEmptyApp(source);

    expect(selectCars(database).map((car) => car.name)).toEqual(['Clio', 'Clio (2)']);
  });

  it('adds nothing to the app that wrote it', async () => {
    const context = await createTestContext({ scenario: 'demo' });
    const { plan } = await previewBytes(context, await exportBytes(context));

    expect(plan.recordCount).toBe(0);
  });
});
