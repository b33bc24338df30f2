import type { UseQueryResult } from '@tanstack/react-query';
import { requireTermProfile } from '@/database/cars';
import type { TermProfile } from '@/domain/cars/car';
import { useDatabaseSnapshot } from '../useDatabaseQuery';

export function useTermProfile(carId: string): UseQueryResult<TermProfile> {
  return useDatabaseSnapshot((database) => requireTermProfile(database, carId));
}
