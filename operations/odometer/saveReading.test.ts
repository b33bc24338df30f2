import { requireCarProfile } from '@/database/cars';
import { createTermDraft } from '@/dev/scenarios/drafts';
import { OdometerConflictError, type ReadingCheck } from '@/domain/odometer/odometerCheck';
import { listDistanceMilestones, listStoredReadings } from '@/tests/support/odometerHistory';
import { createTestCar } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { checkReading, deleteReading, saveReading, type ReadingDraft } from './saveReading';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T09:32:00' });
  carId = createTestCar(context, { createdAt: '2026-12-01', odometer: 8_000 });
});

function listOdometers(): number[] {
  return listStoredReadings(context).map(({ odometer }) => odometer);
}

function checkDraft(draft: Omit<ReadingDraft, 'carId'>): ReadingCheck {
  return checkReading(context, requireCarProfile(context.database, carId), { ...draft, carId });
}

describe('saveReading', () => {
  it.each([
    ['a higher', 8_500],
    ['an equal', 8_000],
  ])('takes the odometer and its date from %s reading', (_description, odometer) => {
    saveReading(context, { carId, date: '2027-01-08', odometer });

    expect(requireCarProfile(context.database, carId).car).toMatchObject({
      odometer,
      odometerUpdatedAt: '2027-01-08',
    });
  });

  it('replaces an earlier update of the same day', () => {
    saveReading(context, { carId, date: '2027-01-08', odometer: 85_000 });
    saveReading(context, { carId, date: '2027-01-08', odometer: 8_500 });

    expect(listOdometers()).toEqual([8_000, 8_500]);
  });

  it('replaces a higher initial reading of the same day', () => {
    saveReading(context, { carId, date: '2026-12-01', odometer: 800 });

    expect(listOdometers()).toEqual([800]);
  });

  it('edits the reading with the given ID', () => {
    saveReading(context, { id: 'reading', carId, date: '2027-01-02', odometer: 9_000 });
    saveReading(context, { id: 'reading', carId, date: '2027-01-05', odometer: 8_900 });

    expect(listOdometers()).toEqual([8_000, 8_900]);
  });

  it('replaces the update on the day to which a reading is moved', () => {
    saveReading(context, { id: 'moved', carId, date: '2027-01-02', odometer: 8_500 });
    saveReading(context, { carId, date: '2027-01-05', odometer: 8_900 });
    saveReading(context, { id: 'moved', carId, date: '2027-01-05', odometer: 8_500 });

    expect(listOdometers()).toEqual([8_000, 8_500]);
  });

  it('rejects a value below an earlier reading', () => {
    expect(() => saveReading(context, { carId, date: '2027-01-08', odometer: 7_999 })).toThrow(
      OdometerConflictError,
    );
  });

  it.each(['2027-01-09', '1899-12-31'])('rejects the date %s', (date) => {
    expect(() => saveReading(context, { carId, date, odometer: 8_000 })).toThrow(
      `date ${date} is outside the range 1900-01-01 to 2027-01-08`,
    );
  });

  it.each(['2026-12-01', '2026-12-06'])(
    'replaces a first reading that is declared wrong on %s',
    (date) => {
      saveReading(context, { carId, date, odometer: 80_000 }, 'discardOther');

      expect(listOdometers()).toEqual([80_000]);
      expect(listDistanceMilestones(context)).toEqual([]);
    },
  );
});

describe('checkReading', () => {
  it('reports a jump from the initial reading', () => {
    expect(checkDraft({ date: '2026-12-01', odometer: 80_000 }).anomaly?.kind).toBe('jump');
  });

  it('reports that a lower value replaces the initial reading of that day', () => {
    expect(checkDraft({ date: '2026-12-01', odometer: 804 }).replacedPoints).toMatchObject([
      { odometer: 8_000 },
    ]);
  });

  it.each([
    [8_600, []],
    [8_400, [{ odometer: 8_500 }]],
    [15_800, [{ odometer: 8_500 }]],
  ])(
    'after an update to 8,500, reports for %i on that day the replacements %j',
    (odometer, expectedPoints) => {
      saveReading(context, { carId, date: '2027-01-08', odometer: 8_500 });

      expect(checkDraft({ date: '2027-01-08', odometer }).replacedPoints).toMatchObject(
        expectedPoints,
      );
    },
  );
});

describe('in a term that starts at 10,000 km on 1 January 2026', () => {
  let readingId: string | undefined;

  beforeEach(() => {
    const term = createTermDraft('2026-01-01', { startOdometer: 10_000 });
    carId = createTestCar(context, { ownership: 'leased', odometer: 18_000, term });
    readingId = listStoredReadings(context).at(-1)?.id;
  });

  it('rejects a reading of 500 km', () => {
    expect(() => saveReading(context, { carId, date: '2027-01-08', odometer: 500 })).toThrow(
      'odometer 500 conflicts with 10000 on 2026-01-01',
    );
  });

  it.each(['2026-01-08', '2025-01-08'])(
    'reports a reading of 18,000 km that is moved to %s',
    (date) => {
      const { anomaly } = checkDraft({ id: readingId, date, odometer: 18_000 });

      expect(anomaly?.otherPoint.source).toBe('termStart');
    },
  );
});

describe('deleteReading', () => {
  it('restores the previous odometer and its date', () => {
    saveReading(context, { carId, date: '2027-01-08', odometer: 8_500 });
    const [, update] = listStoredReadings(context);

    deleteReading(context, update!);

    expect(requireCarProfile(context.database, carId).car).toMatchObject({
      odometer: 8_000,
      odometerUpdatedAt: '2026-12-01',
    });
  });

  it('rejects the only reading of a car', () => {
    const [onlyReading] = listStoredReadings(context);

    expect(() => deleteReading(context, onlyReading!)).toThrow('Cannot delete the only reading');
  });
});
