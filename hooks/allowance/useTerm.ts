import type { UseQueryResult } from '@tanstack/react-query';
import { useToday } from '@/context/TodayProvider';
import { requireTermProfile, updateTerm, type TermChanges } from '@/database/cars';
import { selectAllowancePlan, type AllowancePlan } from '@/database/views/allowancePlan';
import type { TermProfile } from '@/domain/cars/car';
import { useDatabaseQuery, useDatabaseQueryOnce } from '../useDatabaseQuery';
import { useOperation } from '../useOperation';

export function useTermProfile(carId: string): UseQueryResult<TermProfile> {
  return useDatabaseQueryOnce((database) => requireTermProfile(database, carId));
}

export function useAllowancePlan(carId: string): UseQueryResult<AllowancePlan> {
  const today = useToday();
  return useDatabaseQuery(['allowancePlan', carId, today], (database) =>
    selectAllowancePlan(database, carId, today),
  );
}

export function useUpdateTerm(): (carId: string, changes: TermChanges) => Promise<void> {
  return useOperation(({ database }, carId: string, changes: TermChanges) =>
    updateTerm(database, carId, changes),
  );
}
