import { selectCarProfiles, updateCar } from '@/database/cars';
import { createTestCar } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { resolveFuelSelection, type FuelSelection } from './fuelSelection';
import type { FuelGrade } from './fuelStation';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

function resolveSelection(
  defaultCarId: string | null,
  preferredFuel: FuelGrade | null,
  browsedGrade: FuelGrade | null = null,
): FuelSelection {
  return resolveFuelSelection(
    selectCarProfiles(context.database),
    { defaultCarId, preferredFuel },
    browsedGrade,
  );
}

describe('grade', () => {
  it.each([
    ['petrol', 'petrol95'],
    ['diesel', 'diesel'],
    ['lpg', 'lpg'],
    ['hybrid', 'petrol95'],
    ['electric', 'petrol95'],
  ] as const)('of a %s default car is %s', (fuelType, expectedGrade) => {
    expect(resolveSelection(createTestCar(context, { fuelType }), null).grade).toBe(expectedGrade);
  });

  it('is petrol95 without a car', () => {
    expect(resolveSelection(null, null).grade).toBe('petrol95');
  });

  it.each([
    ['dieselPremium', 'dieselPremium'],
    ['lpg', 'diesel'],
  ] as const)('of a diesel car with preferredFuel %s is %s', (preferredFuel, expectedGrade) => {
    const carId = createTestCar(context, { fuelType: 'diesel' });

    expect(resolveSelection(carId, preferredFuel).grade).toBe(expectedGrade);
  });

  it('follows the other car when the default one is electric', () => {
    const electricCarId = createTestCar(context, { fuelType: 'electric' });
    createTestCar(context, { fuelType: 'diesel' });

    expect(resolveSelection(electricCarId, null).grade).toBe('diesel');
  });
});

describe('carId', () => {
  it('is the default car when it takes the grade', () => {
    createTestCar(context, { name: 'Clio' });
    const defaultCarId = createTestCar(context, { name: 'León' });

    expect(resolveSelection(defaultCarId, null, 'petrol98').carId).toBe(defaultCarId);
  });

  it('is another car when only that one takes the grade', () => {
    const petrolCarId = createTestCar(context);
    const dieselCarId = createTestCar(context, { fuelType: 'diesel' });

    expect(resolveSelection(petrolCarId, null, 'dieselPremium').carId).toBe(dieselCarId);
  });

  it('is never an archived car', () => {
    const hybridCarId = createTestCar(context, { fuelType: 'hybrid' });
    updateCar(context.database, createTestCar(context, { fuelType: 'diesel' }), { archived: true });

    expect(resolveSelection(hybridCarId, null, 'diesel').carId).toBe(hybridCarId);
  });

  it('is null when every car is electric', () => {
    expect(
      resolveSelection(createTestCar(context, { fuelType: 'electric' }), null).carId,
    ).toBeNull();
  });
});
