import { requireCarProfile, selectCarProfiles } from '@/database/cars';
import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import { listStoredMilestones, listStoredReadings } from '@/tests/support/odometerHistory';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { addCar } from './addCar';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T09:32:00' });
});

it('stores the odometer as the initial reading, dated today', () => {
  addCar(context, createCarDraft({ odometer: 87_000 }));

  expect(listStoredReadings(context)).toMatchObject([
    { date: '2027-01-08', odometer: 87_000, isInitial: true },
  ]);
});

it('creates only the "added" milestone for a car at 87,000', () => {
  addCar(context, createCarDraft({ odometer: 87_000 }));

  expect(listStoredMilestones(context)).toEqual([{ kind: 'added', date: '2027-01-08' }]);
});

it('creates the halfway and end milestones of a term', () => {
  addCar(context, createCarDraft({ ownership: 'leased', term: createTermDraft('2026-01-08') }));

  expect(listStoredMilestones(context)).toEqual([
    { kind: 'added', date: '2027-01-08' },
    { kind: 'termHalf', date: '2027-07-08' },
    { kind: 'termEnd', date: '2029-01-08' },
  ]);
});

it.each([
  ['financed', true],
  ['owned', false],
] as const)('for ownership "%s" sets wasFinanced to %s', (ownership, expected) => {
  const carId = addCar(context, createCarDraft({ ownership }));

  expect(requireCarProfile(context.database, carId).car.wasFinanced).toBe(expected);
});

it('stores no car when its term violates a constraint', () => {
  const term = createTermDraft('2026-01-08', { capDistance: 0 });

  expect(() => addCar(context, createCarDraft({ ownership: 'leased', term }))).toThrow(
    'terms_cap_positive',
  );
  expect(selectCarProfiles(context.database)).toEqual([]);
});
