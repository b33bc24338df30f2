import { replaceTermRow, requireCarProfile } from '@/database/cars';
import type { Database } from '@/database/connection';
import type { TermDraft } from '@/domain/cars/car';
import { replaceTermMilestones } from './termMilestones';

/** Writes the car's term, and its milestones if its dates changed. Call it inside a transaction. */
export function replaceTerm(database: Database, carId: string, term: TermDraft | null): void {
  const storedTerm = requireCarProfile(database, carId).term;
  const hasNewDates =
    term?.startDate !== storedTerm?.startDate || term?.endDate !== storedTerm?.endDate;
  replaceTermRow(database, carId, term);
  if (hasNewDates) replaceTermMilestones(database, carId, term);
}
