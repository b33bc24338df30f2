import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { selectMedianFillLitres } from './fuelUsage';

let context: TestContext;
let carId: string;
beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context, { fuelType: 'hybrid' });
});

function createFills(date: string, quantities: (number | null)[]): void {
  for (const quantity of quantities) createTestEntry(context, carId, { date, quantity });
}

it('returns the median of the fills that have a quantity', () => {
  createFills('2027-01-05', [5, 38, 42, null]);

  expect(selectMedianFillLitres(context.database, carId, 'petrol', '2027-01-08')).toBe(38);
});

it('reads only the last ten fills', () => {
  createFills('2027-01-05', Array<number>(10).fill(30));
  createFills('2026-01-05', Array<number>(11).fill(60));

  expect(selectMedianFillLitres(context.database, carId, 'petrol', '2027-01-08')).toBe(30);
});

it('returns null when every fill is in kWh', () => {
  createTestEntry(context, carId, { quantity: 12, quantityUnit: 'kWh' });

  expect(selectMedianFillLitres(context.database, carId, 'petrol', '2027-01-08')).toBeNull();
});
