import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppContext } from '@/context/AppContextProvider';
import { useToday } from '@/context/TodayProvider';
import { syncOdometersWithClock } from '@/operations/odometer/odometerState';
import { createDueEntries } from '@/operations/schedules/createDueEntries';
import { DATABASE_QUERY_KEY } from '../useDatabaseQuery';
import { useFeedback } from '../useFeedback';

/**
 * Creates due repeating costs and brings each car's odometer to the current date: at launch, at
 * midnight and on return to the foreground.
 */
export function useDueEntries(): void {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const today = useToday();
  const { runAction } = useFeedback();

  useEffect(() => {
    function applyCurrentDate(): void {
      runAction(async () => {
        const hasChangedOdometer = syncOdometersWithClock(context);
        if (createDueEntries(context) === 0 && !hasChangedOdometer) return;
        // The new date has already started its first reads, which invalidation would not repeat.
        await queryClient.cancelQueries({ queryKey: [DATABASE_QUERY_KEY] });
        await queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
      });
    }
    applyCurrentDate();
    return context.systemEvents.subscribeToForeground(applyCurrentDate);
  }, [context, queryClient, runAction, today]);
}
