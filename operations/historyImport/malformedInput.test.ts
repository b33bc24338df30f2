import fc from 'fast-check';
import JSZip from 'jszip';
import { selectBackupRecords } from '@/database/backup';
import { cars } from '@/database/schema';
import { selectStoredCarHistories } from '@/database/views/storedCarHistories';
import { HistoryFileError } from '@/domain/historyImport/historyFileError';
import { exportArchive, importArchive } from '@/tests/support/backupArchives';
import { importBytes, previewBytes } from '@/tests/support/historyFiles';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { ANSWER_OPTIONS, type ImportAnswers } from '@/domain/historyImport/questions';

const SAMPLE_TEXTS = [
  '## Vehicle\nName,DistUnit,FuelUnit\nPanda,0,0\n## Log\nData,Odo (km),Fuel (litres),Full,Price\n2024-03-10,1000,10,1,60.5\n2024-03-20,1400,12,0,70',
  '##Refuelling\nOdometer (km),Date,Fuel,Price / L,Total,Volume,"Full" 2,Notes\n"900","2025-03-02 08:15","Gas","1.5","60","40","Yes","%u017D"',
  'car_name, odometer, miles, gallons, price, fuelup_date\nVan,5300,300,10,3.499,7/4/20\nVan,5600,300,9,3.2,7/9/20',
  'Datum;Km-Stand;Teil-Km;Menge;Kosten;Währung;Tankart;R;S;F;Kraftstoff;Bemerkung\n04.10.2021;12000,00;500;35,20;55,10;"EUR";1;1;1;2;7;"a \\"b\\""',
  'Date,Odometer,FuelConsumed,Cost,IsFillToFull\n5/18/2021,7000,8.5,$16.20,False',
  'Date,Car,Type,Amount,Currency,Odometer,Distance unit,Quantity,Quantity unit\n2024-01-05,Clio,Fill,60.00,EUR,0,km,40,L',
  'Date,Odometer,Category,Cost\n2024-01-02,10,Purchase,9000\n2024-01-05,400,,\n2024-01-05,450,,\n2024-01-09,500,Recall,',
  'Mi coche\nFECHA\tKM\tLITROS\tPRECIO\tIMPORTE\n5-ene-24\t12.000\t40\t1,5\t60 €\n19-ene-24\t12.600\t30\t1,6\t48 €',
];
const FRAGMENTS = [
  '',
  '"',
  ',',
  ';',
  '\n',
  '\r',
  '\t',
  '\\',
  '\0',
  '-',
  '.',
  '##',
  '0',
  '99999999',
  'e99',
  '€',
  'constructor',
];

const editArbitrary = fc.record({
  offset: fc.nat(),
  deleteCount: fc.nat(8),
  insertion: fc.oneof(
    fc.constantFrom(...FRAGMENTS).map((text) => Buffer.from(text)),
    fc.uint8Array({ maxLength: 4 }),
  ),
});

function createMalformedArbitrary(samples: Uint8Array[]): fc.Arbitrary<Uint8Array> {
  return fc
    .tuple(fc.constantFrom(...samples), fc.array(editArbitrary, { maxLength: 4 }))
    .map(([sample, edits]) => {
      const bytes = [...sample];
      for (const { offset, deleteCount, insertion } of edits)
        bytes.splice(offset % bytes.length, deleteCount, ...insertion);
      return Uint8Array.from(bytes);
    });
}

/** Gives each unresolved question its first option. Imports nothing when one has no option. */
async function importWithAnyAnswers(
  context: TestContext,
  bytes: Uint8Array,
  answers: ImportAnswers = {},
): Promise<void> {
  const [question] = (await previewBytes(context, bytes, { answers })).history.unresolvedQuestions;
  const answer = question && ANSWER_OPTIONS[question.kind][0];
  if (!question) await importBytes(context, bytes, { answers });
  else if (answer)
    await importWithAnyAnswers(context, bytes, { ...answers, [question.key]: answer });
}

it('imports a malformed file or rejects it with a HistoryFileError', async () => {
  const context = await createTestContext();
  const archive = await new JSZip()
    .file('log.csv', 'Date,Cost\n2024-01-05,60')
    .generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
  const samples = [...SAMPLE_TEXTS.map((text) => Buffer.from(text)), archive];

  const property = fc.asyncProperty(createMalformedArbitrary(samples), async (bytes) => {
    context.database.delete(cars).run();
    await importWithAnyAnswers(context, bytes).catch((error) =>
      expect(error).toBeInstanceOf(HistoryFileError),
    );
  });

  await fc.assert(property, { seed: 9, numRuns: 300 });
});

it('stores only records that a backup restores unchanged', async () => {
  const context = await createTestContext();
  const samples = SAMPLE_TEXTS.map((text) => Buffer.from(text));
  for (const bytes of fc.sample(createMalformedArbitrary(samples), { seed: 9, numRuns: 100 })) {
    await Promise.allSettled([importWithAnyAnswers(context, bytes)]);
  }
  // A restore rebuilds the distance milestones, in another row order.
  const selectRecords = () => {
    const records = selectBackupRecords(context.database);
    return { ...records, milestones: new Set(records.milestones) };
  };
  const importedRecords = selectRecords();

  await importArchive(context, await exportArchive(context));

  expect(selectRecords()).toEqual(importedRecords);
});

it('keeps the readings of a car in order across any two imports', async () => {
  const context = await createTestContext();
  const rowArbitrary = fc
    .tuple(fc.integer({ min: 10, max: 20 }), fc.nat(50), fc.nat(5))
    .map(([day, odometer, amount]) => `2024-01-${day},${odometer},${amount + 1}`);
  const fileArbitrary = fc
    .array(rowArbitrary, { minLength: 1 })
    .map((rows) => Buffer.from(['Date,Odometer,Fuel cost', ...rows].join('\n')));

  const property = fc.asyncProperty(
    fileArbitrary,
    fileArbitrary,
    fc.boolean(),
    async (firstFile, secondFile, trustsFileReadings) => {
      context.database.delete(cars).run();
      const carId = (await importBytes(context, firstFile)).cars[0]?.car.id ?? null;
      await importBytes(context, secondFile, {
        targets: new Map([['', { carId, trustsFileReadings }]]),
      });
      const odometers = selectStoredCarHistories(context.database, '2027-01-08').flatMap(
        ({ points }) => points.map(({ odometer }) => odometer),
      );

      expect(odometers).toEqual([...odometers].sort((first, second) => first - second));
    },
  );

  await fc.assert(property, { seed: 9, numRuns: 40 });
});
