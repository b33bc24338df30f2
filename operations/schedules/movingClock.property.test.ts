import fc from 'fast-check';
import { selectBackupRecords } from '@/database/backup';
import { requireCarProfile } from '@/database/cars';
import { selectSeriesList } from '@/database/costSeries';
import { selectEntryTotals } from '@/database/entryTotals';
import { selectOutcomes } from '@/database/outcomes';
import { selectCarDetail } from '@/database/views/carDetail';
import { addCalendarDays, addCalendarMonths, clampDate, getMonthKey } from '@/domain/calendarDate';
import { ENTRY_DEFAULTS, type Entry } from '@/domain/entries/entry';
import {
  getMinOutcomeDate,
  getPreviousProfile,
  listOutcomeKinds,
} from '@/domain/outcomes/outcomeRules';
import { OCCURRENCE_SCOPES } from '@/domain/schedules/occurrenceEdit';
import { canRestartSeries } from '@/domain/schedules/seriesEdit';
import { sumBy } from '@/domain/sumBy';
import { exportArchive, importArchive } from '@/tests/support/backupArchives';
import { LEASED_CAR_VALUES } from '@/tests/support/carFormValues';
import { createTestCar, listStoredEntries } from '@/tests/support/records';
import { launchOnDate, saveCarForm } from '@/tests/support/series';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { getToday } from '../appContext';
import { changeOwnership, PAY_OFF, type OwnershipChange } from '../cars/changeOwnership';
import { deleteCar } from '../cars/deleteCar';
import { deleteEntry } from '../entries/deleteEntry';
import { saveEntry } from '../entries/saveEntry';
import { syncOdometersWithClock } from '../odometer/odometerState';
import { saveOutcome } from '../outcomes/saveOutcome';
import { undoOutcome } from '../outcomes/undoOutcome';
import { deleteSeries } from './deleteSeries';
import { editSeries } from './editSeries';

const START_DATE = '2027-01-08';
const PAYMENT = {
  ...ENTRY_DEFAULTS,
  type: 'payment',
  amountCents: 35_000,
  currency: 'EUR',
} as const;

let context: TestContext;
let carId: string;

/** `input` is kept so that a counterexample shows it. */
interface Step {
  name: string;
  input: unknown;
  runStep: () => unknown;
}

function createStepArbitrary<Input>(
  name: string,
  inputArbitrary: fc.Arbitrary<Input>,
  runOperation: (input: Input) => unknown,
): fc.Arbitrary<Step> {
  return inputArbitrary.map((input) => ({ name, input, runStep: () => runOperation(input) }));
}

function findVisibleEntry(index: number): Entry | undefined {
  const entries = listStoredEntries(context).filter(({ date }) => date <= getToday(context));
  return entries[index % entries.length];
}

function listPaidMonths(): string[] {
  return listStoredEntries(context).map(({ date }) => getMonthKey(date));
}

const changeScopeArbitrary = fc.constantFrom('all', 'future', 'backfill');
const entryTargetArbitrary = fc.record({
  index: fc.nat(30),
  scope: fc.constantFrom(...OCCURRENCE_SCOPES),
});

const moveClock = createStepArbitrary(
  'moveClock',
  fc.oneof(fc.integer({ min: 1, max: 70 }), fc.integer({ min: -700, max: 700 })),
  (dayCount) => {
    launchOnDate(context, addCalendarDays(getToday(context), dayCount));
    syncOdometersWithClock(context);
  },
);

const saveContract = createStepArbitrary(
  'saveContract',
  fc.record({
    ownership: fc.constantFrom('leased', 'financed', 'leased', 'owned'),
    startDate: fc.integer({ min: -300, max: 60 }).map((days) => addCalendarDays(START_DATE, days)),
    monthCount: fc.integer({ min: 2, max: 24 }),
    monthlyPayment: fc.constantFrom('350', '380'),
    repeatsPayment: fc.constantFrom(true, true, false),
    paymentAnswer: fc.oneof(changeScopeArbitrary, fc.constant('keepEarlier' as const)),
  }),
  ({ startDate, monthCount, paymentAnswer, ...values }) => {
    const endDate = addCalendarMonths(startDate, monthCount);
    const dates = {
      termStart: startDate,
      firstPaymentDate: startDate,
      termEnd: endDate,
      financeEnd: endDate,
    };
    const formValues = { ...LEASED_CAR_VALUES, ...values, ...dates, odometer: '12' };
    saveCarForm(context, formValues, { carId, paymentAnswer });
  },
);

const outcomeInputArbitrary = fc.record({
  kindIndex: fc.nat(11),
  daysAgo: fc.nat(120),
  isCorrection: fc.boolean(),
});

const recordOutcome = createStepArbitrary('saveOutcome', outcomeInputArbitrary, (input) => {
  const today = getToday(context);
  const outcomes = selectOutcomes(context.database, carId);
  const correctedOutcome = input.isCorrection ? outcomes.pop() : undefined;
  const storedProfile = requireCarProfile(context.database, carId);
  const profile = correctedOutcome
    ? getPreviousProfile(storedProfile, correctedOutcome)
    : storedProfile;
  const kinds = listOutcomeKinds({ profile, outcomes });
  const kind = kinds[input.kindIndex % kinds.length];
  const minDate = getMinOutcomeDate({ profile, outcomes }, today);
  const values = {
    date: clampDate(addCalendarDays(today, -input.daysAgo), minDate, today),
    odometer: 12,
    priceCents: 900_000,
    currency: 'EUR',
    endDate: addCalendarMonths(profile.term?.endDate ?? today, 6),
    capDistance: 40_000,
  };
  return (
    kind && saveOutcome(context, carId, { ...values, kind }, { correctedId: correctedOutcome?.id })
  );
});

