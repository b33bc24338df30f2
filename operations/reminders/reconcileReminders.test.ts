import { updateCar } from '@/database/cars';
import { updateSettings } from '@/database/settings';
import { seedManyDocuments } from '@/dev/scenarios/documentScenarios';
import { createTermDraft } from '@/dev/scenarios/drafts';
import { seedDocument } from '@/dev/scenarios/seedDocument';
import { createI18n } from '@/locales/i18n';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestJob } from '@/tests/support/serviceJobs';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { reconcileReminders } from './reconcileReminders';

const { t } = createI18n('en');

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  context.reminderScheduler.permission = 'granted';
  carId = createTestCar(context, { vin: 'VF1RJA00X66123456' });
});

function listPendingTitles(): string[] {
  return [...context.reminderScheduler.pendingReminders.values()].map(({ title }) => title);
}

it('schedules the reminders of a document without its note or the VIN', async () => {
  await seedDocument(context, carId, { expiresAt: '2027-05-14', note: 'Policy 4711' });

  await reconcileReminders(context, t);

  expect(await context.reminderScheduler.listPendingReminders()).toMatchObject([
    { title: 'Clio insurance expires in 30 days', body: 'It is valid until 14 May 2027.' },
    { title: 'Clio insurance expires in 7 days', body: 'It is valid until 14 May 2027.' },
    { title: 'Clio insurance expires tomorrow', body: 'It is valid until 14 May 2027.' },
  ]);
});

it('schedules the reminders of a term with a cap', async () => {
  createTestCar(context, {
    name: 'León',
    ownership: 'leased',
    term: createTermDraft('2026-01-08'),
  });

  await reconcileReminders(context, t);

  expect(listPendingTitles()).toEqual([
    'León needs a new reading',
    'The term for León ends in 60 days',
    'The term for León ends in 7 days',
  ]);
});

it('schedules shared reminders for jobs that are due on one day', async () => {
  const interval = { intervalMonths: 6, baselineDate: '2027-01-08' };
  createTestJob(context, carId, { ...interval, jobKey: 'oil' });
  createTestJob(context, carId, { ...interval, jobKey: 'airFilter' });

  await reconcileReminders(context, t);

  expect(listPendingTitles()).toEqual([
    'Clio: oil change, air filter due in 14 days',
    'Clio: oil change, air filter due today',
  ]);
});

it('schedules a reminder on the estimated date of each job by distance', async () => {
  const vanId = createTestCar(context, { name: 'Van', createdAt: '2026-09-30' });
  createTestEntry(context, vanId, { odometer: 4_000 });
  const baseline = { baselineDate: '2026-09-30', baselineOdometer: 0 };
  createTestJob(context, vanId, { ...baseline, jobKey: 'oil', intervalDistance: 5_000 });
  createTestJob(context, vanId, { ...baseline, jobKey: 'tyres', intervalDistance: 6_000 });

  await reconcileReminders(context, t);

  expect(await context.reminderScheduler.listPendingReminders()).toMatchObject([
    { title: 'Van: oil change probably due', triggerAt: Date.parse('2027-02-02T09:00') },
    { title: 'Van: tyre rotation probably due', triggerAt: Date.parse('2027-02-27T09:00') },
  ]);
});

it("names only the kind in a reminder of the driver's titled document", async () => {
  await seedDocument(context, null, {
    kind: 'licence',
    title: 'Ana 4711',
    expiresAt: '2027-01-12',
  });

  await reconcileReminders(context, t);

  expect(listPendingTitles()).toEqual(['Your driving licence expires tomorrow']);
});

it('schedules nothing without permission', async () => {
  context.reminderScheduler.permission = 'undetermined';
  await seedDocument(context, carId, { expiresAt: '2027-05-14' });

  await reconcileReminders(context, t);

  expect(listPendingTitles()).toEqual([]);
});

it('schedules the other reminders before rejecting with a failure', async () => {
  await seedDocument(context, carId, { expiresAt: '2027-05-14' });
  jest
    .spyOn(context.reminderScheduler, 'scheduleReminder')
    .mockRejectedValueOnce(new Error('Scheduling failed'));

  await expect(reconcileReminders(context, t)).rejects.toThrow('Scheduling failed');

  expect(listPendingTitles()).toHaveLength(2);
});

it('replaces all 40 reminders without exceeding the limit of 50', async () => {
  await seedManyDocuments(context, 200);
  await reconcileReminders(context, t);
  context.clock.setTime('2027-06-01T12:00:00');

  await reconcileReminders(context, t);

  expect(listPendingTitles()).toHaveLength(40);
});

describe('with a pending reminder', () => {
  beforeEach(async () => {
    await seedDocument(context, carId, { expiresAt: '2027-01-12' });
    await reconcileReminders(context, t);
  });

  it('does not schedule it again when nothing changed', async () => {
    const scheduleReminder = jest.spyOn(context.reminderScheduler, 'scheduleReminder');

    await reconcileReminders(context, t);

    expect(scheduleReminder).not.toHaveBeenCalled();
  });

  it('updates it when the car is renamed', async () => {
    updateCar(context.database, carId, { name: 'Van' });

    await reconcileReminders(context, t);

    expect(listPendingTitles()).toEqual(['Van insurance expires tomorrow']);
  });

  it('updates it when the language changes', async () => {
    await reconcileReminders(context, createI18n('es').t);

    expect(listPendingTitles()).toEqual(['El seguro de Clio caduca mañana']);
  });

  it('cancels it when reminders are disabled', async () => {
    updateSettings(context.database, { areRemindersEnabled: false });

    await reconcileReminders(context, t);

    expect(listPendingTitles()).toEqual([]);
  });
});
