import fc from 'fast-check';
import { deleteCarRow, requireCarProfile } from '@/database/cars';
import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import { addCalendarDays } from '@/domain/calendarDate';
import type { OdometerPoint } from '@/domain/odometer/odometer';
import { OdometerConflictError } from '@/domain/odometer/odometerCheck';
import {
  acceptOverrun,
  listDistanceMilestones,
  listStoredReadings,
} from '@/tests/support/odometerHistory';
import { createTestCar, createTestEntry, listStoredEntries } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { saveCar } from '../cars/saveCar';
import { checkCarOdometer } from './carOdometer';
import { saveReading } from './saveReading';

const TODAY = '2027-01-08';
const LEASE = createCarDraft({ ownership: 'leased', term: createTermDraft('2026-01-08') });
const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 40 };

interface Row extends OdometerPoint {
  id: string;
  source: 'entry' | 'reading';
}

let context: TestContext;

beforeAll(async () => {
  context = await createTestContext({ now: `${TODAY}T09:32:00` });
});

function createPoint(dayIndex: number, dailyDistance: number): OdometerPoint {
  return { date: addCalendarDays('2026-01-08', dayIndex), odometer: dayIndex * dailyDistance };
}

/** Below 28 a day the lease stays inside its cap, so histories with and without an overrun occur. */
const dailyDistanceArbitrary = fc.integer({ min: 10, max: 90 });

/** An extra digit, a missing digit, or a wrong one. */
const typoArbitrary = fc.constantFrom<(odometer: number) => number>(
  (odometer) => odometer * 10,
  (odometer) => Math.floor(odometer / 10),
  (odometer) => odometer + 40_000,
  (odometer) => odometer + 100,
);

/** Distinct days of the term's first year, in the order in which their rows are entered. */
const dayIndexesArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: 365 }), {
  minLength: 3,
  maxLength: 6,
});

/** Returns the data of the car that `enterCar` adds, without generated IDs, and deletes the car. */
function captureCarData(enterCar: () => string): object {
  const carId = enterCar();
  const { car, term } = requireCarProfile(context.database, carId);
  const rows = [car, term, ...listStoredReadings(context), ...listStoredEntries(context)];
  const milestones = listDistanceMilestones(context);
  deleteCarRow(context.database, carId);
  return { rows: rows.map((row) => ({ ...row, id: null, carId: null })), milestones };
}

function saveRow(carId: string, { source, ...point }: Row): void {
  if (source === 'entry') createTestEntry(context, carId, point);
  else saveReading(context, { ...point, carId }, 'confirm');
}

function saveUnlessRejected(carId: string, row: Row): void {
  try {
    saveRow(carId, row);
  } catch (error) {
    if (!(error instanceof OdometerConflictError)) throw error;
  }
}

describe('a corrected typing error leaves the same data as the right value', () => {
  it("in a car's first reading", () => {
    const property = fc.property(
      dailyDistanceArbitrary,
      typoArbitrary,
      (dailyDistance, mistype) => {
        const draft = { ...LEASE, odometer: 365 * dailyDistance };

        const correctedData = captureCarData(() => {
          const carId = saveCar(context, {
            draft: { ...draft, odometer: mistype(draft.odometer) },
          });
          const check = checkCarOdometer(
            context,
            requireCarProfile(context.database, carId),
            draft,
          );
          const odometerAnswer = check?.anomaly ? 'discardOther' : undefined;
          return saveCar(context, { carId, draft, odometerAnswer });
        });

        expect(correctedData).toEqual(captureCarData(() => saveCar(context, { draft })));
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(['reading', 'entry'] as const)('in the odometer or date of another %s', (source) => {
    const property = fc.property(
      dailyDistanceArbitrary,
      dayIndexesArbitrary,
      fc.option(typoArbitrary, { freq: 3 }),
      (dailyDistance, dayIndexes, mistype) => {
        const points = dayIndexes.map((dayIndex) => createPoint(dayIndex, dailyDistance));
        const [initialPoint, rightPoint, unusedPoint, ...otherPoints] = points;
        const rightRow = { ...rightPoint!, id: 'corrected', source };
        const wrongRow = mistype
          ? { ...rightRow, odometer: mistype(rightRow.odometer) }
          : { ...rightRow, date: unusedPoint!.date };

        function enterHistory(attempts: Row[]): string {
          const { date: createdAt, odometer } = initialPoint!;
          const carId = createTestCar(context, { ...LEASE, createdAt, odometer });
          for (const [index, point] of otherPoints.entries()) {
            saveRow(carId, {
              ...point,
              id: `row-${index}`,
              source: index % 2 ? 'entry' : 'reading',
            });
          }
          for (const row of attempts) saveUnlessRejected(carId, row);
          saveRow(carId, rightRow);
          return carId;
        }

        expect(captureCarData(() => enterHistory([wrongRow]))).toEqual(
          captureCarData(() => enterHistory([])),
        );
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(['reading', 'entry'] as const)(
    'in a too high %s whose overrun was accepted',
    (source) => {
      const property = fc.property(
        dailyDistanceArbitrary,
        fc.integer({ min: 1, max: 90_000 }),
        (dailyDistance, excessDistance) => {
          const rightRow = { ...createPoint(365, dailyDistance), id: 'corrected', source };

          function enterAndAccept(odometer: number): string {
            const carId = createTestCar(context, { ...LEASE, createdAt: '2026-01-08' });
            saveRow(carId, { ...rightRow, odometer });
            acceptOverrun(context, carId);
            return carId;
          }

          const correctedData = captureCarData(() => {
            const carId = enterAndAccept(rightRow.odometer + excessDistance);
            saveRow(carId, rightRow);
            return carId;
          });

          expect(correctedData).toEqual(captureCarData(() => enterAndAccept(rightRow.odometer)));
        },
      );

      fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 15 });
    },
  );
});
