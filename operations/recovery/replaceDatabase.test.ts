import JSZip from 'jszip';
import { seedSnapshot } from '@/dev/scenarios/seedSnapshot';
import { listFilePaths } from '@/tests/support/attachments';
import {
  createBackupSourceContext,
  encodeText,
  POLICY_PATH,
  readFileText,
  RECEIPT_PATH,
} from '@/tests/support/backupData';
import { FAILURE_MODES, listContextsAfterFailures } from '@/tests/support/failureInjection';
import { createTestCar, createTestEntry, listStoredEntries } from '@/tests/support/records';
import { listSnapshotPaths, restoreSnapshot } from '@/tests/support/snapshots';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { eraseAllData } from '../backup/eraseAllData';
import { launchApp } from '../launchApp';
import { stageSnapshot } from '../snapshot/readSnapshot';
import { listForeignSnapshots } from '../snapshot/snapshotOwnership';
import { readSnapshotStatus } from '../snapshot/snapshotStatus';
import { deleteQuarantine } from './quarantine';
import { replaceDatabase } from './replaceDatabase';
import { shareQuarantine } from './shareQuarantine';

const DATABASE_PATH: unknown = expect.stringMatching(/^quarantine\/.+\.db$/);

let services: TestContext;

/** The snapshot omits both attachments. */
beforeEach(async () => {
  services = await createBackupSourceContext();
  await seedSnapshot(services, 'partial');
});

describe('starting again', () => {
  beforeEach(() => replaceDatabase(services, null));

  it('opens an empty database', async () => {
    expect(listStoredEntries(await launchApp(services))).toEqual([]);
  });

  it('keeps the database and the attachments through a launch', async () => {
    await launchApp(services);
    expect(services.fileStore.listFiles('quarantine')).toEqual([
      DATABASE_PATH,
      'quarantine/policy.pdf',
      'quarantine/receipt.jpg',
    ]);
  });

  it('lists the snapshot as foreign', async () => {
    expect(listForeignSnapshots(await launchApp(services))).toHaveLength(1);
  });

  it('lets a later restore reclaim the attachments', async () => {
    await restoreSnapshot(await launchApp(services));
    expect(await readFileText(services, POLICY_PATH)).toBe('policy content');
  });

  it('counts the reclaimed attachments as omitted from the restored snapshot', async () => {
    const context = await launchApp(services);
    await restoreSnapshot(context);
    expect(readSnapshotStatus(context).snapshot?.omittedCounts).toEqual({
      document: 1,
      receipt: 1,
      carPhoto: 0,
    });
  });

  it('overwrites no file of an earlier quarantine', async () => {
    await services.fileStore.writeBytes(RECEIPT_PATH, encodeText('other content'));
    await replaceDatabase(services, null);
    expect(services.fileStore.listFiles('quarantine')).toHaveLength(5);
  });

  it('shares the quarantined files as one archive', async () => {
    await shareQuarantine(await launchApp(services));
    const path = services.externalApps.sharedFiles[0]?.path ?? '';
    const zip = await JSZip.loadAsync(await services.fileStore.readBytes(path));
    expect(await zip.file('policy.pdf')?.async('string')).toBe('policy content');
  });

  it.each([
    ['deleteQuarantine', deleteQuarantine],
    ['eraseAllData', eraseAllData],
  ])('empties the quarantine with %s', async (_name, deleteFiles) => {
    await deleteFiles(await launchApp(services));
    expect(services.fileStore.listFiles('quarantine')).toEqual([]);
  });
});

it('reclaims the attachments that the restored archive lacks', async () => {
  const staged = await stageSnapshot(services, listSnapshotPaths(services)[0] ?? '');
  await replaceDatabase(services, staged);
  expect(services.fileStore.listFiles('attachments')).toEqual([POLICY_PATH, RECEIPT_PATH]);
});

it('reclaims at launch what an interrupted restore did not', async () => {
  await services.fileStore.moveFile(RECEIPT_PATH, 'quarantine/receipt.jpg');
  await launchApp(services);
  expect(await readFileText(services, RECEIPT_PATH)).toBe('receipt content');
});

it('quarantines the attachments when the database file is missing', async () => {
  const context = await createTestContext();
  await context.fileStore.writeBytes(RECEIPT_PATH, encodeText('receipt content'));
  await context.moveDatabase('staging/deleted.db');
  await launchApp(context);
  expect(listFilePaths(context)).toEqual(['quarantine/receipt.jpg']);
});

it.each(FAILURE_MODES)('loses no attachment after %s at any file step', async (mode) => {
  const contexts = await listContextsAfterFailures(mode, async (context) => {
    await context.fileStore.writeBytes(RECEIPT_PATH, encodeText('receipt content'));
    createTestEntry(context, createTestCar(context), { receiptPath: RECEIPT_PATH });
    await seedSnapshot(context, 'partial');
    const staged = await stageSnapshot(context, listSnapshotPaths(context)[0] ?? '');
    return () => replaceDatabase(context, staged);
  });
  const receiptPaths = contexts.map((context) =>
    listFilePaths(context).find((path) => path.endsWith('receipt.jpg')),
  );
  expect(new Set(receiptPaths)).toEqual(new Set([RECEIPT_PATH, 'quarantine/receipt.jpg']));
});
