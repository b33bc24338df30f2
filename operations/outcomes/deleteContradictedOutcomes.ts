import { requireCarProfile } from '@/database/cars';
import type { Database } from '@/database/connection';
import { deleteOutcomeRow, selectOutcomes } from '@/database/outcomes';
import { listContradictedOutcomes } from '@/domain/outcomes/outcomeRules';

/** Call it after a change of ownership or term. The outcomes' readings, entries and photos stay. */
export function deleteContradictedOutcomes(database: Database, carId: string): void {
  const profile = requireCarProfile(database, carId);
  for (const { id } of listContradictedOutcomes(selectOutcomes(database, carId), profile))
    deleteOutcomeRow(database, id);
}
