import { screen } from '@testing-library/react-native';
import { createTestCar, createTestEntry } from '../support/records';
import { openTab, pressButton, renderApp, renderScenario, waitForTabs } from '../support/renderApp';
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
