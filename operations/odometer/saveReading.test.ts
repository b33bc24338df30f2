import { requireCarProfile } from '@/database/cars';
import { OdometerConflictError } from '@/domain/odometer/odometer';
import { listStoredReadings } from '@/tests/support/odometerHistory';
import { createTestCar } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { deleteReading, saveReading } from './saveReading';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T09:32:00' });
  carId = createTestCar(context, { createdAt: '2026-12-01', odometer: 8_000 });
});

function listOdometers(): number[] {
  return listStoredReadings(context).map(({ odometer }) => odometer);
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

  it('rejects a future date', () => {
    expect(() => saveReading(context, { carId, date: '2027-01-09', odometer: 8_500 })).toThrow(
      'Reading date is in the future: 2027-01-09',
    );
  });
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
