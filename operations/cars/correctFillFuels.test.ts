import { createCarDraft } from '@/dev/scenarios/drafts';
import { createTestCar, createTestEntry, listStoredEntries } from '@/tests/support/records';
import { createTestContext } from '@/tests/support/testContext';
import { saveCar } from './saveCar';

it.each([
  ['petrol', 'diesel', 'diesel'],
  ['diesel', 'hybrid', 'petrol'],
  ['petrol', 'lpg', 'petrol'],
  ['lpg', 'petrol', 'lpg'],
  ['petrol', 'electric', 'petrol'],
] as const)(
  'leaves a car changed from %s to %s with fills of %s',
  async (previousFuelType, fuelType, expectedFuel) => {
    const context = await createTestContext();
    const carId = createTestCar(context, { fuelType: previousFuelType });
    createTestEntry(context, carId);

    saveCar(context, { carId, draft: createCarDraft({ fuelType }) });

    expect(listStoredEntries(context)).toMatchObject([{ fuel: expectedFuel }]);
  },
);
