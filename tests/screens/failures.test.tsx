import { act, render, screen } from '@testing-library/react-native';
import { AppRoot } from '@/app/AppRoot';
import { seedSnapshot } from '@/dev/scenarios/seedSnapshot';
import { createPdfBytes } from '../support/attachments';
import { createSampleArchive } from '../support/backupArchives';
import { openTab, pressButton, renderScenario, waitForTabs } from '../support/renderApp';
import { createTestContext, type TestContext } from '../support/testContext';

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

it('restores the snapshot in place of an unreadable database', async () => {
  await renderWithOpenFailure();
  await pressButton(/Restore the copy from/);
  await pressButton('Set aside and restore');
  await waitForTabs();

  expect(await screen.findByText('22,000')).toBeOnTheScreen();
});

it('starts again after a read finds the database corrupted', async () => {
  const context = await renderScenario('rollover');
  jest.spyOn(context.sqlJsDatabase, 'prepare').mockImplementation(throwCorruptionError);
  await openTab('Garage');
  await pressButton('Restore or start again');
  await pressButton(/Start again/);
  await pressButton('Set aside and start');

  expect(await screen.findByText('Add your first car')).toBeOnTheScreen();
});

it('offers recovery when a restore finds the database corrupted', async () => {
  const context = await renderScenario('rollover');
  await sendFile(context, 'backup.zip', await createSampleArchive());
  await pressButton('Restore this backup');
  jest.spyOn(context.sqlJsDatabase, 'prepare').mockImplementation(throwCorruptionError);
  await pressButton(/^Replace/);

  expect(await screen.findByRole('button', { name: 'Restore or start again' })).toBeOnTheScreen();
});

it('offers no recovery when the launch fails on a full disk', async () => {
  await renderWithOpenFailure(STORAGE_FULL_MESSAGE);

  expect(await screen.findByText('This phone is out of storage')).toBeOnTheScreen();
  expect(screen.queryByText('Start again')).not.toBeOnTheScreen();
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
    const context = await renderScenario('rollover');
    await screen.findByText('22,000');
    const prepareSpy = jest.spyOn(context.sqlJsDatabase, 'prepare');
    prepareSpy.mockImplementation(throwCorruptionError);
    await sendFile(context, 'first.pdf', createPdfBytes());
    await screen.findByText('That did not work, and nothing was changed');
    prepareSpy.mockRestore();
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

  expect(await screen.findByText('no such table: finances')).toBeOnTheScreen();
});

it('shows the error boundary when a component throws', async () => {
  const context = await createTestContext();
  context.clock.setTime('not an instant');
  const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
  render(<AppRoot services={context} />);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  consoleErrorSpy.mockRestore();
});
