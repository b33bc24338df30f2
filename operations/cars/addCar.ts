import { insertCar, replaceFinance } from '@/database/cars';
import { insertMilestones } from '@/database/milestones';
import { upsertReading } from '@/database/odometerReadings';
import { runTransaction } from '@/database/transaction';
import type { CarDraft } from '@/domain/car';
import { createMilestone } from '@/domain/milestone';
import { getToday, type AppContext } from '../appContext';
import { replaceTerm } from './replaceTerm';

/** Stores the car with its initial reading and "added" milestone. Returns its ID. */
export function addCar(context: AppContext, { term, finance, ...carFields }: CarDraft): string {
  const carId = context.generateId();
  const today = getToday(context);
  runTransaction(context.database, (transaction) => {
    insertCar(transaction, {
      ...carFields,
      id: carId,
      paidOffAt: null,
      wasFinanced: carFields.ownership === 'financed',
      odometerUpdatedAt: today,
      archived: false,
      createdAt: today,
    });
    upsertReading(transaction, {
      id: context.generateId(),
      carId,
      date: today,
      odometer: carFields.odometer,
      isInitial: true,
    });
    replaceTerm(transaction, carId, term);
    replaceFinance(transaction, carId, finance);
    insertMilestones(transaction, [createMilestone(carId, 'added', today)]);
  });
  return carId;
}
