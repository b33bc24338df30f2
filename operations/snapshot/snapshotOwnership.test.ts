import { selectBackupState } from '@/database/backupState';
import { seedSnapshot } from '@/dev/scenarios/seedSnapshot';
import { exportArchive, importArchive, repackArchive } from '@/tests/support/backupArchives';
import { FAILURE_MODES, listContextsAfterFailures } from '@/tests/support/failureInjection';
import { createTestCar } from '@/tests/support/records';
import {
  createNewInstallation,
  createSnapshotContext,
  listSnapshotPaths,
  restoreSnapshot,
} from '@/tests/support/snapshots';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { eraseAllData } from '../backup/eraseAllData';
import { launchApp } from '../launchApp';
import { readSnapshotSummary } from './readSnapshot';
import { renewSnapshot } from './renewSnapshot';
import { saveBackupChoice } from './saveBackupChoice';
import { discardForeignSnapshot, listForeignSnapshots } from './snapshotOwnership';

describe('a foreign snapshot', () => {
  let context: TestContext;
  let path: string;

  beforeEach(async () => {
    context = await createNewInstallation(await createSnapshotContext());
    path = listSnapshotPaths(context)[0] ?? '';
  });

  it('has a date and counts', async () => {
    expect(await readSnapshotSummary(context, path)).toMatchObject({
      createdAt: Date.parse('2027-01-08T09:32:00'),
      carCount: 2,
      entryCount: 4,
      documentCount: 1,
    });
  });

  it.each([
    ['a launch', () => launchApp(context)],
    ['two renewals', () => seedSnapshot(context, 'on').then(() => renewSnapshot(context))],
    ['turning the switch off', () => saveBackupChoice(context, 'none')],
    ['erasing', () => eraseAllData(context)],
    ['restoring a file', async () => importArchive(context, await exportArchive(context))],
  ])('remains after %s', async (_name, runOperation) => {
    await runOperation();
    expect(listForeignSnapshots(context)).toEqual([path]);
  });

  it('remains after it is refused as newer than the app', async () => {
    const archive = await repackArchive(await context.fileStore.readBytes(path), () => null, {
      'leeway-backup.json': '{"format":"leeway-backup","formatVersion":99}',
    });
    context.fileStore.files.set(path, archive);
    await expect(restoreSnapshot(context)).rejects.toMatchObject({ code: 'newerFormat' });
    expect([...context.fileStore.files.keys()]).toEqual([path]);
  });

  it('is deleted when it is discarded', async () => {
    await discardForeignSnapshot(context, path);
    expect(listSnapshotPaths(context)).toEqual([]);
  });

  it('turns the switch on when it is restored', async () => {
    await restoreSnapshot(context);
    expect(selectBackupState(context.database)).toMatchObject({
      choice: 'snapshot',
      snapshot: { path },
    });
  });

  it('replaces the own snapshot when it is restored', async () => {
    await seedSnapshot(context, 'on');
    await restoreSnapshot(context, path);
    expect(listSnapshotPaths(context)).toEqual([path]);
  });

  it('is deleted when it is restored after choosing no copy', async () => {
    await saveBackupChoice(context, 'none');
    await restoreSnapshot(context);
    expect(listSnapshotPaths(context)).toEqual([]);
  });
});

it.each(FAILURE_MODES)('keeps a snapshot after %s at any step of restoring it', async (mode) => {
  const contexts = await listContextsAfterFailures(mode, async (context) => {
    await seedSnapshot(context, 'foreign');
    return () => restoreSnapshot(context);
  });
  expect(new Set(contexts.map((context) => listSnapshotPaths(context).length))).toEqual(
    new Set([1]),
  );
});

describe('a database that was transferred with the snapshot directory', () => {
  async function openTransferred(
    source: TestContext,
    databaseBytes: Uint8Array,
  ): Promise<TestContext> {
    return { ...(await createTestContext({ databaseBytes })), fileStore: source.fileStore };
  }

  it('owns the snapshot that it wrote', async () => {
    const source = await createSnapshotContext();
    const target = await openTransferred(source, source.sqlJsDatabase.export());
    expect(listForeignSnapshots(target)).toEqual([]);
  });

  it('does not own a snapshot that is newer than it', async () => {
    const source = await createSnapshotContext();
    const databaseBytes = source.sqlJsDatabase.export();
    createTestCar(source);
    await renewSnapshot(source);
    expect(listForeignSnapshots(await openTransferred(source, databaseBytes))).toHaveLength(1);
  });
});

describe('restoring a backup file', () => {
  it('does not turn the switch on', async () => {
    const context = await createTestContext();
    await importArchive(context, await exportArchive(await createSnapshotContext()));
    expect(selectBackupState(context.database).choice).toBeNull();
  });

  it('does not turn the switch off', async () => {
    const context = await createSnapshotContext();
    await importArchive(context, await exportArchive(await createTestContext()));
    expect(selectBackupState(context.database).choice).toBe('snapshot');
  });
});

it('counts no file as omitted that a new phone never had', async () => {
  const source = await createSnapshotContext();
  await seedSnapshot(source, 'partial');
  const context = await createNewInstallation(source);

  await restoreSnapshot(context);

  expect(selectBackupState(context.database).snapshot?.omittedCounts).toEqual({
    document: 0,
    receipt: 0,
    carPhoto: 0,
  });
});
