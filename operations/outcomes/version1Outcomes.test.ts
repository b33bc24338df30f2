import { selectCars } from '@/database/cars';
import { selectCarDetail, type CarDetail } from '@/database/views/carDetail';
import type { TestContext } from '@/tests/support/testContext';
import { HOUSEHOLD_SOURCES } from '@/tests/support/version1Household';
import { undoOutcome } from './undoOutcome';

describe.each(HOUSEHOLD_SOURCES)('the version 1 household %s', (_name, openHousehold) => {
  let context: TestContext;
  beforeEach(async () => {
    context = await openHousehold();
  });

  function selectDetail(carName: string): CarDetail {
    const car = selectCars(context.database).find(({ name }) => name === carName)!;
    return selectCarDetail(context.database, car.id, '2027-01-08')!;
  }

  it('has a returned lease with its final reading and its 24 payments', () => {
    expect(selectDetail('Polo')).toMatchObject({
      outcomes: [{ kind: 'returned', date: '2026-01-16', finalReading: { odometer: 21_010 } }],
      cost: { currencyCosts: [{ totalCents: 600_000, monthlyCents: 25_000 }] },
    });
  });

  it('has a lease that was bought at its end, without a price', () => {
    expect(selectDetail('Ibiza').outcomes).toMatchObject([
      { kind: 'bought', date: '2026-01-01', priceCents: null },
    ]);
  });

  it('can undo that purchase', async () => {
    await undoOutcome(context, selectDetail('Ibiza').outcomes[0]!);

    expect(selectDetail('Ibiza').profile.car.ownership).toBe('leased');
  });

  it('has no outcome for a car that was only archived or paid off', () => {
    expect([...selectDetail('Van').outcomes, ...selectDetail('Clio').outcomes]).toEqual([]);
  });
});
