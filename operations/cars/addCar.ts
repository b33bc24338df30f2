import { insertCar, replaceFinance } from '@/database/cars';
import { insertMilestones } from '@/database/milestones';
import { upsertReading } from '@/database/odometerReadings';
import { runTransaction } from '@/database/transaction';
import { EMPTY_AMOUNTS, EMPTY_PURCHASE, type CarDraft } from '@/domain/cars/car';
import { EMPTY_PICTURE } from '@/domain/cars/carPicture';
import { createMilestone } from '@/domain/story/milestone';
import { getToday, type AppContext } from '../appContext';
import { generateShortId } from '../generateShortId';
import { replaceTerm } from './replaceTerm';

/** Stores the car with its initial reading and "added" milestone. Returns its ID. */
export function addCar(context: AppContext, { term, finance, ...carFields }: CarDraft): string {
  const carId = generateShortId(context);
  const today = getToday(context);
  const { database } = context;
  runTransaction(database, () => {
    insertCar(database, {
      ...EMPTY_AMOUNTS,
      ...EMPTY_PURCHASE,
      ...EMPTY_PICTURE,
      ...carFields,
      id: carId,
      paidOffAt: null,
      wasFinanced: carFields.ownership === 'financed',
      odometerUpdatedAt: today,
      archived: false,
      createdAt: today,
    });
    upsertReading(database, {
      id: context.generateId(),
      carId,
      date: today,
      odometer: carFields.odometer,
      isInitial: true,
      isIgnored: false,
    });
    insertMilestones(database, [createMilestone(carId, 'added', today)]);
    replaceTerm(database, carId, term);
    replaceFinance(database, carId, finance);
  });
  return carId;
}
