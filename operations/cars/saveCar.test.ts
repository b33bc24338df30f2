import { requireCarProfile, updateTerm } from '@/database/cars';
import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import { getAllowanceStatus } from '@/domain/allowance/allowanceStatus';
import type { CarDraft, CarProfile } from '@/domain/cars/car';
import type { CarFormValues } from '@/domain/cars/carFormSchema';
import { getPeriodicCap } from '@/domain/contracts/distanceCap';
import { createOverrunAcceptance, isOverrunAccepted } from '@/domain/contracts/overrun';
import { OdometerConflictError } from '@/domain/odometer/odometerCheck';
import {
  listDistanceMilestones,
  listStoredMilestones,
  listStoredReadings,
} from '@/tests/support/odometerHistory';
import { createTestCar, createTestEntry, listStoredEntries } from '@/tests/support/records';
import { LEASED_CAR_VALUES } from '@/tests/support/carFormValues';
import { saveCarForm } from '@/tests/support/series';
import { readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { saveCar, type CarSaveRequest } from './saveCar';

const TERM = createTermDraft('2026-01-08', { startOdometer: 1_000, excessRate: 0.1 });
const DRAFT = createCarDraft({ ownership: 'leased', unit: 'mi', odometer: 5_000, term: TERM });

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T09:32:00' });
  carId = createTestCar(context, { ...DRAFT, createdAt: '2026-06-01' });
});

function editCar(changes: Partial<CarDraft>, options: Partial<CarSaveRequest> = {}): CarProfile {
  saveCar(context, { carId, draft: { ...DRAFT, ...changes }, ...options });
  return requireCarProfile(context.database, carId);
}

describe('the odometer', () => {
  it('keeps its date when only the name changes', () => {
    expect(editCar({ name: 'León' }).car).toMatchObject({
      name: 'León',
      odometerUpdatedAt: '2026-06-01',
    });
  });

  it('becomes a reading dated today when it is raised', () => {
    editCar({ odometer: 9_000 });

    expect(listStoredReadings(context)).toMatchObject([
      { date: '2026-06-01', odometer: 5_000 },
      { date: '2027-01-08', odometer: 9_000 },
    ]);
  });

  it('corrects the initial reading when it is lowered', () => {
    editCar({ odometer: 4_000 });

    expect(listStoredReadings(context)).toMatchObject([{ date: '2026-06-01', odometer: 4_000 }]);
  });

  it('rolls back the whole edit when it is below an earlier entry', () => {
    createTestEntry(context, carId, { date: '2026-12-01', odometer: 8_000 });
    const previousState = readStoredState(context);

    expect(() => editCar({ name: 'León', odometer: 7_000 })).toThrow(OdometerConflictError);
    expect(readStoredState(context)).toEqual(previousState);
  });

  it('is rejected below an entry of today, which would otherwise override it', () => {
    createTestEntry(context, carId, { date: '2027-01-08', odometer: 8_000 });

    expect(() => editCar({ odometer: 7_000 })).toThrow(OdometerConflictError);
  });
});

describe('the term', () => {
  it('moves its milestones with its end date', () => {
    editCar({ term: { ...TERM, endDate: '2030-01-08' } });

    expect(listStoredMilestones(context)).toEqual([
      { kind: 'added', date: '2026-06-01' },
      { kind: 'termHalf', date: '2028-01-08' },
      { kind: 'termEnd', date: '2030-01-08' },
    ]);
  });

  it('is deleted when the car becomes owned', () => {
    expect(editCar({ ownership: 'owned', term: null }).term).toBeNull();
  });

  it('has no milestones once it is deleted', () => {
    editCar({ ownership: 'owned', term: null });

    expect(listStoredMilestones(context)).toEqual([{ kind: 'added', date: '2026-06-01' }]);
  });
});

