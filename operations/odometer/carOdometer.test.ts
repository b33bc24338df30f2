import { requireCarProfile } from '@/database/cars';
import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import type { CarDraft } from '@/domain/cars/car';
import type { OdometerAnswer, ReadingCheck } from '@/domain/odometer/odometerCheck';
import { listDistanceMilestones, listStoredReadings } from '@/tests/support/odometerHistory';
import { createTestCar } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { saveCar } from '../cars/saveCar';
import { checkCarOdometer } from './carOdometer';
import { saveReading } from './saveReading';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T09:32:00' });
});

function checkEdit(changes: Partial<CarDraft>): ReadingCheck | null {
  const storedProfile = requireCarProfile(context.database, carId);
  return checkCarOdometer(context, storedProfile, createCarDraft(changes));
}

function saveOdometer(odometer: number, odometerAnswer?: OdometerAnswer): void {
  saveCar(context, { carId, draft: createCarDraft({ odometer }), odometerAnswer });
}

describe.each(['2027-01-08', '2027-01-03'])('a car added at 8,500 km on %s', (createdAt) => {
  beforeEach(() => {
    carId = createTestCar(context, { createdAt, odometer: 8_500 });
  });

  it('reports a jump to 85,000', () => {
    expect(checkEdit({ odometer: 85_000 })?.anomaly?.otherPoint.odometer).toBe(8_500);
  });

  it('has its first reading corrected when that is declared wrong', () => {
    saveOdometer(85_000, 'discardOther');

    expect(listStoredReadings(context)).toMatchObject([
      { date: createdAt, odometer: 85_000, isInitial: true },
    ]);
    expect(listDistanceMilestones(context)).toEqual([]);
  });

  it('keeps both readings when the jump is confirmed', () => {
    saveOdometer(85_000, 'confirm');

    expect(listStoredReadings(context)).toMatchObject([{ odometer: 8_500 }, { odometer: 85_000 }]);
  });

  it('reports that a lower value replaces its reading', () => {
    expect(checkEdit({ odometer: 850 })?.replacedPoints).toMatchObject([{ odometer: 8_500 }]);
  });

  it.each([
    ['converted', 5_300],
    ['relabelled', 8_600],
  ])('reports nothing for a plausible %s value in miles', (_description, odometer) => {
    expect(checkEdit({ odometer, unit: 'mi' })).toMatchObject({
      anomaly: null,
      replacedPoints: [],
    });
  });
});

it('corrects a small typing error on the day the car was added', () => {
  carId = createTestCar(context, { odometer: 8_500 });

  saveOdometer(8_600);

  expect(listStoredReadings(context)).toMatchObject([{ odometer: 8_600 }]);
});

it('reports a jump from a later reading of 13,500 to 135,000', () => {
  carId = createTestCar(context, { createdAt: '2026-06-01', odometer: 8_500 });
  saveReading(context, { carId, date: '2026-12-20', odometer: 13_500 });

  expect(checkEdit({ odometer: 135_000 })?.anomaly?.otherPoint.odometer).toBe(13_500);
});

it('reports a jump from the start of the term of a new car', () => {
  const term = createTermDraft('2026-12-08', { startOdometer: 10 });
  const draft = createCarDraft({ ownership: 'leased', odometer: 15_000, term });

  expect(checkCarOdometer(context, null, draft)?.anomaly?.otherPoint.source).toBe('termStart');
});

describe('a lease from 12 km on 8 January 2026, with readings of 600 and 14,000', () => {
  const TERM = createTermDraft('2026-01-08', { startOdometer: 12 });
  const LEASE = { ownership: 'leased', odometer: 14_000 } as const;

  beforeEach(() => {
    carId = createTestCar(context, { createdAt: '2026-02-01', odometer: 600 });
    saveCar(context, { carId, draft: createCarDraft({ ...LEASE, term: TERM }) });
  });

  it.each([
    ['a start moved to two days ago', { startDate: '2027-01-06' }, 14_000],
    ['a start odometer above a reading in the term', { startOdometer: 1_200 }, 600],
  ])('reports %s', (_description, changes, expectedOdometer) => {
    expect(checkEdit({ ...LEASE, term: { ...TERM, ...changes } })?.anomaly).toMatchObject({
      point: { odometer: expectedOdometer },
      otherPoint: { source: 'termStart' },
    });
  });

  it.each([
    ['a plausible correction', { startDate: '2026-01-15', startOdometer: 20 }],
    ['a new contract from today', { startDate: '2027-01-08', startOdometer: 14_000 }],
  ])('reports nothing for %s', (_description, changes) => {
    expect(checkEdit({ ...LEASE, term: { ...TERM, ...changes } })).toBeNull();
  });
});
