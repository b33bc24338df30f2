import { screen } from '@testing-library/react-native';
import { upsertDismissal } from '@/database/dismissals';
import { seedDocument } from '@/dev/scenarios/seedDocument';
import { createJpegBytes, createPdfBytes } from '../support/attachments';
import { createMadridContext } from '../support/fuelContext';
import { createTestCar, createTestEntry, listStoredEntries } from '../support/records';
import {
  enterText,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  renderScenario,
  waitForReminderCount,
  waitForTabs,
} from '../support/renderApp';
import { readStoredState } from '../support/storedState';
import { createTestContext } from '../support/testContext';

async function markFinancedCarPaidOff(): Promise<void> {
  await renderScenario('financed');
  await openTab('Garage');
  await pressButton(/Clio/);
  await pressButton(/Mark paid off/);
}

async function openStoryFromCarDetail(): Promise<void> {
  await pressButton(/^Story/);
  await waitForTabs();
}

it('check 1: a fresh install shows "Add your first car" and makes no request', async () => {
  const locale = { languageTag: 'en-ES', regionCode: 'ES', currencyCode: 'EUR' };
  const context = await createTestContext({ locale });

  await renderApp(context);

  expect(await screen.findByRole('button', { name: 'Add your first car' })).toBeOnTheScreen();
  expect(context.fuelPriceSource.requestedProvinceIds).toEqual([]);
});

it('check 2: one owned car with no document near expiry shows "All fine"', async () => {
  await renderScenario('all-fine');

  expect(await screen.findByRole('heading', { name: 'All fine' })).toBeOnTheScreen();
});

it('check 3: 8,000 of 30,000 km after 12 of 36 months leaves 22,000 km, 2,000 km ahead', async () => {
  await renderScenario('rollover');

  expect(await screen.findByText('22,000')).toBeOnTheScreen();
  expect(screen.getByText('2,000 km ahead')).toBeOnTheScreen();
});

it('check 4: 14,000 km after 12 months shows an overrun of 42,000 km projected', async () => {
  await renderScenario('overrun');

  expect(await screen.findByText('León is heading over its cap')).toBeOnTheScreen();
  expect(screen.getByText(/42,000 km projected/)).toBeOnTheScreen();
});

it('check 5: "Mark paid off" makes the car owned and adds a Story milestone', async () => {
  await markFinancedCarPaidOff();
  expect(await screen.findByText('Owned')).toBeOnTheScreen();

  await openStoryFromCarDetail();
  expect(await screen.findByText('Paid off')).toBeOnTheScreen();
});

it('check 5: "Undo paid off" makes the car financed and removes the milestone', async () => {
  await markFinancedCarPaidOff();
  await pressButton(/Undo paid off/);
  expect(await screen.findByText('Financed')).toBeOnTheScreen();

  await openStoryFromCarDetail();
  await screen.findByText('Added to the garage');
  expect(screen.queryByText('Paid off')).not.toBeOnTheScreen();
});

it('check 6: an insurance that expired yesterday is the item shown and cannot be snoozed', async () => {
  await renderScenario('expired-document');

  expect(await screen.findByText('Clio insurance has expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Snooze 7 days' })).not.toBeOnTheScreen();
});

it('check 7: two entries in March and one in April give two sections with their totals', async () => {
  const context = await createTestContext();
  const carId = createTestCar(context, { createdAt: '2025-03-01' });
  createTestEntry(context, carId, { date: '2025-03-01', amountCents: 4_550 });
  createTestEntry(context, carId, { date: '2025-03-31', amountCents: 1_999, type: 'toll' });
  createTestEntry(context, carId, { date: '2025-04-01', amountCents: 12_000, type: 'service' });
  await renderApp(context);

  await openTab('Story');

  const [firstSection, secondSection] = await screen.findAllByRole('heading', { name: /2025/ });
  expect(firstSection).toHaveAccessibleName('April 2025, €120.00');
  expect(secondSection).toHaveAccessibleName('March 2025, €65.49');
});

it('check 8: a full fill at 10,000 km, then 30 L at 10,500 km shows 6.0 L/100 km', async () => {
  const context = await createTestContext();
  const carId = createTestCar(context);
  createTestEntry(context, carId, { date: '2026-12-20', odometer: 10_000 });
  createTestEntry(context, carId, { date: '2027-01-05', odometer: 10_500, quantity: 30 });
  await renderApp(context);

  await openTab('Insights');

  expect(await screen.findByText('6.0 L/100 km')).toBeOnTheScreen();
});

it('check 9: reopening offline shows the cached prices with an "as of" time', async () => {
  const context = await createMadridContext();
  await renderApp(context);
  await screen.findByText(/Updated at 09:32/);

  context.fuelPriceSource.network = 'offline';
  await relaunchApp(context, '2027-01-08T12:00:00');

  expect(await screen.findByText(/as of 09:32$/)).toBeOnTheScreen();
  expect(screen.getByText('€1.359')).toBeOnTheScreen();
});

it('check 10: another country shows no fuel card and makes no request', async () => {
  const context = await createMadridContext({ countryCode: 'FR' });

  await renderApp(context);

  await screen.findByRole('heading', { name: 'All fine' });
  expect(screen.queryByRole('button', { name: /cheapest|fuel prices/i })).not.toBeOnTheScreen();
  expect(context.fuelPriceSource.requestedProvinceIds).toEqual([]);
});

it('check 11: a later entry with a lower odometer shows the error and saves nothing', async () => {
  const context = await createTestContext();
  const carId = createTestCar(context, { createdAt: '2026-12-01', odometer: 18_000 });
  const earlierEntry = createTestEntry(context, carId, { date: '2027-01-02', odometer: 20_000 });
  await renderApp(context);

  await pressButton('Log fill');
  await enterText('Amount', '50');
  await enterText(/^Odometer/, '19000');
  await pressButton('Save fill');

  expect(await screen.findByText('Reading lower than earlier entry')).toBeOnTheScreen();
  expect(screen.getByText('20,000 km on 2 Jan')).toBeOnTheScreen();
  expect(listStoredEntries(context)).toEqual([earlierEntry]);
});

it('check 12: deleting a car removes its entries, documents, files and reminders', async () => {
  const context = await createTestContext();
  const emptyState = readStoredState(context);
  const carId = createTestCar(context);
  await context.fileStore.writeBytes('attachments/receipt.jpg', createJpegBytes());
  createTestEntry(context, carId, { odometer: 10_500, receiptPath: 'attachments/receipt.jpg' });
  await seedDocument(context, carId, { expiresAt: '2027-05-14', fileContents: [createPdfBytes()] });
  upsertDismissal(context.database, { itemKey: 'item', carId, until: '2027-01-15' });
  context.reminderScheduler.permission = 'granted';
  await renderApp(context);
  await waitForReminderCount(context, 3);

  await openTab('Garage');
  await pressButton(/Clio/);
  await pressButton('Edit, archive or delete');
  await pressButton('Delete');
  await pressButton('Delete car');

  await waitForReminderCount(context, 0);
  expect(readStoredState(context)).toEqual(emptyState);
});
