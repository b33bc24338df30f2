import { screen } from '@testing-library/react-native';
import { createTestCar, createTestEntry, listStoredEntries } from '../support/records';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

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
