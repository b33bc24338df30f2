import { render, screen } from '@testing-library/react-native';
import { AppRoot } from '@/app/AppRoot';
import { seedSnapshot } from '@/dev/scenarios/seedSnapshot';
import { openTab, pressButton, renderScenario, waitForTabs } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

async function renderWithOpenFailure() {
  const context = await createTestContext({ scenario: 'rollover' });
  await seedSnapshot(context, 'on');
  jest.spyOn(context, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  render(<AppRoot services={context} />);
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
  jest.spyOn(context.sqlJsDatabase, 'prepare').mockImplementation(() => {
    throw new Error('database disk image is malformed');
  });
  await openTab('Garage');
  await pressButton('Restore or start again');
  await pressButton(/Start again/);
  await pressButton('Set aside and start');

  expect(await screen.findByText('Add your first car')).toBeOnTheScreen();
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
