import { selectAttachmentPaths } from '@/database/attachmentPaths';
import { insertRows } from '@/database/insertRows';
import { documentFiles, documents } from '@/database/schema';
import { selectSettings, updateSettings } from '@/database/settings';
import { seedSnapshot } from '@/dev/scenarios/seedSnapshot';
import type { CarDocument } from '@/domain/documents/document';
import { StorageFullError } from '@/services/fileStore';
import { readArchiveJson } from '@/tests/support/backupArchives';
import { createBackupSourceContext, seedBackupData } from '@/tests/support/backupData';
import { createDocument } from '@/tests/support/documents';
import { FAILURE_MODES, listContextsAfterFailures } from '@/tests/support/failureInjection';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import {
  createNewInstallation,
  createSnapshotContext,
  listSnapshotPaths,
  restoreSnapshot,
} from '@/tests/support/snapshots';
import { readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { eraseAllData } from '../backup/eraseAllData';
import { exportBackup } from '../backup/exportBackup';
import { launchApp } from '../launchApp';
import { packSnapshot } from './packSnapshot';
import { stageSnapshot } from './readSnapshot';
import { renewSnapshot } from './renewSnapshot';
import { saveBackupChoice } from './saveBackupChoice';
import { listForeignSnapshots } from './snapshotOwnership';
import { readSnapshotStatus } from './snapshotStatus';

it('restores every record and file on a new installation', async () => {
  const source = await createSnapshotContext();
  const target = await createNewInstallation(source);
  await restoreSnapshot(target);
  expect(readStoredState(target)).toEqual(readStoredState(source));
});

it('does not count as an export', async () => {
  const target = await createNewInstallation(await createSnapshotContext());
  await restoreSnapshot(target);
  expect(selectSettings(target.database).lastExportAt).toBeNull();
});

it('keeps the previous snapshot when the disk is full', async () => {
  const context = await createSnapshotContext();
  const initialFiles = new Map(context.fileStore.files);
  context.fileStore.capacityBytes -= context.fileStore.getAvailableBytes() - 100;
  await expect(renewSnapshot(context)).rejects.toThrow(StorageFullError);
  expect(context.fileStore.files).toEqual(initialFiles);
});

it.each(FAILURE_MODES)('leaves one restorable own snapshot after %s at any step', async (mode) => {
  const contexts = await listContextsAfterFailures(mode, async (context) => {
    await seedBackupData(context);
    await seedSnapshot(context, 'on');
    createTestCar(context);
    return () => renewSnapshot(context);
  });

  const carCounts = new Set<number>();
  for (const context of contexts) {
    const [path = '', ...otherPaths] = listSnapshotPaths(context);
    expect([...otherPaths, ...listForeignSnapshots(context)]).toEqual([]);
    carCounts.add((await stageSnapshot(context, path)).backup.records.cars.length);
  }
  expect(carCounts).toEqual(new Set([2, 3]));
});

describe('with the switch off', () => {
  it('writes nothing to the snapshot directory', async () => {
    const context = await createBackupSourceContext();
    await renewSnapshot(context);
    await exportBackup(context);
    expect(listSnapshotPaths(context)).toEqual([]);
  });

  it.each([
    ['choosing no copy', (context: TestContext) => saveBackupChoice(context, 'none')],
    ['choosing exports', (context: TestContext) => saveBackupChoice(context, 'export')],
    ['erasing', eraseAllData],
  ])('has no snapshot after %s during a renewal', async (_name, turnOff) => {
    const context = await createSnapshotContext();
    await Promise.all([renewSnapshot(context), turnOff(context), renewSnapshot(context)]);
    expect(listSnapshotPaths(context)).toEqual([]);
  });

  it.each(FAILURE_MODES)('has no snapshot after %s at any step of turning it off', async (mode) => {
    const contexts = await listContextsAfterFailures(mode, async (context) => {
      await seedSnapshot(context, 'on');
      return () => saveBackupChoice(context, 'none');
    });
    const leakingContexts = contexts.filter(
      (context) => !readSnapshotStatus(context).isEnabled && listSnapshotPaths(context).length > 0,
    );
    expect(leakingContexts).toHaveLength(0);
  });
});

describe('schedule', () => {
  it.each([
    { now: '2027-01-08T23:59:00', hasChange: true, expected: false },
    { now: '2027-01-09T00:01:00', hasChange: true, expected: true },
    { now: '2027-03-01T09:00:00', hasChange: false, expected: false },
    { now: '2026-01-08T09:00:00', hasChange: true, expected: true },
  ])('is due $expected at $now with hasChange $hasChange', async ({ now, hasChange, expected }) => {
    const context = await createSnapshotContext();
    if (hasChange) updateSettings(context.database, { unit: 'mi' });
    context.clock.setTime(now);
    expect(readSnapshotStatus(context).isRenewalDue).toBe(expected);
  });

  it('is due on the same day when the file is missing', async () => {
    const context = await createSnapshotContext();
    await context.fileStore.deleteFile(listSnapshotPaths(context)[0] ?? '');
    expect(readSnapshotStatus(context).isRenewalDue).toBe(true);
  });

  it('is due on the same day when the file is empty', async () => {
    const context = await createSnapshotContext();
    context.fileStore.files.set(listSnapshotPaths(context)[0] ?? '', new Uint8Array());
    expect(readSnapshotStatus(context).isRenewalDue).toBe(true);
  });

  it('counts a change during a renewal as a later change', async () => {
    const context = await createSnapshotContext();
    const { openWriter } = context.fileStore;
    context.fileStore.openWriter = (path) => {
      createTestCar(context);
      return openWriter(path);
    };
    await renewSnapshot(context);
    expect(readSnapshotStatus(context).hasLaterChanges).toBe(true);
  });

  it('does not count a launch or an export as a change', async () => {
    const context = await createSnapshotContext();
    await launchApp(context);
    await exportBackup(context);
    expect(readSnapshotStatus(context).hasLaterChanges).toBe(false);
  });
});

describe('size limit', () => {
  let context: TestContext;

  function storeFile(name: string, size: number): string {
    const path = `attachments/${name}`;
    context.fileStore.files.set(path, new Uint8Array(size));
    return path;
  }

  function storeDocument(id: string, overrides: Partial<CarDocument>): void {
    insertRows(context.database, documents, [createDocument({ id, carId: null, ...overrides })]);
    insertRows(context.database, documentFiles, [
      { documentId: id, sortIndex: 0, filePath: storeFile(id, 20_000), mime: 'image/jpeg' },
    ]);
  }

  beforeEach(async () => {
    context = await createTestContext();
    const carId = createTestCar(context);
    storeDocument('current', { addedAt: '2020-01-01' });
    storeDocument('retired', { addedAt: '2026-06-01', isRetired: true });
    createTestEntry(context, carId, { date: '2026-12-01', receiptPath: storeFile('new', 20_000) });
    createTestEntry(context, carId, { date: '2026-01-01', receiptPath: storeFile('old', 10_000) });
  });

  it.each([
    { maxBytes: 75_000, omittedNames: [] },
    { maxBytes: 65_000, omittedNames: ['old'] },
    { maxBytes: 55_000, omittedNames: ['retired'] },
    { maxBytes: 25_000, omittedNames: ['new', 'old', 'retired'] },
    { maxBytes: 0, omittedNames: ['current', 'new', 'old', 'retired'] },
  ])('omits $omittedNames at maxBytes $maxBytes', async ({ maxBytes, omittedNames }) => {
    await packSnapshot(context, 'staging/archive', maxBytes);
    const backup = await readArchiveJson(await context.fileStore.readBytes('staging/archive'));
    expect(backup.missingPaths.sort()).toEqual(omittedNames.map((name) => `attachments/${name}`));
  });

  describe('beside a foreign snapshot that leaves 25,000 bytes', () => {
    beforeEach(async () => {
      context.fileStore.files.set('snapshot/foreign.zip', new Uint8Array(24_975_000));
      await seedSnapshot(context, 'on');
    });

    it('stays within the limit and counts the omitted files', () => {
      expect(readSnapshotStatus(context)).toMatchObject({
        isOverLimit: false,
        snapshot: { omittedCounts: { document: 1, receipt: 2, carPhoto: 0 } },
      });
    });

    it('restores the records of omitted files with their paths', async () => {
      context.fileStore.files.delete('snapshot/foreign.zip');
      const target = await createNewInstallation(context);
      await restoreSnapshot(target);
      expect(selectAttachmentPaths(target.database)).toHaveLength(4);
      expect(target.fileStore.listFiles('attachments')).toEqual(['attachments/current']);
    });
  });
});
