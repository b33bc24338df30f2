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
import { RootNavigator } from './navigation/RootNavigator';
import { FailureScreen } from './screens/FailureScreen';
import { RecoveryScreen } from './screens/RecoveryScreen';

interface AppLauncherProps {
  services: AppServices;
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

  if (!isSettled) return null;
  if (launch.error instanceof NewerDatabaseError)
    return (
      <FailureScreen kind="newerDatabase" error={launch.error} onRetry={() => void relaunchApp()} />
    );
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
              <RecoveryScreen error={corruptionError ?? launch.error} onRelaunch={relaunchApp} />
            )}
          </DialogProvider>
        </PressGuardProvider>
        <FlashMessageHost />
      </TodayProvider>
    </AppServicesProvider>
  );
}
