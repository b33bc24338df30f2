import type { UseQueryResult } from '@tanstack/react-query';
import { requireCarProfile } from '@/database/cars';
import { isOnlyReading, selectReading } from '@/database/odometerReadings';
import type { CarProfile } from '@/domain/cars/car';
import type { OdometerReading } from '@/domain/odometer/odometer';
import { useDatabaseQueryOnce } from '../useDatabaseQuery';

interface ReadingFormSource {
  profile: CarProfile;
  reading: OdometerReading | null;
  isDeletable: boolean;
}

export function useReadingFormSource(
  carId: string,
  readingId: string | undefined,
): UseQueryResult<ReadingFormSource> {
  return useDatabaseQueryOnce((database) => {
    const reading = readingId ? selectReading(database, readingId) : null;
    return {
      profile: requireCarProfile(database, carId),
      reading,
      isDeletable: reading !== null && !isOnlyReading(database, reading),
    };
  });
}
