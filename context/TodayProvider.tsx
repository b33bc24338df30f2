import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { CalendarDate } from '@/domain/calendarDate';
import { getToday } from '@/operations/appContext';
import { useAppContext } from './AppContextProvider';
import { useRequiredContext } from '@/hooks/useRequiredContext';

const DATE_POLL_INTERVAL_MS = 30_000;

const TodayContext = createContext<CalendarDate | null>(null);

export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const context = useAppContext();
  const [today, setToday] = useState(() => getToday(context));

  useEffect(() => {
    const refreshToday = (): void => setToday(getToday(context));
    const intervalId = setInterval(refreshToday, DATE_POLL_INTERVAL_MS);
    const unsubscribe = context.systemEvents.subscribeToForeground(refreshToday);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [context]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Re-renders when the date changes, at midnight or on return to the foreground. */
export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
