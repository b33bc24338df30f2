import { sql } from 'drizzle-orm';
import { selectAttachmentPaths } from '@/database/attachmentPaths';
import { selectDataSummary } from '@/database/backup';
import { selectSettings } from '@/database/settings';
import { seedLargeHistory } from '@/dev/scenarios/large';
import {
  createSampleArchive,
  exportArchive,
  importArchive,
  stageArchive,
} from '@/tests/support/backupArchives';
import {
  createBackupSourceContext,
  encodeText,
  POLICY_PATH,
  readFileText,
  RECEIPT_PATH,
} from '@/tests/support/backupData';
import { FAILURE_MODES, injectFailures } from '@/tests/support/failureInjection';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { readStoredState, type StoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { toBackupFailure } from './backupFailure';
import { restoreBackup } from './restoreBackup';

let archive: Uint8Array;
beforeAll(async () => {
  archive = await createSampleArchive();
});

async function storeReceipt(
  context: TestContext,
  receiptPath: string,
  text: string,
): Promise<void> {
  await context.fileStore.writeBytes(receiptPath, encodeText(text));
  createTestEntry(context, createTestCar(context), { receiptPath });
}

function readReferencedTexts(context: TestContext): Promise<string[]> {
  return Promise.all(
    selectAttachmentPaths(context.database).map((path) => readFileText(context, path)),
  );
}

it('deletes the files of the replaced data', async () => {
  const context = await createTestContext();
  await storeReceipt(context, 'attachments/old.jpg', 'old content');
  await importArchive(context, archive);
  expect([...context.fileStore.files.keys()]).toEqual([POLICY_PATH, RECEIPT_PATH]);
});

it('changes nothing when a backup is restored over the data it was made from', async () => {
  const context = await createBackupSourceContext();
  const ownArchive = await exportArchive(context);
  const initialState = readStoredState(context);
  await importArchive(context, ownArchive);
  expect(readStoredState(context)).toEqual(initialState);
});

it("restores the backup's bytes when its path holds other bytes of the same size", async () => {
  const context = await createTestContext();
  await storeReceipt(context, RECEIPT_PATH, 'damaged content');
  await importArchive(context, archive);
  expect(await readReferencedTexts(context)).toEqual(['policy content', 'receipt content']);
});

it("restores the backup's bytes when its path holds an unreadable file", async () => {
  const context = await createBackupSourceContext();
  const { readBytes } = context.fileStore;
  context.fileStore.readBytes = (path, ...range) =>
    path === RECEIPT_PATH ? Promise.reject(new Error('I/O error')) : readBytes(path, ...range);
  await importArchive(context, archive);
  expect(await readReferencedTexts(context)).toEqual(['policy content', 'receipt content']);
});

it('restores a document whose file was already missing at export', async () => {
  const source = await createBackupSourceContext();
  await source.fileStore.deleteFile(POLICY_PATH);
  const context = await createTestContext();
  await importArchive(context, await exportArchive(source));
  expect(selectDataSummary(context.database).documentCount).toBe(1);
});

it('creates the repeating costs that fell due after the backup was made', async () => {
  const context = await createTestContext({ now: '2027-03-10T09:00:00' });
  await importArchive(context, archive);
  expect(selectDataSummary(context.database)).toMatchObject({
    entryCount: 6,
    latestEntryDate: '2027-03-08',
  });
});

it("sets the last export to the backup's time", async () => {
  const context = await createTestContext({ now: '2027-03-10T09:00:00' });
  await importArchive(context, archive);
  expect(selectSettings(context.database).lastExportAt).toBe(Date.parse('2027-01-08T09:32:00'));
});

it('restores the entries of several staging batches in their order', async () => {
  const source = await createBackupSourceContext();
  seedLargeHistory(source, 1_100);
  const target = await createTestContext();
  await importArchive(target, await exportArchive(source));
  const query = sql`select * from entries order by rowid`;
  expect(target.database.values(query)).toEqual(source.database.values(query));
});

describe('when it is aborted after its entries are staged', () => {
  const TEMPORARY_TABLES = sql`select name from temp.sqlite_master`;
  let context: TestContext;
  let initialState: StoredState;
  beforeEach(async () => {
    context = await createTestContext({ scenario: 'financed' });
    initialState = readStoredState(context);
    const controller = new AbortController();
    const restoration = restoreBackup(context, await stageArchive(context, archive), {
      signal: controller.signal,
      onProgress() {
        if (context.database.values(TEMPORARY_TABLES).flat().includes('staged_entry_totals'))
          controller.abort();
      },
    });
    await expect(restoration).rejects.toThrow('aborted');
  });

  it('keeps the old rows and files', () => {
    expect(readStoredState(context)).toEqual(initialState);
  });

  it('drops the temporary tables', () => {
    expect(context.database.all(TEMPORARY_TABLES)).toEqual([]);
  });
});

describe('when the database cannot grow', () => {
  let context: TestContext;
  let largeArchive: Uint8Array;
  beforeEach(async () => {
    const source = await createBackupSourceContext();
    seedLargeHistory(source, 500);
    largeArchive = await exportArchive(source);
    context = await createTestContext({ scenario: 'financed' });
    // SQLite raises a limit below the current page count to that count.
    context.sqlJsDatabase.run('pragma max_page_count = 1');
  });

  it('reports a full disk', async () => {
    expect(await importArchive(context, largeArchive).catch(toBackupFailure)).toEqual({
      code: 'storageFull',
      detail: null,
    });
  });

  it('keeps the old rows and files without a relaunch', async () => {
    const initialState = readStoredState(context);
    await expect(importArchive(context, largeArchive)).rejects.toThrow();
    expect(readStoredState(context)).toEqual(initialState);
  });
});

it.each(FAILURE_MODES)(
  'rejects with the whole old state or resolves with the whole new one after %s at any step',
  async (mode) => {
    const outcomes = await injectFailures(mode, async (context) => {
      context.clock.setTime('2027-02-10T09:00:00');
      await storeReceipt(context, 'attachments/old.jpg', 'old content');
      await storeReceipt(context, RECEIPT_PATH, 'other bytes');
      createTestEntry(context, createTestCar(context), { receiptPath: POLICY_PATH });
      return () => importArchive(context, archive);
    });

    const results = outcomes.map(
      ({ isRejected, state }) => `${isRejected ? 'rejected' : 'resolved'}: ${state}`,
    );
    expect(new Set(results)).toEqual(new Set(['rejected: old', 'resolved: new']));
  },
);

it.each([
  ['indexes and triggers', sql`select name, sql from sqlite_master order by name`],
  ['entry totals', sql`select * from entry_totals`],
])('leaves the %s of the source database', async (_name, query) => {
  const source = await createBackupSourceContext();
  const target = await createTestContext({ scenario: 'financed' });
  await importArchive(target, await exportArchive(source));
  expect(target.database.all(query)).toEqual(source.database.all(query));
});
