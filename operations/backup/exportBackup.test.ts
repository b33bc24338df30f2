import JSZip from 'jszip';
import { selectSettings } from '@/database/settings';
import { StorageFullError } from '@/services/fileStore';
import { exportArchive, readArchiveJson } from '@/tests/support/backupArchives';
import {
  createBackupSourceContext,
  overrideReceiptSize,
  RECEIPT_PATH,
} from '@/tests/support/backupData';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { readStoredState } from '@/tests/support/storedState';
import type { TestContext } from '@/tests/support/testContext';
import { exportBackup } from './exportBackup';

let context: TestContext;
beforeEach(async () => {
  context = await createBackupSourceContext();
});

async function listEntryNames(archive: Uint8Array): Promise<string[]> {
  return Object.keys((await JSZip.loadAsync(archive, { checkCRC32: true })).files);
}

it('packs one JSON file, every document file and every receipt', async () => {
  expect(await listEntryNames(await exportArchive(context))).toEqual([
    'leeway-backup.json',
    'attachments/policy.pdf',
    'attachments/receipt.jpg',
  ]);
});

it('shares a ZIP file with the date in its name', async () => {
  await exportBackup(context);
  expect(context.externalApps.sharedFiles).toEqual([
    { path: 'exports/Leeway-backup-2027-01-08.zip', mimeType: 'application/zip' },
  ]);
});

it('numbers a second export on one day', async () => {
  await exportBackup(context);
  expect((await exportBackup(context)).fileName).toBe('Leeway-backup-2027-01-08-2.zip');
});

it('calculates the exact archive size before writing', async () => {
  const { path, size } = await exportBackup(context);
  expect(context.fileStore.getSize(path)).toBe(size);
});

it('records the time of the export', async () => {
  await exportBackup(context);
  expect(selectSettings(context.database).lastExportAt).toBe(Date.parse('2027-01-08T09:32:00'));
});

it('records no export when the share sheet fails to open', async () => {
  context.externalApps.shareFile = () => Promise.reject(new Error('Sharing is unavailable'));
  await expect(exportBackup(context)).rejects.toThrow('Sharing is unavailable');
  expect(selectSettings(context.database).lastExportAt).toBeNull();
});

it('reports progress that rises from 0 to 1', async () => {
  const values: number[] = [];
  await exportBackup(context, { onProgress: (progress) => values.push(progress) });
  expect(values).toEqual([0, ...values.slice(1, -1).sort((first, second) => first - second), 1]);
});

it('leaves no file when it is cancelled while writing', async () => {
  const initialState = readStoredState(context);
  const controller = new AbortController();
  const onProgress = (progress: number) => progress > 0.5 && controller.abort();

  await expect(exportBackup(context, { signal: controller.signal, onProgress })).rejects.toThrow(
    'aborted',
  );
  expect(readStoredState(context)).toEqual(initialState);
});

it('counts a referenced file that no longer exists', async () => {
  await context.fileStore.deleteFile(RECEIPT_PATH);
  expect((await exportBackup(context)).missingFileCount).toBe(1);
});

describe('without receipts', () => {
  it('packs only document files, even when the receipts exceed the size limit', async () => {
    overrideReceiptSize(context, 500_000_000);
    expect(await listEntryNames(await exportArchive(context, { includesReceipts: false }))).toEqual(
      ['leeway-backup.json', 'attachments/policy.pdf'],
    );
  });

  it('keeps the entry of an omitted receipt', async () => {
    const { records } = await readArchiveJson(
      await exportArchive(context, { includesReceipts: false }),
    );
    expect(records.entries[0]).toMatchObject({ amountCents: 5_306, receiptPath: null });
  });
});

describe('writes no file', () => {
  async function expectRefusal(expectedError: object): Promise<void> {
    await expect(exportBackup(context)).rejects.toMatchObject(expectedError);
    expect(context.fileStore.listFiles('exports')).toEqual([]);
  }

  it('when the archive would exceed 500 MB', async () => {
    overrideReceiptSize(context, 499_999_000);
    await expectRefusal({ code: 'tooLarge' });
  });

  it('when there are more than 200,000 records', async () => {
    context.sqlJsDatabase.run(`
      with recursive numbers(value) as (select 1 union all select value + 1 from numbers limit 200000)
      insert into dismissals select value, (select id from cars), '2027-01-15' from numbers`);
    await expectRefusal({ code: 'tooManyRecords' });
  });

  it('when an import would refuse a stored record', async () => {
    createTestEntry(context, createTestCar(context), { currency: '€' });
    await expectRefusal({ code: 'invalidRecord', location: 'entries[4].currency' });
  });

  it('when the disk is full', async () => {
    context.fileStore.capacityBytes = 1_000;
    await expectRefusal(new StorageFullError('exports/Leeway-backup-2027-01-08.zip'));
  });
});
