import { addCalendarDays, countDaysBetween } from '@/domain/calendarDate';
import { getAttentionItemKey } from '@/domain/home/attentionItem';
import type { Entry } from '@/domain/entries/entry';
import type { JobKey, ServiceJob } from '@/domain/schedules/serviceJob';
import { deleteEntry } from '@/operations/entries/deleteEntry';
import { saveEntry } from '@/operations/entries/saveEntry';
import { createTestJob } from '@/tests/support/serviceJobs';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { requireCarProfile } from '../cars';
import { upsertDismissal } from '../dismissals';
import { scaleDistances } from '../scaleDistances';
import { selectGlance } from './glance';
import { selectServiceSchedule } from './serviceSchedule';

const TODAY = '2027-01-09';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: `${TODAY}T09:00:00` });
  carId = createTestCar(context, { createdAt: '2026-10-01', odometer: 115_200, unit: 'mi' });
});

/** By default, an oil change that is due at 120,200. */
function addJob(overrides: Partial<ServiceJob> = {}): ServiceJob {
  return createTestJob(context, carId, {
    intervalDistance: 5_000,
    baselineDate: '2026-10-01',
    baselineOdometer: 115_200,
    ...overrides,
  });
}

/** The default gives a pace of 32 a day. */
function addReading(odometer = 118_400): void {
  createTestEntry(context, carId, { odometer });
}

function logService(overrides: Partial<Entry> = {}): Entry {
  return createTestEntry(context, carId, { type: 'service', jobKeys: ['oil'], ...overrides });
}

function selectForecast(jobKey: JobKey = 'oil', today = TODAY) {
  const { car } = requireCarProfile(context.database, carId);
  const { forecasts } = selectServiceSchedule(context.database, car, today);
  return forecasts.find(({ job }) => job.jobKey === jobKey);
}

function selectItem(today = TODAY) {
  return selectGlance(context.database, today).attentionItem;
}

describe('the last completion', () => {
  it('is the service that includes the job', () => {
    addJob({ intervalMonths: 6 });
    logService({ odometer: 118_400 });

    expect(selectForecast()).toMatchObject({ dueDate: '2027-07-09', dueOdometer: 123_400 });
  });

  it.each<[JobKey[]]>([[['tyres']], [[]], [['custom:"oil']]])(
    'is not a service with the jobs %j',
    (jobKeys) => {
      addJob();
      logService({ jobKeys, odometer: 118_400 });

      expect(selectForecast()?.dueOdometer).toBe(120_200);
    },
  );

  it('is the baseline when that is later than the logged service', () => {
    addJob();
    logService({ date: '2026-02-01', odometer: 108_000 });

    expect(selectForecast()?.dueOdometer).toBe(120_200);
  });

  it('is an old logged service when the baseline is unknown', () => {
    addJob({ intervalMonths: 12, baselineDate: null, baselineOdometer: null });
    logService({ date: '2026-02-09', odometer: 111_000 });

    expect(selectForecast()).toMatchObject({ dueDate: '2027-02-09', dueOdometer: 116_000 });
  });

  it('returns to the baseline when the entry is deleted after the job was saved again', async () => {
    const job = addJob();
    const entry = logService({ odometer: 118_400 });
    addJob(job);
    await deleteEntry(context, entry);

    expect(selectForecast()?.dueOdometer).toBe(120_200);
  });

  it('is not a service dated after today', () => {
    addJob();
    logService({ odometer: 118_400 });

    expect(selectForecast('oil', '2027-01-08')?.dueOdometer).toBe(120_200);
  });

  it('returns to the baseline when the entry is moved to another car', async () => {
    addJob({ intervalMonths: 12 });
    await saveEntry(context, { ...logService(), carId: createTestCar(context) });

    expect(selectForecast()?.dueDate).toBe('2027-10-01');
  });

  it('is an entry that was moved from another car', async () => {
    addJob({ intervalMonths: 12 });
    await saveEntry(context, { ...logService({ carId: createTestCar(context) }), carId });

    expect(selectForecast()?.dueDate).toBe('2028-01-09');
  });
});

describe('a service without an odometer', () => {
  it('counts from the estimate on its date', () => {
    addJob();
    createTestEntry(context, carId, { date: '2026-11-20', odometer: 116_700 });
    logService();

    expect(selectForecast()).toMatchObject({ dueOdometer: 123_200, isDueOdometerEstimated: true });
  });

  it('counts from the interpolated odometer once a later reading exists', () => {
    addJob();
    logService({ date: '2027-01-07' });
    addReading(125_200);

    expect(selectForecast()).toMatchObject({ dueOdometer: 130_000, status: 'upcoming' });
  });

  it('counts exactly from a reading of the same day', () => {
    addJob();
    logService();
    addReading();

    expect(selectForecast()).toMatchObject({ dueOdometer: 123_400, isDueOdometerEstimated: false });
  });
});

