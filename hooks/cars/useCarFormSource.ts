import type { UseQueryResult } from '@tanstack/react-query';
import { requireCarProfile } from '@/database/cars';
import { selectContractSeries } from '@/database/costSeries';
import { selectOutcomes } from '@/database/outcomes';
import type { CarFormSource } from './carFormValues';
import { useDatabaseQueryOnce } from '../useDatabaseQuery';

export function useCarFormSource(carId: string | undefined): UseQueryResult<CarFormSource> {
  return useDatabaseQueryOnce((database) => ({
    profile: carId ? requireCarProfile(database, carId) : null,
    contractSeries: carId ? selectContractSeries(database, carId) : null,
    outcomes: carId ? selectOutcomes(database, carId) : [],
  }));
}
