import type { UseQueryResult } from '@tanstack/react-query';
import { useToday } from '@/context/TodayProvider';
import { selectCarDetail, type CarDetail } from '@/database/views/carDetail';
import { selectGarage, type GarageProfile } from '@/database/views/garage';
import { selectCarProfiles } from '@/database/cars';
import type { CarProfile } from '@/domain/cars/car';
import { useDatabaseQuery } from '../useDatabaseQuery';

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
