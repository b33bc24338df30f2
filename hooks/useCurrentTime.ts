import { useEffect, useReducer } from 'react';
import { useAppContext } from '@/context/AppContextProvider';

const RENDER_INTERVAL_MS = 60_000;

/** Returns epoch milliseconds. Re-renders every minute and on return to the foreground. */
export function useCurrentTime(): number {
  const { clock, systemEvents } = useAppContext();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(requestRender, RENDER_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  useEffect(() => systemEvents.subscribeToForeground(requestRender), [systemEvents]);

  return clock.getTime();
}
