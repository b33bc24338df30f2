import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useToday } from '@/context/TodayProvider';
import { useSnapshot } from '@/hooks/snapshot/useSnapshot';

/** Lets the editor close first. */
const DELAY_AFTER_SAVE_MS = 400;
/** A driver who came to log something opens an editor within this time. */
const IDLE_DELAY_MS = 10_000;

/**
 * Renews a due snapshot while the tabs are focused, so that it delays neither the launch nor an
 * editor. A day has one renewal, so changes from the launch or an earlier day wait for
 * `IDLE_DELAY_MS`, in case a save follows. A failed renewal is repeated on the next return to the
 * tabs, and on the next day.
 */
export function SnapshotCoordinator(): ReactNode {
  const today = useToday();
  const isFocused = useIsFocused();
  const { status, startRenewal } = useSnapshot();
  const shouldRenew = isFocused && status?.isRenewalDue === true;
  const lastBlurRef = useRef<{ date: string; revision: number | undefined } | null>(null);

  const recordBlur = useEffectEvent(() => {
    lastBlurRef.current = { date: today, revision: status?.revision };
  });
  const handleTimeout = useEffectEvent(startRenewal);

  useEffect(() => {
    if (!isFocused) recordBlur();
  }, [isFocused]);

  useEffect(() => {
    if (!shouldRenew) return;
    const lastBlur = lastBlurRef.current;
    const followsSave = lastBlur?.date === today && lastBlur.revision !== status.revision;
    const timerId = setTimeout(
      () => handleTimeout(),
      followsSave ? DELAY_AFTER_SAVE_MS : IDLE_DELAY_MS,
    );
    return () => clearTimeout(timerId);
  }, [shouldRenew, today, status?.revision]);
  return null;
}
