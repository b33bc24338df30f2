import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectCars } from '@/database/cars';
import { updateSettings } from '@/database/settings';
import { createPdfBytes } from '../support/attachments';
import { createSampleArchive } from '../support/backupArchives';
import {
  createBackupSourceContext,
  encodeText,
  overrideReceiptSize,
  RECEIPT_PATH,
} from '../support/backupData';
import { createTestCar, createTestEntry } from '../support/records';
import {
  openTab,
  pressButton,
  renderApp,
  renderScenario,
  waitForReminderCount,
  waitForTabs,
} from '../support/renderApp';
import {
  createNewInstallation,
  createSnapshotContext,
  listSnapshotPaths,
} from '../support/snapshots';
import { createTestContext, type TestContext } from '../support/testContext';

async function openSettingsRow(name: RegExp): Promise<void> {
  await pressButton('Settings');
  await pressButton(name);
}

async function createVanContext(): Promise<TestContext> {
  const context = await createTestContext({ now: '2027-01-20T09:00:00' });
  createTestEntry(context, createTestCar(context, { name: 'Van' }));
  return context;
}

function listCarNames({ database }: TestContext): string[] {
  return selectCars(database).map((car) => car.name);
}

describe('Export backup', () => {
  async function startExport(context: TestContext): Promise<void> {
    await renderApp(context);
    await openSettingsRow(/^Export backup/);
    fireEvent.press(await screen.findByRole('button', { name: 'Create backup' }));
  }

  it('shows the date of the export in Settings', async () => {
    await startExport(await createBackupSourceContext());
    await pressButton('Done');
    expect(await screen.findByText('Last export: 8 Jan')).toBeOnTheScreen();
  });

  it('shares nothing when it is cancelled', async () => {
    const context = await createBackupSourceContext();
    await startExport(context);
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await screen.findByRole('button', { name: 'Create backup' });
    expect(context.externalApps.sharedFiles).toEqual([]);
  });

  it('offers an oversize backup without receipts', async () => {
    const context = await createBackupSourceContext();
    overrideReceiptSize(context, 500_000_000);
    await startExport(context);
    await pressButton('Export without receipts');
    expect(await screen.findByText('This backup was made without receipts.')).toBeOnTheScreen();
  });

  it('says that a stored file was missing', async () => {
    const context = await createBackupSourceContext();
    await context.fileStore.deleteFile(RECEIPT_PATH);
    await startExport(context);
    expect(await screen.findByText(/^1 photo or PDF was already missing/)).toBeOnTheScreen();
  });
});

describe('Import backup', () => {
  let context: TestContext;
  beforeEach(async () => {
    context = await createVanContext();
    context.attachmentPicker.queuedFiles = [
      { name: 'backup.zip', bytes: await createSampleArchive() },
    ];
    await renderApp(context);
  });

  async function pickBackup(): Promise<void> {
    await openSettingsRow(/^Import backup/);
    await pressButton('Choose backup file');
  }

  async function restoreBackup(): Promise<void> {
    await pickBackup();
    await pressButton('Restore this backup');
    await pressButton('Replace my data');
    await screen.findByRole('heading', { name: 'Backup restored' });
  }

  it("shows the backup's counts beside the stored ones", async () => {
    await pickBackup();
    expect(
      await screen.findByLabelText('Cars: 1 on this phone, 2 in the backup'),
    ).toBeOnTheScreen();
  });

  it('opens the review of a backup from another app', async () => {
    const bytes = await createSampleArchive();
    await act(async () => context.incomingFiles.sendFile({ name: null, bytes }));
    expect(await screen.findByRole('button', { name: 'Restore this backup' })).toBeOnTheScreen();
  });

  it('keeps a file from another app waiting through a restore', async () => {
    await pickBackup();
    await pressButton('Restore this backup');
    await act(async () => context.incomingFiles.sendFile({ name: null, bytes: createPdfBytes() }));
    await pressButton('Replace my data');
    await screen.findByText('Document or receipt?');
    expect(listCarNames(context)).toHaveLength(2);
  });

  it('warns that newer entries would be lost', async () => {
    await pickBackup();
    expect(await screen.findByText(/^This phone has newer entries/)).toBeOnTheScreen();
  });

  it('keeps the stored data when the confirmation is declined', async () => {
    await pickBackup();
    await pressButton('Restore this backup');
    await pressButton('Keep my data');
    expect(listCarNames(context)).toEqual(['Van']);
  });

  it('deletes the unpacked files when the screen is closed before restoring', async () => {
    await pickBackup();
    await screen.findByRole('button', { name: 'Restore this backup' });
    await pressButton('Back');
    expect(context.fileStore.files.size).toBe(0);
  });

  it('replaces the cars of a tab that was already loaded', async () => {
    await openTab('Garage');
    await openTab('Home');
    await restoreBackup();
    await pressButton('Go to Home');
    await waitForTabs();
    await openTab('Garage');
    await screen.findByRole('button', { name: /Clio/ });
    expect(screen.queryByText('Van', { includeHiddenElements: true })).toBeNull();
  });

  it("schedules the backup's reminders on a phone that was never asked for permission", async () => {
    context.reminderScheduler.permission = 'undetermined';
    await restoreBackup();
    await waitForReminderCount(context, 8);
  });

  it('names the reason for refusing a file', async () => {
    context.attachmentPicker.queuedFiles = [
      { name: 'fills.csv', bytes: encodeText('date,amount') },
    ];
    await pickBackup();
    expect(
      await screen.findByRole('heading', { name: 'That is not a ZIP file' }),
    ).toBeOnTheScreen();
  });
});

