import type { UseQueryResult } from '@tanstack/react-query';
import { selectCarDetail, type CarDetail } from '@/database/carDetail';
import { selectCarProfiles } from '@/database/cars';
import type { CarProfile } from '@/domain/car';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns every car, archived ones included. */
export function useCarProfiles(): UseQueryResult<CarProfile[]> {
  return useDatabaseQuery(['cars'], selectCarProfiles);
}

export function useCarDetail(carId: string): UseQueryResult<CarDetail | null> {
  return useDatabaseQuery(['carDetail', carId], (database) => selectCarDetail(database, carId));
}
