import type { UseQueryResult } from '@tanstack/react-query';
import { requireCarProfile } from '@/database/cars';
import { requireSeries } from '@/database/costSeries';
import type { CostSeries } from '@/domain/schedules/costSeries';
import type { CarProfile } from '@/domain/cars/car';
import { useDatabaseQueryOnce } from '../useDatabaseQuery';

interface CostSeriesSource {
  series: CostSeries;
  profile: CarProfile;
}

export function useCostSeriesSource(seriesId: string): UseQueryResult<CostSeriesSource> {
  return useDatabaseQueryOnce((database) => {
    const series = requireSeries(database, seriesId);
    return { series, profile: requireCarProfile(database, series.carId) };
  });
}
