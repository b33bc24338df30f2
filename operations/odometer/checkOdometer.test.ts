import { requireCarProfile } from '@/database/cars';
import { createTermDraft } from '@/dev/scenarios/drafts';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import { OdometerConflictError, type OdometerAnomaly } from '@/domain/odometer/odometerCheck';
import { listDistanceMilestones, listStoredReadings } from '@/tests/support/odometerHistory';
import {
  buildTestEntry,
  createTestCar,
  createTestEntry,
  listStoredEntries,
} from '@/tests/support/records';
import { readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { deleteEntry } from '../entries/deleteEntry';
import { writeEntry } from '../entries/saveEntry';
import { checkEntryOdometer } from './checkOdometer';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T09:32:00' });
});

function buildFill(date: CalendarDate, odometer: number, overrides: Partial<Entry> = {}): Entry {
  return buildTestEntry(context, carId, { date, odometer, ...overrides });
}

function checkFill(...fill: Parameters<typeof buildFill>): OdometerAnomaly | null {
  return checkEntryOdometer(context, buildFill(...fill));
}

function readOdometer(): number {
  return requireCarProfile(context.database, carId).car.odometer;
}

describe('beside a fill at 20,000 km on 10 May', () => {
  beforeEach(() => {
    carId = createTestCar(context, { createdAt: '2026-02-01', odometer: 15_000 });
    createTestEntry(context, carId, { id: 'may', date: '2026-05-10', odometer: 20_000 });
  });

  it.each([
    ['a lower value on an earlier day', '2026-04-10', 19_000],
    ['a lower value on the same day', '2026-05-10', 19_900],
    ['an equal value on the same day', '2026-05-10', 20_000],
    ['2,000 more on the same day', '2026-05-10', 22_000],
    ['2,000 more plus 250 per elapsed day', '2026-05-14', 23_000],
  ])('accepts %s', (_description, date, odometer) => {
    expect(checkFill(date, odometer)).toBeNull();
  });

  it.each([
    ['2026-05-10', 22_001],
    ['2026-05-14', 23_001],
    ['2026-05-06', 16_999],
  ])('reports a jump on %s to %i', (date, odometer) => {
    expect(checkFill(date, odometer)).toMatchObject({ kind: 'jump', otherPoint: { id: 'may' } });
  });

  it.each([
    ['a lower value on a later day', '2026-06-10', 19_000],
    ['a higher value on an earlier day', '2026-04-10', 25_000],
    ['history above both it and the initial reading', '2026-01-10', 25_000],
  ])('rejects %s and saves nothing', (_description, date, odometer) => {
    const previousState = readStoredState(context);

    expect(() => writeEntry(context, buildFill(date, odometer), 'confirm')).toThrow(
      OdometerConflictError,
    );
    expect(readStoredState(context)).toEqual(previousState);
  });

  it('rejects a value below the initial reading of an earlier day', () => {
    expect(() => checkFill('2026-03-10', 14_000)).toThrow('conflicts with 15000 on 2026-02-01');
  });

  it('excludes the row being edited', () => {
    expect(checkFill('2026-06-10', 19_000, { id: 'may' })).toBeNull();
  });

  it('excludes the rows of another car', () => {
    createTestCar(context, { createdAt: '2026-06-01', odometer: 90_000 });

    expect(checkFill('2026-06-10', 21_000)).toBeNull();
  });

  it('reports a full fill 15 days later at the same odometer', () => {
    expect(checkFill('2026-05-25', 20_000)).toMatchObject({
      kind: 'unchanged',
      otherPoint: { id: 'may' },
    });
  });

  it.each<[string, Partial<Entry>]>([
    ['a partial fill', { fullTank: false }],
    ['a service', { type: 'service' }],
    ['a charge', { quantityUnit: 'kWh' }],
  ])('accepts %s 15 days later at the same odometer', (_description, overrides) => {
    expect(checkFill('2026-05-25', 20_000, overrides)).toBeNull();
  });

  it('does not report a confirmed jump again when only the note changes', () => {
    const fill = createTestEntry(context, carId, { date: '2026-05-11', odometer: 90_000 });

    expect(checkEntryOdometer(context, { ...fill, note: 'Road trip' })).toBeNull();
  });

  it('removes the odometer of that fill when it is declared wrong', () => {
    writeEntry(context, buildFill('2026-05-11', 29_000), 'discardOther');

    expect(listStoredEntries(context).map(({ odometer }) => odometer)).toEqual([null, 29_000]);
  });
});

describe('for a car added at 45,000 km on 3 January', () => {
  beforeEach(() => {
    carId = createTestCar(context, { createdAt: '2027-01-03', odometer: 45_000 });
  });

  it.each([
    ['jump', 'five days later at 453,000', '2027-01-08', 453_000],
    ['jump', 'the same day at 4,503', '2027-01-03', 4_503],
    ['outOfOrder', 'three weeks earlier at 54,000', '2026-12-13', 54_000],
  ])('reports "%s" for a fill %s', (kind, _description, date, odometer) => {
    expect(checkFill(date, odometer)).toMatchObject({ kind, otherPoint: { odometer: 45_000 } });
  });

  it('uses both values when a jump is confirmed', () => {
    writeEntry(context, buildFill('2027-01-08', 50_000), 'confirm');

    expect(listDistanceMilestones(context)).toEqual([{ distance: 50_000, date: '2027-01-08' }]);
  });

  it('counts no milestone from a reading that is declared wrong', () => {
    writeEntry(context, buildFill('2027-01-08', 453_000), 'discardOther');

    expect(listDistanceMilestones(context)).toEqual([]);
  });

  it('takes the odometer from a lower fill of that day when the reading is declared wrong', () => {
    writeEntry(context, buildFill('2027-01-03', 4_503), 'discardOther');

    expect(readOdometer()).toBe(4_503);
  });

  it('rejects an earlier, higher fill without an answer', () => {
    expect(() => writeEntry(context, buildFill('2026-12-13', 54_000))).toThrow(
      OdometerConflictError,
    );
  });

  describe('after an earlier fill at 54,000 km is confirmed', () => {
    let fill: Entry;

    beforeEach(() => {
      fill = buildFill('2026-12-13', 54_000);
      writeEntry(context, fill, 'confirm');
    });

    it('takes the odometer from the fill', () => {
      expect(readOdometer()).toBe(54_000);
    });

    it('keeps the reading as an ignored one', () => {
      expect(listStoredReadings(context)).toMatchObject([{ odometer: 45_000, isIgnored: true }]);
    });

    it('uses the reading again when the fill is corrected', () => {
      writeEntry(context, { ...fill, odometer: 44_000 });

      expect(readOdometer()).toBe(45_000);
    });

    it('uses the reading again when the fill is deleted', async () => {
      await deleteEntry(context, fill);

      expect(readOdometer()).toBe(45_000);
    });
  });
});

it('rejects an entry inside a term below its start odometer', () => {
  const term = createTermDraft('2026-01-08', { startOdometer: 10_000 });
  carId = createTestCar(context, { ownership: 'leased', odometer: 15_000, term });

  expect(() => writeEntry(context, buildFill('2026-06-01', 500), 'confirm')).toThrow(
    'odometer 500 conflicts with 10000 on 2026-01-08',
  );
});
