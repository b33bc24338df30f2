import type { CalendarDate } from '@/domain/calendarDate';
import { OdometerConflictError, type OdometerConflict } from '@/domain/odometer/odometer';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { detectOdometerConflict, findJumpOrigin } from './checkOdometer';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context, { createdAt: '2026-02-01', odometer: 15_000 });
  createTestEntry(context, carId, { id: 'may', date: '2026-05-10', odometer: 20_000 });
});

describe('detectOdometerConflict', () => {
  function detectConflict(
    date: CalendarDate,
    odometer: number,
    id?: string,
  ): OdometerConflict | null {
    return detectOdometerConflict(context.database, { id, carId, date, odometer });
  }

  it.each([
    ['a lower value on an earlier day', '2026-04-10', 19_000],
    ['an equal value on an earlier day', '2026-04-10', 20_000],
    ['an equal value on a later day', '2026-06-10', 20_000],
    ['a lower value on the same day', '2026-05-10', 19_900],
    ['a higher value on the same day', '2026-05-10', 20_100],
    ['history above the initial reading', '2026-01-10', 16_000],
  ])('accepts %s', (_description, date, odometer) => {
    expect(detectConflict(date, odometer)).toBeNull();
  });

  it('reports the earlier row that is higher', () => {
    expect(detectConflict('2026-06-10', 19_000)).toMatchObject({
      kind: 'lowerThanEarlier',
      conflictingPoint: { date: '2026-05-10', odometer: 20_000 },
    });
  });

  it('reports the later row that is lower', () => {
    expect(detectConflict('2026-04-10', 25_000)).toMatchObject({
      kind: 'higherThanLater',
      conflictingPoint: { date: '2026-05-10', odometer: 20_000 },
    });
  });

  it('bounds history by the first row after the initial reading', () => {
    expect(detectConflict('2026-01-10', 25_000)?.conflictingPoint.odometer).toBe(20_000);
  });

  it('excludes the row being edited', () => {
    expect(detectConflict('2026-06-10', 19_000, 'may')).toBeNull();
  });

  it('uses the initial reading as a lower bound', () => {
    expect(detectConflict('2026-03-10', 14_000)?.kind).toBe('lowerThanEarlier');
  });

  it('ignores the initial reading while an earlier row is higher', () => {
    createTestEntry(context, carId, { date: '2026-01-10', odometer: 17_000 });

    expect(detectConflict('2026-03-10', 16_000)?.conflictingPoint.odometer).toBe(17_000);
  });

  it('ignores the rows of another car', () => {
    createTestCar(context, { createdAt: '2026-06-01', odometer: 90_000 });

    expect(detectConflict('2026-06-10', 21_000)).toBeNull();
  });
});

describe('assertOdometerOrder', () => {
  it('rejects a conflicting entry and saves nothing', () => {
    const previousState = readStoredState(context);

    expect(() => createTestEntry(context, carId, { date: '2026-04-10', odometer: 25_000 })).toThrow(
      OdometerConflictError,
    );
    expect(readStoredState(context)).toEqual(previousState);
  });
});

describe('findJumpOrigin', () => {
  it.each([
    ['2026-05-10', 22_000],
    ['2026-05-14', 23_000],
  ])('accepts 2,000 plus 250 per elapsed day: on %s, %i', (date, odometer) => {
    expect(findJumpOrigin(context.database, { carId, date, odometer })).toBeNull();
  });

  it.each([
    ['2026-05-10', 22_001],
    ['2026-05-14', 23_001],
  ])('returns the previous row for a larger increase: on %s, %i', (date, odometer) => {
    expect(findJumpOrigin(context.database, { carId, date, odometer })?.odometer).toBe(20_000);
  });

  it('accepts any increase from the initial reading', () => {
    const point = { carId, date: '2026-02-02', odometer: 19_500 };

    expect(findJumpOrigin(context.database, point)).toBeNull();
  });
});
