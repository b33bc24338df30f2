import type { Entry } from '@/domain/entries/entry';
import {
  getFillDefaults,
  getUsualFuel,
  listFrequentAmounts,
  type RecentFill,
} from '@/domain/entries/recentFills';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { requireCarProfile } from '../cars';
import { selectChargingPrices, selectRecentFills } from './recentFills';

const TODAY = '2027-01-08';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context);
});

function storeFills(fills: Partial<Entry>[]): RecentFill[] {
  for (const fill of fills) createTestEntry(context, carId, fill);
  return selectRecentFills(context.database, carId, TODAY);
}

it.each([
  [[false, false], true],
  [[true, false, false, false], false],
  [[false, false, false, true], true],
])('defaults fullTank after the fills %j to %s', (history, expected) => {
  const recentFills = storeFills(history.map((fullTank) => ({ fullTank })));

  expect(getFillDefaults(recentFills, carId, 'petrol').fullTank).toBe(expected);
});

it.each([
  ['hybrid', 'electric', 'electric'],
  ['lpg', 'petrol', 'lpg'],
] as const)('starts a %s car whose last fill was %s on %s', (fuelType, fuel, expected) => {
  carId = createTestCar(context, { fuelType });
  const { car } = requireCarProfile(context.database, carId);

  expect(getUsualFuel(storeFills([{ fuel }]), car)).toBe(expected);
});

it('lists the amounts that repeat in the currency, lowest first', () => {
  const recentFills = storeFills([
    ...[5_000, 3_000, 4_120, 5_000, 3_000, 0, 0].map((amountCents) => ({ amountCents })),
    { amountCents: 4_120, currency: 'GBP' },
  ]);

  expect(listFrequentAmounts(recentFills, { carId, fuel: 'petrol', currency: 'EUR' })).toEqual([
    3_000, 5_000,
  ]);
});

describe('selectChargingPrices', () => {
  it('returns the last known price of each location', () => {
    storeFills([
      { fuel: 'electric', chargingLocation: 'home', quantity: 10, amountCents: 100 },
      { fuel: 'electric', chargingLocation: 'home', quantity: 10, amountCents: 120 },
      { fuel: 'electric', chargingLocation: 'public', quantity: 10, amountCents: 490 },
      { fuel: 'electric', chargingLocation: 'home', quantity: 10, amountCents: null },
    ]);

    expect(selectChargingPrices(context.database, 'EUR', TODAY)).toMatchObject([
      { chargingLocation: 'home', unitPrice: 0.12 },
      { chargingLocation: 'public', unitPrice: 0.49 },
    ]);
  });

  it('does not drift with the rounded amount of a small charge', () => {
    storeFills([
      {
        fuel: 'electric',
        chargingLocation: 'home',
        quantity: 7.3,
        amountCents: 88,
        unitPrice: 0.12,
      },
    ]);

    expect(selectChargingPrices(context.database, 'EUR', TODAY)).toMatchObject([
      { unitPrice: 0.12 },
    ]);
  });
});
