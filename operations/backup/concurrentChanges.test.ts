import { exportArchive, importArchive, stageArchive } from '@/tests/support/backupArchives';
import { encodeText, readFileText, RECEIPT_PATH } from '@/tests/support/backupData';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import type { Entry } from '@/domain/entries/entry';
import { deleteEntry } from '../entries/deleteEntry';
import { saveEntry } from '../entries/saveEntry';
import type { ProgressOptions } from '../progress';
import { restoreBackup } from './restoreBackup';

let context: TestContext;
let entry: Entry;
let change: Promise<unknown> | undefined;

beforeEach(async () => {
  context = await createTestContext();
  await context.fileStore.writeBytes(RECEIPT_PATH, encodeText('first'));
  entry = createTestEntry(context, createTestCar(context), { receiptPath: RECEIPT_PATH });
  change = undefined;
});

function startChangeAt(minProgress: number, startChange: () => Promise<unknown>): ProgressOptions {
  return {
    onProgress(progress) {
      if (progress >= minProgress) change ??= startChange();
    },
  };
}

describe('a receipt that is deleted during an export', () => {
  const exportWithDeletion = (): Promise<Uint8Array> =>
    exportArchive(
      context,
      startChangeAt(0.1, () => deleteEntry(context, entry)),
    );

  it('is in the archive with its entry', async () => {
    const target = await createTestContext();
    await importArchive(target, await exportWithDeletion());
    expect(await readFileText(target, RECEIPT_PATH)).toBe('first');
  });

  it('is deleted after the export', async () => {
    await exportWithDeletion();
    await change;
    expect(context.fileStore.listFiles('attachments')).toEqual([]);
  });
});

it('keeps only the restored receipt when it is replaced during a restore', async () => {
  const staged = await stageArchive(context, await exportArchive(context));
  await context.fileStore.writeBytes('staging/second.jpg', encodeText('second'));
  const replaceReceipt = (): Promise<unknown> =>
    saveEntry(context, { ...entry, receiptPath: 'staging/second.jpg' });

  await restoreBackup(context, staged, startChangeAt(0.8, replaceReceipt));
  await change;

  expect(context.fileStore.listFiles('attachments')).toEqual([RECEIPT_PATH]);
});
