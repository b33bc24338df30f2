import { requireCarProfile } from '@/database/cars';
import type { Database } from '@/database/connection';
import { deleteTermMilestones, insertMilestones } from '@/database/milestones';
import { getActiveTerm } from '@/domain/allowance/allowanceStatus';
import type { TermDraft } from '@/domain/cars/car';
import { createMilestone } from '@/domain/story/milestone';
import { getTermHalfwayDate } from '@/domain/contracts/termCalendar';
import { getToday, type AppContext } from '../appContext';

export function replaceTermMilestones(
  database: Database,
  carId: string,
  term: TermDraft | null,
): void {
  deleteTermMilestones(database, carId);
  if (!term?.endDate) return;
  const { startDate, endDate } = term;
  insertMilestones(database, [
    createMilestone(carId, 'termHalf', getTermHalfwayDate({ startDate, endDate })),
    createMilestone(carId, 'termEnd', endDate),
  ]);
}

/** Deletes the future term milestones of a paid-off or archived car, and restores any other's. */
export function syncTermMilestones(context: AppContext, carId: string): void {
  const { database } = context;
  const profile = requireCarProfile(database, carId);
  const activeTerm = profile.car.archived ? null : getActiveTerm(profile);
  if (activeTerm) replaceTermMilestones(database, carId, activeTerm);
  else deleteTermMilestones(database, carId, getToday(context));
}
