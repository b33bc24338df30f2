import { replaceTermRow } from '@/database/cars';
import type { Database } from '@/database/connection';
import { deleteMilestonesOfKind, insertMilestones } from '@/database/milestones';
import type { TermDraft } from '@/domain/car';
import { createMilestone } from '@/domain/milestone';
import { getTermHalfwayDate } from '@/domain/termCalendar';

/** Writes the car's term with its halfway and end milestones. Call it inside a transaction. */
export function replaceTerm(database: Database, carId: string, term: TermDraft | null): void {
  replaceTermRow(database, carId, term);
  deleteMilestonesOfKind(database, carId, 'termHalf');
  deleteMilestonesOfKind(database, carId, 'termEnd');
  if (!term?.endDate) return;
  const { startDate, endDate } = term;
  insertMilestones(database, [
    createMilestone(carId, 'termHalf', getTermHalfwayDate({ startDate, endDate })),
    createMilestone(carId, 'termEnd', endDate),
  ]);
}
