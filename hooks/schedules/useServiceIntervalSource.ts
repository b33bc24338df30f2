import type { UseQueryResult } from '@tanstack/react-query';
import { requireCarProfile } from '@/database/cars';
import { selectLoggedService, selectServiceInterval } from '@/database/serviceIntervals';
import type { ServiceIntervalSource } from './useServiceIntervalForm';
import { useDatabaseSnapshot } from '../useDatabaseQuery';

export function useServiceIntervalSource(carId: string): UseQueryResult<ServiceIntervalSource> {
  return useDatabaseSnapshot((database) => ({
    car: requireCarProfile(database, carId).car,
    interval: selectServiceInterval(database, carId),
    loggedService: selectLoggedService(database, carId),
  }));
}
