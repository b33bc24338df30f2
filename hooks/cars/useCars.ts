import type { UseQueryResult } from '@tanstack/react-query';
import { useToday } from '@/context/TodayProvider';
import { selectAllowancePlan, type AllowancePlan } from '@/database/views/allowancePlan';
import { selectCarDetail, type CarDetail } from '@/database/views/carDetail';
import { selectGarage, type GarageProfile } from '@/database/views/garage';
import { selectCarProfiles, updateTerm, type TermChanges } from '@/database/cars';
import type { CarProfile } from '@/domain/cars/car';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useOperation } from '../useOperation';

/** Returns every car, archived ones included. */
export function useCarProfiles(): UseQueryResult<CarProfile[]> {
  return useDatabaseQuery(['cars'], selectCarProfiles);
}

export function useGarage(): UseQueryResult<GarageProfile[]> {
  const today = useToday();
  return useDatabaseQuery(['garage', today], (database) => selectGarage(database, today));
}

export function useCarDetail(carId: string): UseQueryResult<CarDetail | null> {
  const today = useToday();
  return useDatabaseQuery(['carDetail', carId, today], (database) =>
    selectCarDetail(database, carId, today),
  );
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