const undoLatestOutcome = createStepArbitrary('undoOutcome', fc.constant(null), () => {
  const outcome = selectOutcomes(context.database, carId).at(-1);
  return outcome && undoOutcome(context, outcome);
});

const stepArbitrary = fc.oneof(
  { arbitrary: recordOutcome, weight: 3 },
  { arbitrary: undoLatestOutcome, weight: 3 },
  { arbitrary: moveClock, weight: 3 },
  { arbitrary: saveContract, weight: 3 },
  createStepArbitrary(
    'changeOwnership',
    fc.constantFrom<OwnershipChange>(
      PAY_OFF,
      { ownership: 'financed' },
      { archived: true },
      { archived: false, resumption: 'backfill' },
      { archived: false, resumption: 'future' },
    ),
    (change) => changeOwnership(context, carId, change),
  ),
  createStepArbitrary(
    'editSeries',
    fc.record({
      dayOfMonth: fc.integer({ min: 1, max: 31 }),
      command: fc.constantFrom(undefined, 'stop', 'restart'),
      scope: changeScopeArbitrary,
    }),
    ({ scope, ...edit }) => {
      const series = selectSeriesList(context.database).at(-1);
      const profile = requireCarProfile(context.database, carId);
      if (series && canRestartSeries(series, profile, getToday(context)))
        editSeries(context, series.id, edit, scope);
    },
  ),
  createStepArbitrary(
    'deleteSeries',
    fc.constantFrom('keepEntries', 'deleteEntries'),
    (deletion) => {
      const series = selectSeriesList(context.database)[0];
      return series && deleteSeries(context, series.id, deletion);
    },
  ),
  createStepArbitrary('editEntry', entryTargetArbitrary, ({ index, scope }) => {
    const entry = findVisibleEntry(index);
    return entry && saveEntry(context, { ...entry, amountCents: 30_000 + index }, null, { scope });
  }),
  createStepArbitrary('deleteEntry', entryTargetArbitrary, ({ index, scope }) => {
    const entry = findVisibleEntry(index);
    return entry && deleteEntry(context, entry, scope);
  }),
  createStepArbitrary('payUnpaidMonth', fc.nat(200), async (dayCount) => {
    const date = addCalendarDays(getToday(context), -dayCount);
    if (!listPaidMonths().includes(getMonthKey(date)))
      await saveEntry(context, { ...PAYMENT, carId, date });
  }),
);

function readRowSets({ database }: TestContext): [string, Set<unknown>][] {
  return Object.entries<unknown[]>({ ...selectBackupRecords(database) }).map(([name, rows]) => [
    name,
    new Set(rows),
  ]);
}

/** Runs random steps on a car with a hand-made payment series, and checks each state. */
async function assertAfterEveryStep(runCount: number, assertState: () => unknown): Promise<void> {
  context = await createTestContext();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 1, maxLength: 14, size: 'max' }),
    async (steps) => {
      launchOnDate(context, START_DATE);
      carId = createTestCar(context, { odometer: 12 });
      const repetition = { frequency: 'monthly', endDate: null } as const;
      await saveEntry(context, { ...PAYMENT, carId, date: '2026-11-20' }, repetition);
      for (const { runStep } of steps) {
        await runStep();
        await assertState();
      }
    },
  );
  await fc.assert(
    property.afterEach(() => deleteCar(context, carId)),
    { seed: 15, numRuns: runCount },
  );
}

it('never pays a month twice', () =>
  assertAfterEveryStep(40, () => {
    const paidMonths = listPaidMonths();

    expect(paidMonths).toEqual([...new Set(paidMonths)]);
  }));

it('keeps the entry totals equal to the sum of the due entries', () =>
  assertAfterEveryStep(10, () => {
    const today = getToday(context);
    const dueEntries = listStoredEntries(context).filter(({ date }) => date <= today);
    const totals = selectEntryTotals(context.database, carId, today);

    expect(sumBy(totals, ({ amountCents }) => amountCents)).toBe(
      sumBy(dueEntries, ({ amountCents }) => amountCents ?? 0),
    );
  }));

it('never gives a running contract a monthly cost above its highest payment', () =>
  assertAfterEveryStep(20, () => {
    const { cost } = selectCarDetail(context.database, carId, getToday(context))!;
    const payments = cost.currencyCosts[0]?.parts.find(({ kind }) => kind === 'payment');
    const isUnderContract = cost.schedule !== null && !cost.schedule.isPurchased;

    expect(isUnderContract ? Math.round(payments?.monthlyCents ?? 0) : 0).toBeLessThanOrEqual(
      38_000,
    );
  }));

it('exports and restores every state', async () => {
  const restoredContext = await createTestContext();

  await assertAfterEveryStep(6, async () => {
    restoredContext.clock.setTime(`${getToday(context)}T12:00`);
    await importArchive(restoredContext, await exportArchive(context));

    expect(readRowSets(restoredContext)).toEqual(readRowSets(context));
  });
});
