import { createTermDraft } from '@/dev/scenarios/drafts';
import { seedEntries } from '@/dev/scenarios/seedEntries';
import { addCalendarDays } from '@/domain/calendarDate';
import { calculateRecentWeeklyPace } from '@/domain/contracts/pace';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { selectAllowancePlan, type AllowancePlan } from './allowancePlan';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T09:32:00' });
  const term = createTermDraft('2026-01-08', { startOdometer: 0 });
  carId = createTestCar(context, { createdAt: '2026-01-01', ownership: 'leased', term });
});

function selectPlan(): AllowancePlan {
  return selectAllowancePlan(context.database, carId, '2027-01-08');
}

it('omits a reading from before the term', () => {
  createTestEntry(context, carId, { date: '2026-06-01', odometer: 4_000 });

  expect(selectPlan().points.slice(0, 2)).toEqual([
    { date: '2026-01-08', odometer: 0 },
    { date: '2026-06-01', odometer: 4_000 },
  ]);
});

describe('daily entries of 10 km, with 5,000 km more on the day before the last 90', () => {
  beforeEach(() => {
    const dailyEntries = Array.from({ length: 366 }, (_, index) => {
      const date = addCalendarDays('2026-01-08', index);
      const odometer = index * 10 + (date >= '2026-10-10' ? 5_000 : 0);
      return { type: 'toll' as const, amountCents: 100, date, odometer };
    });
    seedEntries(context, carId, dailyEntries);
  });

  it('returns fewer than 80 points', () => {
    expect(selectPlan().points.length).toBeLessThan(80);
  });

  it('keeps the points that give the exact recent pace', () => {
    const { status, points } = selectPlan();

    expect(calculateRecentWeeklyPace(status, points)).toBe(70);
  });
});