describe('the attention item', () => {
  it('is absent while the estimate is more than 500 short', () => {
    addJob();
    addReading();

    expect(selectItem('2027-02-18')).toBeNull();
  });

  it('is estimated and due once the estimate is within 500', () => {
    addJob();
    addReading();

    expect(selectItem('2027-02-19')).toMatchObject({
      forecast: { status: 'due', isEstimated: true, remainder: 488 },
    });
  });

  it('is estimated and overdue after 18 months without a reading', () => {
    addJob();
    addReading();

    expect(selectItem('2028-07-09')).toMatchObject({
      forecast: { status: 'overdue', isEstimated: true, remainder: -15_704 },
    });
  });

  it('is certain when a reading shows the job overdue', () => {
    addJob();
    addReading(129_800);

    expect(selectItem('2027-01-20')).toMatchObject({
      forecast: { status: 'overdue', isEstimated: false, remainder: -9_600 },
    });
  });

  it.each([
    ['2027-03-17', undefined],
    ['2027-03-18', 'due'],
    ['2027-04-01', 'due'],
    ['2027-04-02', 'overdue'],
  ])('of a job due on 2027-04-01 is, on %s, %s', (today, expectedStatus) => {
    addJob({ intervalMonths: 6, intervalDistance: null });
    const item = selectItem(today);

    expect(item?.rule === 'serviceDue' ? item.forecast.status : item?.rule).toBe(expectedStatus);
  });

  it('is due now when the last completion is unknown', () => {
    addJob({ baselineDate: null, baselineOdometer: null });

    expect(selectItem()).toMatchObject({ forecast: { status: 'due', limit: 'unknown' } });
  });

  it('is the job that is furthest overdue', () => {
    addJob({ jobKey: 'general', intervalDistance: 3_500 });
    addJob({ jobKey: 'oil', intervalDistance: 3_000 });
    addJob({ jobKey: 'tyres', intervalDistance: 2_000 });
    addReading();

    expect(selectItem()).toMatchObject({ forecast: { job: { jobKey: 'tyres' } } });
  });

  it('returns as overdue during a snooze of due soon', () => {
    addJob({ intervalMonths: 6, intervalDistance: null });
    const item = selectItem('2027-03-30');
    const itemKey = item ? getAttentionItemKey(item) : '';
    upsertDismissal(context.database, { itemKey, carId, until: '2027-04-06' });

    expect([selectItem('2027-04-01'), selectItem('2027-04-02')?.rule]).toEqual([
      null,
      'serviceDue',
    ]);
  });

  it.each([
    ['2026-12-29', undefined],
    ['2026-12-30', 'serviceReading'],
  ])('of a job by distance without a pace is, on %s, %s', (today, expectedRule) => {
    addJob();

    expect(selectItem(today)?.rule).toBe(expectedRule);
  });

  it('never asks an uncapped car with only a job by date for a reading', () => {
    addJob({ intervalMonths: 60, intervalDistance: null });

    expect(selectItem('2029-01-01')).toBeNull();
  });
});

describe('the upcoming event of a job by distance', () => {
  it('has the estimated date', () => {
    addJob();
    addReading();

    expect(selectGlance(context.database, TODAY).upcomingEvent).toMatchObject({
      jobKeys: ['oil'],
      date: '2027-03-07',
      isEstimated: true,
    });
  });

  it('has the due odometer without a pace', () => {
    addJob();

    expect(selectGlance(context.database, '2026-10-02').upcomingEvent).toMatchObject({
      forecast: { dueOdometer: 120_200 },
    });
  });
});

it('estimates from a baseline that is later than the latest reading', () => {
  createTestEntry(context, carId, { date: '2026-11-20', odometer: 115_700 });
  addJob({ baselineDate: '2026-12-30', baselineOdometer: 119_000 });

  expect(selectForecast()?.remainder).toBe(4_900);
});

it('counts down by distance when the pace reaches it before the due date', () => {
  addJob({ intervalMonths: 12 });
  logService({ odometer: 118_400 });

  expect(selectForecast()).toMatchObject({ limit: 'distance', remainder: 5_000 });
});

it('converts the interval and the baseline with the unit', () => {
  addJob();
  scaleDistances(context.database, carId, 1.609344);

  expect(selectForecast()?.job).toMatchObject({
    intervalDistance: 8_047,
    baselineOdometer: 185_396,
  });
});

it('shows an item on every day of three years on which a job is overdue', () => {
  addJob();
  addJob({ jobKey: 'brakeFluid', intervalMonths: 24, intervalDistance: null });
  addReading();
  // The oil is changed each 1 April and 1 October, without a reading. That is late: at 32 a day,
  // 5,000 lasts for 156 full days.
  const isOilChangeDate = (date: string) => date.endsWith('-04-01') || date.endsWith('-10-01');
  const brakeFluidDate = '2028-11-01';
  let lastOilChangeDate = '2026-10-01';
  const rulesOnOverdueDays: (string | undefined)[] = [];

  for (let date = TODAY; date < '2030-01-09'; date = addCalendarDays(date, 1)) {
    context.clock.setTime(`${date}T09:00:00`);
    if (date === brakeFluidDate) logService({ jobKeys: ['brakeFluid'] });
    if (isOilChangeDate(date)) lastOilChangeDate = logService().date;
    const isOilOverdue = countDaysBetween(lastOilChangeDate, date) > 156;
    const isBrakeFluidOverdue = date > '2028-10-01' && date < brakeFluidDate;
    if (isOilOverdue || isBrakeFluidOverdue) rulesOnOverdueDays.push(selectItem(date)?.rule);
  }

  expect(rulesOnOverdueDays).toEqual(Array(184).fill('serviceDue'));
});
