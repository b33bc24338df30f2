import { selectBackupRecords } from '@/database/backup';
import { selectPastImports } from '@/database/carImports';
import { selectCars, updateCar } from '@/database/cars';
import { upsertEntry } from '@/database/entries';
import { updateFillFuel } from '@/database/fills';
import { scaleDistances } from '@/database/scaleDistances';
import type { Entry } from '@/domain/entries/entry';
import { convertDistance } from '@/domain/units';
import { exportArchive, importArchive } from '@/tests/support/backupArchives';
import { encodeText, RECEIPT_PATH } from '@/tests/support/backupData';
import { encodeLines, importBytes } from '@/tests/support/historyFiles';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { saveReading } from '../odometer/saveReading';
import { planUndo, undoImport } from './undoImport';

const FILE = encodeLines([
  'Date,Car,Odometer (km),Category,Cost',
  '2024-01-02,Panda,19000,Purchase,9000',
  '2024-01-03,Panda,19100,,',
  '2024-01-05,Panda,19500,Fuel,60',
  '2024-01-19,Panda,20100,Fuel,52',
  '2024-02-01,Panda,20600,,',
]);

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function importFile(): Promise<{ importId: string; carId: string }> {
  const { importId, cars } = await importBytes(context, FILE);
  return { importId, carId: cars[0]?.car.id ?? '' };
}

function editFirstEntry(changes: Partial<Entry>): void {
  const [entry] = selectBackupRecords(context.database).entries;
  if (entry) upsertEntry(context.database, { ...entry, ...changes });
}

it('returns an existing car to its exact state', async () => {
  const carId = createTestCar(context, {
    name: 'Panda',
    odometer: 18_000,
    createdAt: '2023-12-01',
  });
  createTestEntry(context, carId, { date: '2024-01-10', odometer: 19_800 });
  const previousRecords = selectBackupRecords(context.database);

  await undoImport(context, (await importFile()).importId);

  expect(selectBackupRecords(context.database)).toEqual(previousRecords);
});

it('removes a car that the import created', async () => {
  await undoImport(context, (await importFile()).importId);

  expect(selectCars(context.database)).toEqual([]);
});

it('keeps a created car with the entry that was added later', async () => {
  const { importId, carId } = await importFile();
  createTestEntry(context, carId, { amountCents: 700 });

  await undoImport(context, importId);

  expect(selectBackupRecords(context.database).entries).toMatchObject([
    { carId, amountCents: 700 },
  ]);
});

it('keeps a created car that was given a plate', async () => {
  const { importId, carId } = await importFile();
  updateCar(context.database, carId, { plate: '0000 AAA' });

  await undoImport(context, importId);

  expect(selectCars(context.database)).toMatchObject([{ id: carId, purchasePriceCents: null }]);
});

describe('the initial reading of a created car that stays', () => {
  async function listReadingsAfterUndo(importId: string) {
    await undoImport(context, importId);
    return selectBackupRecords(context.database).odometerReadings;
  }

  it('is removed when the car has another reading', async () => {
    const { importId, carId } = await importFile();
    saveReading(context, { carId, date: '2027-01-08', odometer: 60_000 });

    expect(await listReadingsAfterUndo(importId)).toMatchObject([{ odometer: 60_000 }]);
  });

  it('moves to the earliest remaining entry with an odometer', async () => {
    const { importId, carId } = await importFile();
    createTestEntry(context, carId, { date: '2027-01-05', odometer: 60_000 });

    expect(await listReadingsAfterUndo(importId)).toMatchObject([
      { date: '2027-01-05', odometer: 60_000 },
    ]);
  });

  it('stays when the car has no other odometer', async () => {
    const { importId, carId } = await importFile();
    updateCar(context.database, carId, { plate: '0000 AAA' });

    expect(await listReadingsAfterUndo(importId)).toMatchObject([{ odometer: 19_100 }]);
  });
});

