import type { UseQueryResult } from '@tanstack/react-query';
import { useToday } from '@/context/TodayProvider';
import { selectEconomyFills, type EconomyFillRow, type FillSeriesKey } from '@/database/fills';
import type { CalendarDate } from '@/domain/calendarDate';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useEconomyFills(
  { carId, fuel }: Omit<FillSeriesKey, 'today'>,
  date: CalendarDate,
): UseQueryResult<EconomyFillRow[]> {
  const series = { carId, fuel, today: useToday() };
  return useDatabaseQuery(['economyFills', series, date], (database) =>
    selectEconomyFills(database, series, date, date),
  );
}
