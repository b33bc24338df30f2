import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useToday } from '@/context/TodayProvider';
import { useSnapshot } from '@/hooks/snapshot/useSnapshot';

const RENEWAL_DELAY_MS = 3_000;

/**
 * Renews a due snapshot once the tabs have been in front for `RENEWAL_DELAY_MS`, so that it delays
 * neither the launch nor an editor. A failed renewal is repeated on the next return to the tabs, and
 * on the next day.
 */
export function SnapshotCoordinator(): ReactNode {
  const today = useToday();
  const isFocused = useIsFocused();
  const { status, startRenewal } = useSnapshot();
  const shouldRenew = isFocused && status?.isRenewalDue === true;
  const handleTimeout = useEffectEvent(startRenewal);

  useEffect(() => {
    if (!shouldRenew) return;
    const timerId = setTimeout(() => handleTimeout(), RENEWAL_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [shouldRenew, today]);
  return null;
}
