import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

it('check 2: one owned car with no document near expiry shows "All fine"', async () => {
  await renderApp(await createTestContext({ scenario: 'all-fine' }));

  expect(await screen.findByRole('heading', { name: 'All fine' })).toBeOnTheScreen();
});

it('check 3: 8,000 of 30,000 km after 12 of 36 months leaves 22,000 km, 2,000 km ahead', async () => {
  await renderApp(await createTestContext({ scenario: 'rollover' }));

  expect(await screen.findByText('22,000')).toBeOnTheScreen();
  expect(screen.getByText('2,000 km ahead')).toBeOnTheScreen();
});

it('check 4: 14,000 km after 12 months shows an overrun of 42,000 km projected', async () => {
  await renderApp(await createTestContext({ scenario: 'overrun' }));

  expect(await screen.findByText('León is heading over its cap')).toBeOnTheScreen();
  expect(screen.getByText(/42,000 km projected/)).toBeOnTheScreen();
});
