import fc from 'fast-check';
import { selectCarProfiles } from '@/database/cars';
import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@/domain/calendarDate';
import type { CarFormValues } from '@/domain/cars/carFormSchema';
import { ENTRY_DEFAULTS } from '@/domain/entries/entry';
import { getRecurrenceDay, SERIES_FREQUENCIES } from '@/domain/schedules/costSeries';
import { LEASED_CAR_VALUES } from '@/tests/support/carFormValues';
import { listStoredMilestones } from '@/tests/support/odometerHistory';
import { createTestCar, listStoredEntries } from '@/tests/support/records';
import { getFirstSeries, launchOnDate, saveCarForm } from '@/tests/support/series';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { deleteCar } from '../cars/deleteCar';
import { saveEntry } from '../entries/saveEntry';
import { editSeries } from './editSeries';

const TODAY = '2027-01-08';
const PARAMETERS = { seed: 15, numRuns: 25 };

let context: TestContext;

beforeAll(async () => {
  context = await createTestContext();
});

/** Runs `steps` on empty data. Returns what they store, without IDs, then and 13 months later. */
async function recordOutcome(steps: () => unknown): Promise<unknown[]> {
  const { database } = context;
  launchOnDate(context, TODAY);
  await steps();
  const profiles = selectCarProfiles(database);
  const snapshots = [TODAY, '2028-02-08'].map((date): unknown => {
    launchOnDate(context, date);
    const rows = [
      profiles,
      getFirstSeries(context),
      listStoredEntries(context),
      listStoredMilestones(context),
    ];
    return JSON.parse(JSON.stringify(rows), (key, value: unknown) => {
      if (key === 'carId') return profiles.findIndex(({ car }) => car.id === value);
      return key === 'id' || key === 'seriesId' ? value !== null : value;
    });
  });
  for (const { car } of profiles) await deleteCar(context, car.id);
  return snapshots;
}

function createDateArbitrary(maxDaysAhead: number): fc.Arbitrary<CalendarDate> {
  return fc.oneof(
    fc.integer({ min: -500, max: maxDaysAhead }).map((days) => addCalendarDays(TODAY, days)),
    fc.constantFrom('2026-01-31', '2026-02-28', '2026-08-31', '2026-11-30'),
  );
}

const currencyArbitrary = fc.constantFrom('EUR', 'GBP');

const datesArbitrary = fc
  .tuple(createDateArbitrary(100), fc.integer({ min: 2, max: 36 }))
  .map(([startDate, monthCount]) => ({
    termStart: startDate,
    firstPaymentDate: startDate,
    termEnd: addCalendarMonths(startDate, monthCount),
    financeEnd: addCalendarMonths(startDate, monthCount),
  }));

const contractArbitrary = fc
  .record({
    dates: datesArbitrary,
    ownership: fc.constantFrom('leased', 'subscription', 'financed'),
    hasFinanceCap: fc.boolean(),
    renewsMonthly: fc.boolean(),
    monthlyPayment: fc.constantFrom('35', '350', '3500'),
    currency: currencyArbitrary,
  })
  .map(({ dates, ...values }): CarFormValues => {
    const odometers = { odometer: '12', startOdometer: '12' };
    return { ...LEASED_CAR_VALUES, ...dates, ...values, ...odometers, repeatsPayment: true };
  });

it('stores a corrected contract as if it had been typed right', () =>
  fc.assert(
    fc.asyncProperty(contractArbitrary, contractArbitrary, async (wrongValues, values) => {
      const expectedOutcome = await recordOutcome(() => saveCarForm(context, values));

      const outcome = await recordOutcome(() => {
        const carId = saveCarForm(context, wrongValues);
        saveCarForm(context, values, { carId, paymentAnswer: 'all' });
      });

      expect(outcome).toEqual(expectedOutcome);
    }),
    PARAMETERS,
  ));

it('keeps the fee before a rise through mistyped and corrected dates', () =>
  fc.assert(
    fc.asyncProperty(contractArbitrary, datesArbitrary, async (values, wrongDates) => {
      const raisedValues = { ...values, monthlyPayment: '380' };
      const saveWithRise = (): string =>
        saveCarForm(context, raisedValues, { carId: saveCarForm(context, values) });
      const expectedOutcome = await recordOutcome(saveWithRise);

      const outcome = await recordOutcome(() => {
        const carId = saveWithRise();
        saveCarForm(context, { ...raisedValues, ...wrongDates }, { carId });
        saveCarForm(context, raisedValues, { carId });
      });

      expect(outcome).toEqual(expectedOutcome);
    }),
    PARAMETERS,
  ));

describe('a repeating cost', () => {
  const costArbitrary = fc.record({
    carIndex: fc.nat(1),
    type: fc.constantFrom('parking', 'insurance', 'payment'),
    date: createDateArbitrary(0),
    amountCents: fc.constantFrom(8_500, 85_000),
    currency: currencyArbitrary,
    note: fc.constantFrom(null, 'Garage'),
  });
  const frequencyArbitrary = fc.constantFrom(...SERIES_FREQUENCIES);

  it('is stored as if typed right once its first entry is corrected', () =>
    fc.assert(
      fc.asyncProperty(
        costArbitrary,
        costArbitrary,
        frequencyArbitrary,
        fc.constantFrom('later', 'all'),
        async (wrongCost, cost, frequency, scope) => {
          async function saveCosts(...[firstCost, correction]: (typeof cost)[]): Promise<void> {
            const carIds = [createTestCar(context), createTestCar(context)];
            const toDraft = ({ carIndex, ...values }: typeof cost) => ({
              ...ENTRY_DEFAULTS,
              ...values,
              carId: carIds[carIndex]!,
            });
            await saveEntry(context, toDraft(firstCost!), { frequency, endDate: null });
            const { id } = listStoredEntries(context)[0]!;
            if (correction)
              await saveEntry(context, { ...toDraft(correction), id }, null, { scope });
          }
          const expectedOutcome = await recordOutcome(() => saveCosts(cost));

          expect(await recordOutcome(() => saveCosts(wrongCost, cost))).toEqual(expectedOutcome);
        },
      ),
      PARAMETERS,
    ));

  it('is stored as if typed right once its frequency and end are corrected', () => {
    const repetitionArbitrary = fc.record({
      frequency: frequencyArbitrary,
      dayCount: fc.option(fc.integer({ min: 1, max: 600 })),
    });
    return fc.assert(
      fc.asyncProperty(
        costArbitrary,
        fc.tuple(repetitionArbitrary, repetitionArbitrary),
        async (cost, repetitions) => {
          const [wrongRepetition, repetition] = repetitions.map(({ frequency, dayCount }) => ({
            ...getRecurrenceDay(frequency, cost.date),
            frequency,
            endDate: dayCount === null ? null : addCalendarDays(cost.date, dayCount),
          }));
          const saveCost = (typedRepetition: typeof repetition): Promise<void> =>
            saveEntry(
              context,
              { ...ENTRY_DEFAULTS, ...cost, carId: createTestCar(context) },
              typedRepetition,
            );
          const expectedOutcome = await recordOutcome(() => saveCost(repetition));

          const outcome = await recordOutcome(async () => {
            await saveCost(wrongRepetition);
            editSeries(context, getFirstSeries(context).id, repetition!, 'backfill');
          });

          expect(outcome).toEqual(expectedOutcome);
        },
      ),
      PARAMETERS,
    );
  });
});
