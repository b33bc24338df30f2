import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRoot } from '@/app/AppRoot';
import { selectCars } from '@/database/cars';
import { createSqlJsClient } from '@/dev/fakes/sqlJsClient';
import { seedSnapshot } from '@/dev/scenarios/seedSnapshot';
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

  it('defers a file from another app until a restore ends', async () => {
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

describe('Failures and recovery', () => {
  const STORAGE_FULL_MESSAGE = 'database or disk is full';

  async function renderWithOpenFailure(message = 'disk I/O error'): Promise<TestContext> {
    const context = await createTestContext({ scenario: 'rollover' });
    await seedSnapshot(context, 'on');
    jest.spyOn(context, 'openDatabase').mockRejectedValueOnce(new Error(message));
    render(<AppRoot services={context} />);
    return context;
  }

  function throwCorruptionError(): never {
    throw new Error('database disk image is malformed');
  }

  /** `onStatement` is called before each SQL statement on the database that the launch opens. */
  async function renderWithStatementSpy(): Promise<TestContext & { onStatement: jest.Mock }> {
    const context = await createTestContext({ scenario: 'rollover' });
    const onStatement = jest.fn();
    const client = createSqlJsClient(context.sqlJsDatabase, onStatement);
    jest.spyOn(context, 'openDatabase').mockResolvedValueOnce(client);
    await renderApp(context);
    return { ...context, onStatement };
  }

  function sendFile(context: TestContext, name: string, bytes: Uint8Array): Promise<void> {
    return act(async () => context.incomingFiles.sendFile({ name, bytes }));
  }

  it('shows the cause when the database cannot be opened', async () => {
    await renderWithOpenFailure();

    expect(await screen.findByText('Details: disk I/O error')).toBeOnTheScreen();
  });

  it('opens the stored data after a retry', async () => {
    await renderWithOpenFailure();
    await pressButton('Try again');
    await waitForTabs();

    expect(await screen.findByText('22,000')).toBeOnTheScreen();
  });

  it('replaces an unreadable database with the snapshot', async () => {
    await renderWithOpenFailure();
    await pressButton(/Restore the copy from/);
    await pressButton('Set aside and restore');
    await waitForTabs();

    expect(await screen.findByText('22,000')).toBeOnTheScreen();
  });

  it('starts again after a read finds the database corrupted', async () => {
    const context = await renderWithStatementSpy();
    context.onStatement.mockImplementation(throwCorruptionError);
    await openTab('Garage');
    await pressButton('Restore or start again');
    await pressButton(/Start again/);
    await pressButton('Set aside and start');

    expect(await screen.findByText('Add your first car')).toBeOnTheScreen();
  });

  it('offers recovery when a restore finds the database corrupted', async () => {
    const context = await renderWithStatementSpy();
    await sendFile(context, 'backup.zip', await createSampleArchive());
    await pressButton('Restore this backup');
    context.onStatement.mockImplementation(throwCorruptionError);
    await pressButton(/^Replace/);

    expect(await screen.findByRole('button', { name: 'Restore or start again' })).toBeOnTheScreen();
  });

  it('offers no recovery when the launch fails on a full disk', async () => {
    await renderWithOpenFailure(STORAGE_FULL_MESSAGE);

    expect(await screen.findByText('This phone is out of storage')).toBeOnTheScreen();
    expect(screen.queryByText('Start again')).not.toBeOnTheScreen();
  });

  it('offers no recovery after an I/O error on a nearly full disk', async () => {
    const context = await createTestContext();
    jest.spyOn(context.fileStore, 'getAvailableBytes').mockReturnValue(1_000_000);
    jest.spyOn(context, 'openDatabase').mockRejectedValue(new Error('disk I/O error'));
    render(<AppRoot services={context} />);

    expect(await screen.findByText('This phone is out of storage')).toBeOnTheScreen();
  });

  it('offers recovery when an export finds the database corrupted', async () => {
    const context = await renderWithStatementSpy();
    await openSettingsRow(/^Export backup/);
    await screen.findByRole('button', { name: 'Create backup' });
    context.onStatement.mockImplementation(throwCorruptionError);
    await pressButton('Create backup');

    expect(await screen.findByRole('button', { name: 'Restore or start again' })).toBeOnTheScreen();
  });

  describe('a file from another app', () => {
    it('replaces an unreadable database when it is a backup', async () => {
      const archive = await createSampleArchive();
      await sendFile(await renderWithOpenFailure(), 'backup.zip', archive);
      await pressButton('Set aside and restore');
      await waitForTabs();
      await openTab('Garage');

      expect(await screen.findByText('Clio')).toBeOnTheScreen();
    });

    it.each(['disk I/O error', STORAGE_FULL_MESSAGE])(
      'is deleted after "%s" when it is a PDF',
      async (message) => {
        const context = await renderWithOpenFailure(message);
        await sendFile(context, 'policy.pdf', createPdfBytes());
        await screen.findByText('Open policy.pdf again once Leeway can open your data.');

        expect(context.fileStore.listFiles('staging')).toEqual([]);
      },
    );

    it('opens after the previous file failed to', async () => {
      const context = await renderWithStatementSpy();
      await screen.findByText('22,000');
      context.onStatement.mockImplementation(throwCorruptionError);
      await sendFile(context, 'first.pdf', createPdfBytes());
      await screen.findByText('That did not work, and nothing was changed');
      context.onStatement.mockReset();
      await sendFile(context, 'second.pdf', createPdfBytes());

      expect(await screen.findByText('second.pdf')).toBeOnTheScreen();
    });
  });

  it('asks for an update when the database is newer than the app', async () => {
    const context = await createTestContext();
    context.sqlJsDatabase.run(
      "insert into __drizzle_migrations (hash, created_at) values ('', 9e12)",
    );
    render(<AppRoot services={context} />);

    expect(await screen.findByText('Leeway needs an update')).toBeOnTheScreen();
  });

  it('shows a failed read as an error and not as an empty list', async () => {
    const context = await renderScenario('rollover');
    context.sqlJsDatabase.run('drop table finances');
    await openTab('Garage');

    expect(await screen.findByText('Details: no such table: finances')).toBeOnTheScreen();
  });

  it('shows the error boundary when a component throws', async () => {
    const context = await createTestContext();
    context.clock.setTime('not an instant');
    const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
    render(<AppRoot services={context} />);

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    consoleErrorSpy.mockRestore();
  });
});
