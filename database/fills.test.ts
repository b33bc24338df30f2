import type { CalendarDate } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import type { Consumption } from '@/domain/entries/fuelEconomy';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { selectConsumptionByFillId, selectLastFill } from './fills';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context, { createdAt: '2026-01-01', fuelType: 'hybrid' });
});

function addFill(
  date: CalendarDate,
  odometer: number | null,
  quantity: number,
  overrides: Partial<Entry> = {},
): Entry {
  return createTestEntry(context, carId, { date, odometer, quantity, ...overrides });
}

describe('selectConsumptionByFillId', () => {
  function selectAprilConsumption(): Record<string, Consumption> {
    const series = { carId, fuel: 'petrol', today: '2027-01-08' } as const;
    return Object.fromEntries(
      selectConsumptionByFillId(context.database, series, '2026-04-01', '2026-04-30'),
    );
  }

  it('includes an interval that starts before the range', () => {
    addFill('2026-02-10', 10_000, 40);
    addFill('2026-03-10', 10_400, 15, { fullTank: false });
    addFill('2026-03-20', null, 5);
    addFill('2026-04-01', 11_000, 40, { id: 'april' });

    expect(selectAprilConsumption()).toEqual({ april: { distance: 1_000, quantity: 60 } });
  });

  it('omits an interval that ends after the range', () => {
    addFill('2026-04-10', 10_000, 40);
    addFill('2026-05-01', 10_500, 30);

    expect(selectAprilConsumption()).toEqual({});
  });

  it('omits an interval that ends before the range', () => {
    addFill('2026-03-31', 10_000, 40);
    addFill('2026-03-31', 10_500, 30);

    expect(selectAprilConsumption()).toEqual({});
  });

  it('orders the fills of one day by odometer, not by insertion', () => {
    addFill('2026-04-01', 10_000, 40);
    addFill('2026-04-02', 10_900, 24, { id: 'evening' });
    addFill('2026-04-02', 10_500, 30, { id: 'morning' });

    expect(selectAprilConsumption()).toEqual({
      morning: { distance: 500, quantity: 30 },
      evening: { distance: 400, quantity: 24 },
    });
  });

  it('keeps a fill without an odometer after the fill entered before it that day', () => {
    addFill('2026-04-01', 10_000, 40);
    addFill('2026-04-01', null, 20);
    addFill('2026-04-02', 11_000, 40, { id: 'last' });

    expect(selectAprilConsumption()).toEqual({ last: { distance: 1_000, quantity: 60 } });
  });

  it('merges fills at one odometer value across the start of the range', () => {
    addFill('2026-03-10', 10_000, 40);
    addFill('2026-03-31', 10_500, 30);
    addFill('2026-04-01', 10_500, 2, { id: 'topUp' });

    expect(selectAprilConsumption()).toEqual({ topUp: { distance: 500, quantity: 32 } });
  });

  it('merges fills at one odometer value across the end of the range', () => {
    addFill('2026-04-10', 10_000, 40);
    addFill('2026-04-30', 10_500, 30);
    addFill('2026-05-01', 10_500, 2);

    expect(selectAprilConsumption()).toEqual({});
  });

  it('ignores fills in another energy unit', () => {
    addFill('2026-04-01', 10_000, 40);
    addFill('2026-04-05', 10_200, 12, { quantityUnit: 'kWh' });
    addFill('2026-04-30', 10_500, 30, { id: 'last' });

    expect(selectAprilConsumption()).toEqual({ last: { distance: 500, quantity: 30 } });
  });

  it('ignores the fills of another car', () => {
    addFill('2026-04-01', 10_000, 40, { carId: createTestCar(context) });
    addFill('2026-04-10', 10_500, 30);

    expect(selectAprilConsumption()).toEqual({});
  });
});

describe('selectLastFill', () => {
  it('returns null for a car with costs but no fill', () => {
    createTestEntry(context, carId, { type: 'toll' });

    expect(selectLastFill(context.database, carId, '2027-01-08')).toBeNull();
  });

  it('returns the latest fill with its consumption', () => {
    addFill('2026-04-10', 10_500, 30, { id: 'latest' });
    addFill('2026-04-01', 10_000, 40);

    expect(selectLastFill(context.database, carId, '2027-01-08')).toMatchObject({
      entry: { id: 'latest' },
      consumption: { distance: 500, quantity: 30 },
    });
  });

  it('has no consumption when the latest fill is partial', () => {
    addFill('2026-04-01', 10_000, 40);
    addFill('2026-04-10', 10_500, 30, { fullTank: false });

    expect(selectLastFill(context.database, carId, '2027-01-08')?.consumption).toBeNull();
  });

  it('returns the higher odometer when a fill and a charge share a day', () => {
    addFill('2026-04-01', 10_100, 12, { quantityUnit: 'kWh' });
    addFill('2026-04-01', 10_000, 40);

    expect(selectLastFill(context.database, carId, '2027-01-08')?.entry.odometer).toBe(10_100);
  });

  it('returns a charge that is later than the last fill in litres', () => {
    addFill('2026-04-01', 10_000, 40);
    addFill('2026-04-02', 10_100, 12, { quantityUnit: 'kWh' });

    expect(selectLastFill(context.database, carId, '2027-01-08')?.quantityUnit).toBe('kWh');
  });
});
