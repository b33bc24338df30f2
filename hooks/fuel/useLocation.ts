import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppContext } from '@/context/AppContextProvider';
import type { Position } from '@/domain/fuel/fuelStation';
import { useFeedback } from '../useFeedback';
import { usePermissionDialog } from '../usePermissionDialog';
import { useSettings, useUpdateSettings } from '../settings/useSettings';

const LOCATION_QUERY_KEY = 'location';

interface PositionState {
  /** Null while the setting is off, until the first result, and when it is unavailable. */
  position: Position | null;
  /** True when the setting is on but access is denied, location is off or the request timed out. */
  isUnavailable: boolean;
}

/** While the setting is on, calls `readValue` on mount and on return to the foreground. */
function useLocationQuery<Value>(
  name: string,
  readValue: () => Promise<Value>,
): UseQueryResult<Value> {
  const { systemEvents } = useAppContext();
  const isEnabled = useSettings().useLocation;
  const query = useQuery({
    queryKey: [LOCATION_QUERY_KEY, name],
    queryFn: readValue,
    enabled: isEnabled,
    staleTime: 0,
  });
  const { refetch } = query;

  useEffect(() => {
    if (!isEnabled) return;
    return systemEvents.subscribeToForeground(() => void refetch({ cancelRefetch: false }));
  }, [isEnabled, refetch, systemEvents]);

  return query;
}

/** False when the setting is off, or when the permission was revoked in the system settings. */
export function useIsLocationOn(): boolean {
  const { locationSource } = useAppContext();
  const { data: isGranted = true } = useLocationQuery('permission', () =>
    locationSource.hasPermission(),
  );
  return useSettings().useLocation && isGranted;
}

export function usePosition(): PositionState {
  const { locationSource } = useAppContext();
  const isEnabled = useSettings().useLocation;
  const { data: position = null, isFetched } = useLocationQuery('position', () =>
    locationSource.getPosition(),
  );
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
    await queryClient.resetQueries({ queryKey: [LOCATION_QUERY_KEY] });
  }

  return () => runAction(enableLocation);
}
