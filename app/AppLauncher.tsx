import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { FlashMessageHost } from '@/components/common/overlays/FlashMessageHost';
import { FONT_ASSETS } from '@/constants/fonts';
import { AppContextProvider, AppServicesProvider } from '@/context/AppContextProvider';
import { DialogProvider } from '@/context/DialogProvider';
import { PressGuardProvider } from '@/context/PressGuardProvider';
import { RecoveryContext } from '@/context/RecoveryContext';
import { SheetProvider } from '@/context/SheetProvider';
import { TodayProvider } from '@/context/TodayProvider';
import { NewerDatabaseError } from '@/database/connection';
import { LAUNCH_QUERY_KEY } from '@/hooks/useResetScreens';
import { launchApp } from '@/operations/launchApp';
import type { AppServices } from '@/services/appServices';
import { RESERVED_BYTES } from '@/services/fileStore';
import { isCorruptionError, isStorageFullError } from '@/utils/errors';
import { RootNavigator } from './navigation/RootNavigator';
import { BlockedLaunchScreen } from './screens/BlockedLaunchScreen';
import { RecoveryScreen } from './screens/RecoveryScreen';

interface AppLauncherProps {
  services: AppServices;
}

/** SQLite reports an I/O error, and not a full disk, when it cannot create its shared-memory file. */
function isCausedByFullDisk(error: unknown, { fileStore }: AppServices): boolean {
  if (isCorruptionError(error)) return false;
  return isStorageFullError(error) || fileStore.getAvailableBytes() < RESERVED_BYTES;
}

/** Keeps the splash screen up until the fonts have loaded and the database is open. */
export function AppLauncher({ services }: AppLauncherProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const queryClient = useQueryClient();
  const [corruptionError, setCorruptionError] = useState<Error | null>(null);
  const launch = useQuery({
    queryKey: [LAUNCH_QUERY_KEY],
    queryFn: () => launchApp(services),
    structuralSharing: false,
  });
  const isSettled = (areFontsLoaded || fontError !== null) && !launch.isPending;

  useEffect(() => {
    if (isSettled) services.hideSplashScreen();
  }, [isSettled, services]);

  async function relaunchApp(): Promise<void> {
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== LAUNCH_QUERY_KEY });
    const relaunch = queryClient.resetQueries({ queryKey: [LAUNCH_QUERY_KEY] });
    setCorruptionError(null);
    await relaunch;
  }

  function renderFailure(error: Error | null): ReactNode {
    const retryLaunch = (): void => void relaunchApp();
    if (error instanceof NewerDatabaseError)
      return <BlockedLaunchScreen kind="newerDatabase" error={error} onRetry={retryLaunch} />;
    if (isCausedByFullDisk(error, services))
      return <BlockedLaunchScreen kind="storageFull" error={error} onRetry={retryLaunch} />;
    const handleDismiss = launch.isSuccess ? () => setCorruptionError(null) : undefined;
    return <RecoveryScreen error={error} onDismiss={handleDismiss} onRelaunch={relaunchApp} />;
  }

  if (!isSettled) return null;
  return (
    <AppServicesProvider value={services}>
      <TodayProvider>
        <PressGuardProvider>
          <DialogProvider>
            {launch.isSuccess && corruptionError === null ? (
              <AppContextProvider value={launch.data}>
                <RecoveryContext value={setCorruptionError}>
                  <SheetProvider>
                    <RootNavigator />
                  </SheetProvider>
                </RecoveryContext>
              </AppContextProvider>
            ) : (
              renderFailure(corruptionError ?? launch.error)
            )}
          </DialogProvider>
        </PressGuardProvider>
        <FlashMessageHost />
      </TodayProvider>
    </AppServicesProvider>
  );
}
