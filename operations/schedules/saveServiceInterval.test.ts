import { selectNextServices } from '@/database/serviceIntervals';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext } from '@/tests/support/testContext';
import { deleteCar } from '../cars/deleteCar';
import { saveServiceInterval } from './saveServiceInterval';

async function createCarWithInterval() {
  const context = await createTestContext();
  const carId = createTestCar(context, { createdAt: '2026-06-01', odometer: 9_000 });
  const interval = {
    carId,
    intervalMonths: 6,
    intervalDistance: 5_000,
    baselineDate: '2026-02-06',
    baselineOdometer: 6_540,
  };
  saveServiceInterval(context, interval);
  return { context, carId, interval };
}

it('restarts the interval at a scheduled service', async () => {
  const { context, carId } = await createCarWithInterval();
  createTestEntry(context, carId, { type: 'service', jobKeys: ['general'], odometer: 12_000 });
  expect(selectNextServices(context.database)).toEqual([
    { carId, dueDate: '2027-07-08', dueOdometer: 17_000 },
  ]);
});

it('uses the last known odometer for a scheduled service without one', async () => {
  const { context, carId } = await createCarWithInterval();
  createTestEntry(context, carId, { type: 'service', jobKeys: ['general'] });
  expect(selectNextServices(context.database)[0]?.dueOdometer).toBe(14_000);
});

it('does not restart the interval at a repair', async () => {
  const { context, carId } = await createCarWithInterval();
  createTestEntry(context, carId, { type: 'service', odometer: 12_000 });
  expect(selectNextServices(context.database)[0]?.dueDate).toBe('2026-08-06');
});

it('counts from a stated last service that precedes a logged one', async () => {
  const { context, carId, interval } = await createCarWithInterval();
  createTestEntry(context, carId, { type: 'service', jobKeys: ['general'] });
  saveServiceInterval(context, interval);
  expect(selectNextServices(context.database)[0]?.dueDate).toBe('2026-08-06');
});

it('deletes the interval with its car', async () => {
  const { context, carId } = await createCarWithInterval();
  await deleteCar(context, carId);
  expect(selectNextServices(context.database)).toEqual([]);
});