it('leaves the entries of another import', async () => {
  const { importId } = await importFile();
  await importBytes(context, encodeLines(['Date,Car,Tolls', '2024-03-01,Panda,9']));

  await undoImport(context, importId);

  expect(selectBackupRecords(context.database).entries).toMatchObject([{ type: 'toll' }]);
});

it.each<Partial<Entry>>([{ amountCents: 6100 }, { odometer: 19_501 }, { note: 'Motorway' }])(
  'counts an entry as edited after the change %j',
  async (changes) => {
    const { importId } = await importFile();
    editFirstEntry(changes);

    expect(planUndo(context, importId).editedEntryCount).toBe(1);
  },
);

it('counts an entry once after two edits', async () => {
  const { importId } = await importFile();
  editFirstEntry({ amountCents: 6100 });
  editFirstEntry({ amountCents: 6200 });

  expect(planUndo(context, importId).editedEntryCount).toBe(1);
});

it('still counts an entry whose edit was reverted', async () => {
  const { importId } = await importFile();
  editFirstEntry({ amountCents: 6100 });
  editFirstEntry({ amountCents: 6000 });

  expect(planUndo(context, importId).editedEntryCount).toBe(1);
});

it('counts no entry as edited after a save without a change', async () => {
  const { importId } = await importFile();
  editFirstEntry({});

  expect(planUndo(context, importId).editedEntryCount).toBe(0);
});

it('counts no entry as edited after the fuel of the car is corrected', async () => {
  const { importId, carId } = await importFile();
  updateFillFuel(context.database, carId, 'petrol', 'diesel');

  expect(planUndo(context, importId).editedEntryCount).toBe(0);
});

it('stores no original for an edited entry that was not imported', async () => {
  const { carId } = await importFile();
  const entry = createTestEntry(context, carId, { amountCents: 700 });

  upsertEntry(context.database, { ...entry, amountCents: 800 });

  expect(selectBackupRecords(context.database).originalEntries).toEqual([]);
});

it('deletes the originals of the edited entries', async () => {
  const { importId } = await importFile();
  editFirstEntry({ amountCents: 6100 });

  await undoImport(context, importId);

  expect(selectBackupRecords(context.database).originalEntries).toEqual([]);
});

it('removes an imported entry that was moved to another car', async () => {
  const { importId } = await importFile();
  editFirstEntry({ carId: createTestCar(context, { name: 'Clio' }), odometer: null });

  await undoImport(context, importId);

  expect(selectBackupRecords(context.database).entries).toEqual([]);
});

it('counts no entry as edited after a conversion to miles', async () => {
  const { importId, carId } = await importFile();
  scaleDistances(context.database, carId, convertDistance(1, 'km', 'mi'));
  updateCar(context.database, carId, { unit: 'mi' });

  expect(planUndo(context, importId).editedEntryCount).toBe(0);
});

it('deletes a receipt that was attached to an imported entry', async () => {
  const { importId } = await importFile();
  await context.fileStore.writeBytes(RECEIPT_PATH, encodeText('receipt'));
  editFirstEntry({ receiptPath: RECEIPT_PATH });

  await undoImport(context, importId);

  expect(context.fileStore.listFiles('attachments')).toEqual([]);
});

it('has the same plan after a backup is restored on another phone', async () => {
  const { importId } = await importFile();
  editFirstEntry({ amountCents: 6100 });
  const target = await createTestContext();
  await importArchive(target, await exportArchive(context));

  expect(planUndo(target, importId)).toEqual(planUndo(context, importId));
});

it('lists past imports newest first, with their counts', async () => {
  await importFile();
  await importBytes(context, encodeLines(['Date,Car,Tolls', '2024-03-01,Panda,9']));

  expect(selectPastImports(context.database)).toMatchObject([
    { entryCount: 1, readingCount: 0 },
    { entryCount: 2, readingCount: 2 },
  ]);
});
