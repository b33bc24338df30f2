import fc from 'fast-check';
import { deleteCarRow, requireCarProfile } from '@/database/cars';
import type { OdometerPoint } from '@/domain/odometer/odometer';
import { OdometerConflictError, type OdometerAnswer } from '@/domain/odometer/odometerCheck';
import { listDistanceMilestones, listStoredReadings } from '@/tests/support/odometerHistory';
import { buildTestEntry, createTestCar, listStoredEntries } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { deleteEntry } from '../entries/deleteEntry';
import { writeEntry } from '../entries/saveEntry';
import { rebuildOdometerState } from './odometerState';
import { deleteReading, saveReading } from './saveReading';

interface Command {
  action: 'saveEntry' | 'deleteEntry' | 'saveReading' | 'deleteReading';
  /** The stored row to edit or delete. A save with an index past the last row inserts one. */
  rowIndex: number;
  point: OdometerPoint;
  answer: OdometerAnswer;
}

// Few distinct values make equal dates, equal odometers and exact multiples of 10,000 frequent.
const pointArbitrary = fc.record<OdometerPoint>({
  date: fc.integer({ min: 1, max: 6 }).map((day) => `2026-06-0${day}`),
  odometer: fc.nat(12).map((index) => index * 5_000),
});

const commandArbitrary = fc.record<Command>({
  action: fc.constantFrom('saveEntry', 'deleteEntry', 'saveReading', 'deleteReading'),
  rowIndex: fc.nat(4),
  point: pointArbitrary,
  answer: fc.constantFrom('confirm', 'discardOther'),
});

async function runCommand(context: TestContext, carId: string, command: Command): Promise<void> {
  const { action, rowIndex, point, answer } = command;
  const readings = listStoredReadings(context);
  const reading = readings[rowIndex];
  const entry = listStoredEntries(context)[rowIndex];
  try {
    if (action === 'saveEntry') {
      writeEntry(context, buildTestEntry(context, carId, { ...entry, ...point }), answer);
    }
    if (action === 'saveReading') {
      saveReading(context, { id: reading?.id, carId, ...point }, answer);
    }
    if (action === 'deleteEntry' && entry) await deleteEntry(context, entry);
    if (action === 'deleteReading' && reading && readings.length > 1) {
      deleteReading(context, reading);
    }
  } catch (error) {
    if (!(error instanceof OdometerConflictError)) throw error;
  }
}

function readOdometerState(context: TestContext, carId: string): object {
  const { odometer, odometerUpdatedAt } = requireCarProfile(context.database, carId).car;
  return { odometer, odometerUpdatedAt, milestones: listDistanceMilestones(context) };
}

it('equals a full rebuild after any sequence of writes and deletes', async () => {
  const context = await createTestContext();
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 20, size: 'max' });
  const property = fc.asyncProperty(
    pointArbitrary,
    commandsArbitrary,
    async (initialPoint, commands) => {
      const { date: createdAt, odometer } = initialPoint;
      const carId = createTestCar(context, { createdAt, odometer });
      try {
        for (const command of commands) {
          await runCommand(context, carId, command);
          const incrementalState = readOdometerState(context, carId);
          rebuildOdometerState(context, carId);

          expect(incrementalState).toEqual(readOdometerState(context, carId));
        }
      } finally {
        deleteCarRow(context.database, carId);
      }
    },
  );

  await fc.assert(property, { seed: 20_270_108, numRuns: 60 });
});
