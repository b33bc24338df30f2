import { addCalendarDays } from '@/domain/calendarDate';
import type { FuelType } from '@/domain/cars/car';
import type { Entry } from '@/domain/entries/entry';
import {
  calculateDraftConsumption,
  findFillAnomaly,
  type FillAnomaly,
  type FillNeighbours,
} from '@/domain/entries/fillAnomaly';
import { buildTestEntry, createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { selectFillNeighbours } from './fillNeighbours';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context, { createdAt: '2026-01-01', odometer: 10_000 });
});

function selectNeighbours(draft: Entry): FillNeighbours {
  return selectFillNeighbours(context.database, { ...draft, fuel: 'petrol' }, '2027-01-08');
}

it('keeps an edited full fill before a later part fill of the same day', () => {
  createTestEntry(context, carId, { date: '2027-01-01', odometer: 10_000 });
  const fullFill = createTestEntry(context, carId, { odometer: 10_500, quantity: 30 });
  createTestEntry(context, carId, { quantity: 10, fullTank: false });

  expect(calculateDraftConsumption(fullFill, selectNeighbours(fullFill))).toMatchObject({
    distance: 500,
    quantity: 30,
  });
});

describe('findFillAnomaly', () => {
  /** Stores full fills of 25 L for €50, 500 km apart, the last at 13,000 km. */
  function storeFills(fillCount: number): void {
    for (let index = 1; index <= fillCount; index += 1) {
      const date = addCalendarDays('2026-06-01', index * 10);
      createTestEntry(context, carId, {
        date,
        odometer: 13_000 - (fillCount - index) * 500,
        quantity: 25,
      });
    }
  }

  function checkDraft(
    changes: Partial<Entry>,
    carFuelType: FuelType = 'petrol',
  ): FillAnomaly | null {
    const draft = buildTestEntry(context, carId, { odometer: 13_500, quantity: 25, ...changes });
    return findFillAnomaly(draft, selectNeighbours(draft), carFuelType);
  }

  it.each<[string, Partial<Entry>]>([
    ['a usual fill', {}],
    ['exactly double the price', { amountCents: 10_000 }],
    ['exactly half the consumption', { odometer: 14_000 }],
    ['a free fill', { amountCents: 0 }],
    ['an amount alone', { amountCents: 90_000, quantity: null, odometer: null }],
    ['a price in another currency', { amountCents: 900_000, currency: 'JPY' }],
    ['a price at another location', { amountCents: 20_000, chargingLocation: 'public' }],
  ])('accepts %s', (_name, changes) => {
    storeFills(6);

    expect(checkDraft(changes)).toBeNull();
  });

  it('reports a unit price below half the median of five fills', () => {
    storeFills(5);

    expect(checkDraft({ quantity: 2_500 })?.unitPrice).toEqual({ value: 0.02, median: 2 });
  });

  it('accepts any price after four fills', () => {
    storeFills(4);

    expect(checkDraft({ quantity: 2_500 })).toBeNull();
  });

  it('reports the consumption after an unlogged gap', () => {
    storeFills(6);

    expect(checkDraft({ odometer: 14_250 })).toEqual({
      unitPrice: null,
      consumptionRate: { value: 0.02, median: 0.05 },
    });
  });

  it('reports an unlogged gap on a hybrid whose consumption has been steady', () => {
    storeFills(6);

    expect(checkDraft({ odometer: 14_250 }, 'hybrid')?.consumptionRate?.value).toBe(0.02);
  });

  describe('after a stored consumption below half the median', () => {
    beforeEach(() => {
      storeFills(6);
      createTestEntry(context, carId, { date: '2026-10-01', odometer: 14_250, quantity: 25 });
    });

    it('accepts another on a hybrid', () => {
      expect(checkDraft({ odometer: 15_500 }, 'hybrid')).toBeNull();
    });

    it('reports another on a petrol car', () => {
      expect(checkDraft({ odometer: 15_500 })?.consumptionRate?.value).toBe(0.02);
    });

    it('reports an unusual unit price on a hybrid', () => {
      const anomaly = checkDraft({ odometer: 15_500, quantity: 2_500 }, 'hybrid');

      expect(anomaly?.unitPrice).toEqual({ value: 0.02, median: 2 });
    });
  });
});
