import { deleteServiceJob, selectServiceJobs } from '@/database/serviceJobs';
import type { ServiceJob } from '@/domain/schedules/serviceJob';
import { createTestCar, createTestEntry, listStoredEntries } from '@/tests/support/records';
import { createTestJob } from '@/tests/support/serviceJobs';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { deleteCar } from '../cars/deleteCar';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context, { createdAt: '2026-06-01', odometer: 50_000 });
});

function saveJob(overrides: Partial<ServiceJob> = {}): ServiceJob {
  return createTestJob(context, carId, { intervalDistance: 15_000, ...overrides });
}

it.each([
  ['2026-03-01', 50_001],
  ['2026-12-01', 360_000],
])('refuses a baseline on %s at %d for a car at 50,000', (baselineDate, baselineOdometer) => {
  expect(() => saveJob({ baselineDate, baselineOdometer })).toThrow("above the car's odometer");
});

it('accepts a plausibly higher baseline that is dated after the latest reading', () => {
  const job = saveJob({ baselineDate: '2026-12-01', baselineOdometer: 56_000 });

  expect(selectServiceJobs(context.database)).toEqual([job]);
});

it('refuses a baseline in the future', () => {
  expect(() => saveJob({ baselineDate: '2027-01-09' })).toThrow('baselineDate is in the future');
});

it('refuses a name that differs from another job only in case', () => {
  saveJob({ jobKey: 'custom:Wipers' });

  expect(() => saveJob({ jobKey: 'custom:wipers' })).toThrow('used by another job');
});

it('renames the job in its entries', () => {
  const job = saveJob({ jobKey: 'general' });
  createTestEntry(context, carId, { type: 'service', jobKeys: ['general', 'tyres'] });
  saveJob({ ...job, jobKey: 'oil' });

  expect(listStoredEntries(context)[0]?.jobKeys).toEqual(['oil', 'tyres']);
});

it("does not rename the job in another car's entries", () => {
  const job = saveJob({ jobKey: 'general' });
  createTestEntry(context, createTestCar(context), { type: 'service', jobKeys: ['general'] });
  saveJob({ ...job, jobKey: 'oil' });

  expect(listStoredEntries(context)[0]?.jobKeys).toEqual(['general']);
});

it('keeps a removed job in its entries', () => {
  createTestEntry(context, carId, { type: 'service', jobKeys: ['oil'] });
  deleteServiceJob(context.database, saveJob().id);

  expect(listStoredEntries(context)[0]?.jobKeys).toEqual(['oil']);
});

it('deletes the jobs with their car', async () => {
  saveJob();
  await deleteCar(context, carId);

  expect(selectServiceJobs(context.database)).toEqual([]);
});
