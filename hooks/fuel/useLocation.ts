import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppContext } from '@/context/AppContextProvider';
import type { Position } from '@/domain/fuel/fuelStation';
import { useFeedback } from '../useFeedback';
import { usePermissionDialog } from '../usePermissionDialog';
import { useSettings, useUpdateSettings } from '../settings/useSettings';

const POSITION_QUERY_KEY = ['position'];

interface PositionState {
  /** Null while the setting is off, until the first result, and when it is unavailable. */
  position: Position | null;
  /** True when the setting is on but access is denied, location is off or the request timed out. */
  isUnavailable: boolean;
}

/** While the setting is on, reads the position on mount and on return to the foreground. */
export function usePosition(): PositionState {
  const { locationSource, systemEvents } = useAppContext();
  const isEnabled = useSettings().useLocation;
  const {
    data: position = null,
    isFetched,
    refetch,
  } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => locationSource.getPosition(),
    enabled: isEnabled,
    staleTime: 0,
  });

  useEffect(() => {
    if (!isEnabled) return;
    return systemEvents.subscribeToForeground(() => void refetch({ cancelRefetch: false }));
  }, [isEnabled, refetch, systemEvents]);

  if (!isEnabled) return { position: null, isUnavailable: false };
  return { position, isUnavailable: isFetched && position === null };
}

/** The returned function turns the setting on, or offers the system settings if access is denied. */
export function useEnableLocation(): () => void {
  const { locationSource } = useAppContext();
  const queryClient = useQueryClient();
  const updateSettings = useUpdateSettings();
  const showPermissionDialog = usePermissionDialog();
  const { runAction } = useFeedback();

  async function enableLocation(): Promise<void> {
    const isGranted = await locationSource.requestPermission();
    if (!isGranted) return showPermissionDialog('location');
    updateSettings({ useLocation: true });
    await queryClient.resetQueries({ queryKey: POSITION_QUERY_KEY });
  }

  return () => runAction(enableLocation);
}
