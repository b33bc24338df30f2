import type { UseQueryResult } from '@tanstack/react-query';
import { requireCarProfile } from '@/database/cars';
import { selectOutcomes } from '@/database/outcomes';
import { requireLatestOutcome, type OutcomeDetail } from '@/database/views/outcomeDetails';
import type { Term } from '@/domain/cars/car';
import { getPreviousProfile, type OutcomeBase } from '@/domain/outcomes/outcomeRules';
import { useDatabaseQueryOnce } from '../useDatabaseQuery';

export interface OutcomeFormSource extends OutcomeBase {
  /** The outcome that the form corrects, if any. */
  storedOutcome: OutcomeDetail | null;
  /** Differs from `profile.term` when `storedOutcome` extended it. */
  storedTerm: Term | null;
}

export function useOutcomeFormSource(
  carId: string,
  outcomeId?: string,
): UseQueryResult<OutcomeFormSource> {
  return useDatabaseQueryOnce((database) => {
    const profile = requireCarProfile(database, carId);
    const storedOutcome = outcomeId ? requireLatestOutcome(database, carId, outcomeId) : null;
    return {
      storedOutcome,
      storedTerm: profile.term,
      profile: storedOutcome ? getPreviousProfile(profile, storedOutcome) : profile,
      outcomes: selectOutcomes(database, carId).filter(({ id }) => id !== outcomeId),
    };
  });
}