describe('a change from miles to kilometres', () => {
  const UNIT_CHANGE = { unit: 'km', odometer: 8_000 } as const;

  beforeEach(() => {
    createTestEntry(context, carId, { date: '2026-12-01', odometer: 8_000 });
  });

  function convertCar(changes: Partial<CarDraft> = {}): CarProfile {
    return editCar({ ...UNIT_CHANGE, ...changes }, { convertsDistances: true });
  }

  it('keeps every value when it only relabels', () => {
    expect(editCar(UNIT_CHANGE, { convertsDistances: false })).toMatchObject({
      car: { unit: 'km', odometer: 8_000 },
      term: { capDistance: 30_000, startOdometer: 1_000, excessRate: 0.1 },
    });
  });

  it('converts the odometer without changing its date', () => {
    expect(convertCar().car).toMatchObject({ odometer: 12_875, odometerUpdatedAt: '2026-12-01' });
  });

  it('converts entries', () => {
    convertCar();

    expect(listStoredEntries(context)).toMatchObject([{ odometer: 12_875 }]);
  });

  it('converts readings', () => {
    convertCar();

    expect(listStoredReadings(context)).toMatchObject([{ odometer: 8_047 }]);
  });

  it('converts the distances and rates of the term', () => {
    expect(convertCar().term).toMatchObject({
      capDistance: 48_280,
      startOdometer: 1_609,
      excessRate: 0.0621,
    });
  });

  it('recomputes the distance milestones', () => {
    convertCar();

    expect(listDistanceMilestones(context)).toEqual([{ distance: 10_000, date: '2026-12-01' }]);
  });

  it('does not convert a value that was retyped with the unit', () => {
    expect(convertCar({ term: { ...TERM, capDistance: 50_000 } }).term?.capDistance).toBe(50_000);
  });

  it('converts an unchanged yearly cap when the end date changes too', () => {
    const term = { ...TERM, endDate: '2030-01-08', capDistance: 40_000 };

    expect(convertCar({ term }).term?.capDistance).toBe(64_374);
  });

  it('leaves the entries of another car unchanged', () => {
    const otherEntry = createTestEntry(context, createTestCar(context), { odometer: 1_000 });

    convertCar();

    expect(listStoredEntries(context)).toContainEqual(otherEntry);
  });
});

describe('a lease of 10,000 km a year from 25,000 km that is converted to miles', () => {
  const VALUES = { ...LEASED_CAR_VALUES, odometer: '30000', startOdometer: '25000' };

  function saveInMiles(changes: Partial<CarFormValues>): CarProfile {
    saveCarForm(context, { ...VALUES, unit: 'mi', ...changes }, { carId, convertsDistances: true });
    return requireCarProfile(context.database, carId);
  }

  it('keeps a yearly cap', () => {
    carId = saveCarForm(context, VALUES);

    expect(getPeriodicCap(saveInMiles({}).term!)).toEqual({ distance: 6_214, period: 'year' });
  });

  it('keeps the exact total when the rounded yearly cap is saved again', () => {
    carId = saveCarForm(context, VALUES);
    saveInMiles({});

    const { term } = saveInMiles({ cap: '6214', odometer: '18641', startOdometer: '15534' });

    expect(term?.capDistance).toBe(18_641);
  });

  it('accepts 18,700 mi', () => {
    carId = saveCarForm(context, VALUES);

    expect(saveInMiles({ odometer: '18700' })).toMatchObject({
      car: { odometer: 18_700 },
      term: { startOdometer: 15_534 },
    });
  });

  it('keeps an accepted overrun', () => {
    carId = saveCarForm(context, { ...VALUES, odometer: '39000' });
    const status = getAllowanceStatus(requireCarProfile(context.database, carId), '2027-01-08')!;
    updateTerm(context.database, carId, createOverrunAcceptance(status, '2027-01-08'));

    const profile = saveInMiles({ odometer: '39000' });

    expect(isOverrunAccepted(getAllowanceStatus(profile, '2027-01-08')!, '2027-01-08')).toBe(true);
    expect(profile.term?.acceptedOverrunDistance).toBe(7_456);
  });
});

it('refuses the model year 2099', () => {
  expect(() => editCar({ year: 2099 })).toThrow('Model year');
});

it('refuses a first payment after the finance end', () => {
  const finance = { endDate: '2027-09-01', monthlyPayment: 28_900, currency: 'EUR' };

  expect(() =>
    editCar({ ownership: 'financed', term: null, finance }, { firstPaymentDate: '2027-10-01' }),
  ).toThrow('firstPaymentDate');
});

it('refuses a start odometer above the odometer', () => {
  expect(() => editCar({ term: { ...TERM, startOdometer: 6_000 } })).toThrow('startOdometer');
});
