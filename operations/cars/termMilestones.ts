import { requireCarProfile } from '@/database/cars';
import type { Database } from '@/database/connection';
import { deleteTermMilestones, insertMilestones } from '@/database/milestones';
import { getActiveTerm } from '@/domain/allowance/allowanceStatus';
import type { CalendarDate } from '@/domain/calendarDate';
import type { TermDraft } from '@/domain/cars/car';
import { createMilestone } from '@/domain/story/milestone';
import { getTermHalfwayDate } from '@/domain/contracts/termCalendar';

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

/** Deletes a paid-off or archived car's term milestones after `date`, and restores any other's. */
export function syncTermMilestones(database: Database, carId: string, date: CalendarDate): void {
  const profile = requireCarProfile(database, carId);
  const activeTerm = profile.car.archived ? null : getActiveTerm(profile);
  if (activeTerm) replaceTermMilestones(database, carId, activeTerm);
  else deleteTermMilestones(database, carId, date);
}
