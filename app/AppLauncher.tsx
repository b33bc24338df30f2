import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import { FlashMessageHost } from '@/components/common/overlays/FlashMessageHost';
import { FONT_ASSETS } from '@/constants/fonts';
import { AppContextProvider } from '@/context/AppContextProvider';
import { DialogProvider } from '@/context/DialogProvider';
import { PressGuardProvider } from '@/context/PressGuardProvider';
import { SheetProvider } from '@/context/SheetProvider';
import { TodayProvider } from '@/context/TodayProvider';
import { NewerDatabaseError } from '@/database/connection';
import { LAUNCH_QUERY_KEY } from '@/hooks/useResetScreens';
import { launchApp } from '@/operations/launchApp';
import type { AppServices } from '@/services/appServices';
import { RootNavigator } from './navigation/RootNavigator';
import { FailureScreen } from './screens/FailureScreen';

interface AppLauncherProps {
  services: AppServices;
}

/** Keeps the splash screen up until the fonts have loaded and the database is open. */
export function AppLauncher({ services }: AppLauncherProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const launch = useQuery({
    queryKey: [LAUNCH_QUERY_KEY],
    queryFn: () => launchApp(services),
    structuralSharing: false,
  });
  const isSettled = (areFontsLoaded || fontError !== null) && !launch.isPending;

  useEffect(() => {
    if (isSettled) services.hideSplashScreen();
  }, [isSettled, services]);

  if (!isSettled) return null;
  if (!launch.isSuccess) {
    const kind = launch.error instanceof NewerDatabaseError ? 'newerDatabase' : 'database';
    return <FailureScreen kind={kind} error={launch.error} onRetry={() => void launch.refetch()} />;
  }
  return (
    <AppContextProvider value={launch.data}>
      <TodayProvider>
        <PressGuardProvider>
          <DialogProvider>
            <SheetProvider>
              <RootNavigator />
            </SheetProvider>
          </DialogProvider>
        </PressGuardProvider>
        <FlashMessageHost />
      </TodayProvider>
    </AppContextProvider>
  );
}
