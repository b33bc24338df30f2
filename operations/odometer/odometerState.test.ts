import { requireCarProfile } from '@/database/cars';
import { selectGlance } from '@/database/views/glance';
import { createTermDraft } from '@/dev/scenarios/drafts';
import type { Car } from '@/domain/cars/car';
import {
  acceptOverrun,
  listDistanceMilestones,
  listStoredReadings,
} from '@/tests/support/odometerHistory';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { HOUSEHOLD_SOURCES } from '@/tests/support/version1Household';
import { deleteEntry } from '../entries/deleteEntry';
import { writeEntry } from '../entries/saveEntry';
import { saveReading } from './saveReading';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context, { createdAt: '2026-03-01', odometer: 60_000 });
});

function readCar(): Car {
  return requireCarProfile(context.database, carId).car;
}

describe('the odometer of a car', () => {
  it('follows a later entry of any type', () => {
    createTestEntry(context, carId, { type: 'fill', date: '2026-04-01', odometer: 61_000 });
    createTestEntry(context, carId, { type: 'service', date: '2026-04-05', odometer: 61_400 });

    expect(readCar()).toMatchObject({ odometer: 61_400, odometerUpdatedAt: '2026-04-05' });
  });

  it('is unchanged by a backdated entry', () => {
    createTestEntry(context, carId, { date: '2026-02-01', odometer: 59_000 });

    expect(readCar()).toMatchObject({ odometer: 60_000, odometerUpdatedAt: '2026-03-01' });
  });

  it('is unchanged by an entry without an odometer', () => {
    createTestEntry(context, carId, { date: '2026-04-01', odometer: null });

    expect(readCar().odometerUpdatedAt).toBe('2026-03-01');
  });

  it('ignores the initial reading while an earlier entry is higher', () => {
    createTestEntry(context, carId, { date: '2026-02-01', odometer: 62_000 });

    expect(readCar()).toMatchObject({ odometer: 62_000, odometerUpdatedAt: '2026-02-01' });
  });

  it('returns to the previous value when the latest entry moves to another car', () => {
    const entry = createTestEntry(context, carId, { odometer: 61_000 });

    writeEntry(context, { ...entry, carId: createTestCar(context) });

    expect(readCar().odometer).toBe(60_000);
  });

  it('returns to 60,000 when a mistyped 100,000 is deleted', async () => {
    await deleteEntry(context, createTestEntry(context, carId, { odometer: 100_000 }));

    expect(readCar().odometer).toBe(60_000);
  });
});

describe('distance milestones', () => {
  it('are deleted with the mistyped entry that crossed them', async () => {
    await deleteEntry(context, createTestEntry(context, carId, { odometer: 100_000 }));

    expect(listDistanceMilestones(context)).toEqual([]);
  });

  it('are not created below the next multiple of 10,000', () => {
    saveReading(context, { carId, date: '2026-09-01', odometer: 69_999 });

    expect(listDistanceMilestones(context)).toEqual([]);
  });

  it('are created for every multiple that a reading reaches', () => {
    saveReading(context, { carId, date: '2026-09-01', odometer: 80_000 });

    expect(listDistanceMilestones(context)).toEqual([
      { distance: 70_000, date: '2026-09-01' },
      { distance: 80_000, date: '2026-09-01' },
    ]);
  });

  it('move to a backdated entry that crossed them first', () => {
    saveReading(context, { carId, date: '2026-09-01', odometer: 72_000 });
    createTestEntry(context, carId, { date: '2026-08-01', odometer: 70_500 });

    expect(listDistanceMilestones(context)).toEqual([{ distance: 70_000, date: '2026-08-01' }]);
  });

  it('move to the next row when the crossing entry is corrected', () => {
    const entry = createTestEntry(context, carId, { date: '2026-08-01', odometer: 70_500 });
    saveReading(context, { carId, date: '2026-09-01', odometer: 72_000 });

    writeEntry(context, { ...entry, odometer: 69_500 });

    expect(listDistanceMilestones(context)).toEqual([{ distance: 70_000, date: '2026-09-01' }]);
  });

  it('start above history that predates the car', () => {
    createTestEntry(context, carId, { date: '2025-10-01', odometer: 55_000 });

    expect(listDistanceMilestones(context)).toEqual([{ distance: 60_000, date: '2026-03-01' }]);
  });
});

describe('an accepted overrun', () => {
  function acceptAtOdometer(odometer: number): void {
    const term = createTermDraft('2025-07-08');
    carId = createTestCar(context, { createdAt: term.startDate, ownership: 'leased', term });
    saveReading(context, { id: 'reading', carId, date: '2026-11-08', odometer });
    acceptOverrun(context, carId);
  }

  it('does not cover a later overrun once 61,100 is corrected to 16,100', () => {
    acceptAtOdometer(61_100);
    saveReading(context, { id: 'reading', carId, date: '2026-11-08', odometer: 16_100 });
    saveReading(context, { carId, date: '2027-01-08', odometer: 22_900 });

    expect(selectGlance(context.database, '2027-01-08').attentionItem?.rule).toBe('overrun');
  });

  it('keeps its distance when a new reading lowers the overrun', () => {
    acceptAtOdometer(20_000);
    saveReading(context, { carId, date: '2026-12-08', odometer: 20_000 });
    saveReading(context, { carId, date: '2027-01-08', odometer: 22_400 });

    expect(selectGlance(context.database, '2027-01-08').attentionItem).toBeNull();
  });
});

it.each(HOUSEHOLD_SOURCES)(
  'ignores the initial reading that the version 1 %s ignored',
  async (_name, openHousehold) => {
    const readings = listStoredReadings(await openHousehold());

    expect(readings.filter(({ isIgnored }) => isIgnored)).toMatchObject([{ odometer: 8_200 }]);
  },
);
