import { cars } from '@/database/schema';
import { launchApp } from '@/operations/launchApp';
import { createTestContext } from '@/tests/support/testContext';
import { createDemoServices } from './createDemoServices';

it('seeds the demo cars at the first launch', async () => {
  const { database } = await launchApp(createDemoServices(await createTestContext()));
  expect(database.select({ name: cars.name }).from(cars).all()).toContainEqual({ name: 'León' });
});

it('keeps the stored cars at a later launch', async () => {
  const services = createDemoServices(await createTestContext());
  const { database } = await launchApp(services);
  const seededCars = database.select().from(cars).all();
  await launchApp(services);
  expect(database.select().from(cars).all()).toEqual(seededCars);
});
