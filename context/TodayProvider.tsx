import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { CalendarDate } from '@/domain/calendarDate';
import { getToday } from '@/operations/appContext';
import { useAppServices } from './AppContextProvider';
import { useRequiredContext } from '@/hooks/useRequiredContext';

const DATE_POLL_INTERVAL_MS = 30_000;

const TodayContext = createContext<CalendarDate | null>(null);

export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const services = useAppServices();
  const [today, setToday] = useState(() => getToday(services));

  useEffect(() => {
    const refreshToday = (): void => setToday(getToday(services));
    const intervalId = setInterval(refreshToday, DATE_POLL_INTERVAL_MS);
    const unsubscribe = services.systemEvents.subscribeToForeground(refreshToday);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [services]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Re-renders when the date changes, at midnight or on return to the foreground. */
export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
