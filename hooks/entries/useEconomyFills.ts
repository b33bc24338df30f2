import type { UseQueryResult } from '@tanstack/react-query';
import { selectEconomyFills, type EconomyFillRow, type FillSeriesKey } from '@/database/fills';
import type { CalendarDate } from '@/domain/calendarDate';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useEconomyFills(
  series: FillSeriesKey,
  date: CalendarDate,
): UseQueryResult<EconomyFillRow[]> {
  return useDatabaseQuery(['economyFills', series, date], (database) =>
    selectEconomyFills(database, series, date, date),
  );
}
