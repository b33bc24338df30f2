import { requireCarProfile } from '@/database/cars';
import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import { listStoredMilestones } from '@/tests/support/odometerHistory';
import { createTestCar } from '@/tests/support/records';
import { readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { markPaidOff, undoPaidOff } from './payOff';
import { saveCar } from './saveCar';

const CONTRACT = {
  term: createTermDraft('2026-01-08'),
  finance: { endDate: '2029-01-08', monthlyPayment: 28_900, currency: 'EUR' },
};

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T09:32:00' });
  carId = createTestCar(context, { ownership: 'financed', createdAt: '2026-01-08', ...CONTRACT });
});

describe('markPaidOff', () => {
  it('makes the car owned from today and keeps wasFinanced', () => {
    markPaidOff(context, carId);

    expect(requireCarProfile(context.database, carId).car).toMatchObject({
      ownership: 'owned',
      paidOffAt: '2027-01-08',
      wasFinanced: true,
    });
  });

  it('adds one milestone, even when called twice', () => {
    markPaidOff(context, carId);
    markPaidOff(context, carId);

    expect(listStoredMilestones(context).filter(({ kind }) => kind === 'paidOff')).toEqual([
      { kind: 'paidOff', date: '2027-01-08' },
    ]);
  });

  it('keeps the contract through a later edit of the car', () => {
    markPaidOff(context, carId);

    saveCar(context, { carId, draft: createCarDraft({ name: 'Renamed', ownership: 'owned' }) });

    expect(requireCarProfile(context.database, carId)).toMatchObject({
      car: { paidOffAt: '2027-01-08' },
      ...CONTRACT,
    });
  });
});

describe('undoPaidOff', () => {
  it('restores every row', () => {
    const financedState = readStoredState(context);
    markPaidOff(context, carId);

    undoPaidOff(context, carId);

    expect(readStoredState(context)).toEqual(financedState);
  });

  it('does nothing once the ownership has been changed again', () => {
    markPaidOff(context, carId);
    saveCar(context, { carId, draft: createCarDraft({ ownership: 'borrowed' }) });

    undoPaidOff(context, carId);

    expect(requireCarProfile(context.database, carId).car.ownership).toBe('borrowed');
  });
});