it('restores a backup from the first-run screen', async () => {
  const context = await createTestContext();
  context.attachmentPicker.queuedFiles = [
    { name: 'backup.zip', bytes: await createSampleArchive() },
  ];
  await renderApp(context);
  await pressButton('Restore a backup or import from another app');
  await pressButton(/A ZIP file exported from Leeway/);
  await pressButton('Choose backup file');
  await pressButton('Restore this backup');
  await pressButton('Go to Home');
  await waitForTabs();
  expect(await screen.findByRole('heading', { name: 'All fine' })).toBeOnTheScreen();
});

describe('Erase all data', () => {
  let context: TestContext;
  beforeEach(async () => {
    context = await createVanContext();
    await renderApp(context);
    await openSettingsRow(/^Erase all data/);
  });

  it('returns to the first-run screen', async () => {
    await pressButton('Erase everything');
    await waitForTabs();
    expect(await screen.findByRole('button', { name: 'Add your first car' })).toBeOnTheScreen();
  });

  it('keeps the data when the confirmation is declined', async () => {
    await pressButton('Keep my data');
    expect(listCarNames(context)).toEqual(['Van']);
  });

  it('offers to export a backup first', async () => {
    await pressButton('Export a backup first');
    expect(await screen.findByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
  });
});

it('opens the system settings from the privacy page', async () => {
  const context = await createTestContext();
  await renderApp(context);
  await openSettingsRow(/^Privacy/);
  await pressButton('Review permissions');
  expect(context.externalApps.settingsOpenCount).toBe(1);
});

describe('Snapshot', () => {
  const PROMPT_TITLE = /Your data is only on this phone/;

  it('writes the first snapshot when the prompt is answered', async () => {
    const context = await renderScenario('demo');
    await pressButton(PROMPT_TITLE);
    await pressButton(/Keep a copy in this phone’s backup/);

    await waitFor(() => expect(listSnapshotPaths(context)).toHaveLength(1));
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  it('asks for a province only after the prompt is answered', async () => {
    const context = await createTestContext({ scenario: 'demo' });
    updateSettings(context.database, { provinceId: null });
    await renderApp(context);
    await screen.findByText(PROMPT_TITLE);
    expect(screen.queryByRole('button', { name: /province/i })).not.toBeOnTheScreen();

    await pressButton(PROMPT_TITLE);
    await pressButton(/No copy/);
    expect(await screen.findByRole('button', { name: /province/i })).toBeOnTheScreen();
  });

  it('says on Home that the snapshot could not be written', async () => {
    const context = await renderScenario('demo');
    jest.spyOn(context.fileStore, 'getAvailableBytes').mockReturnValue(0);
    await pressButton(PROMPT_TITLE);
    await pressButton(/Keep a copy in this phone’s backup/);

    expect(await screen.findByText('Your copy could not be made')).toBeOnTheScreen();
  });

  it('restores the snapshot that a first launch finds', async () => {
    const context = await createNewInstallation(await createSnapshotContext());
    await renderApp(context);
    await pressButton('Restore this copy');
    await pressButton('Restore this backup');
    await screen.findByText('Backup restored');

    expect(listCarNames(context)).toEqual(['León', 'Clio']);
  });
});
