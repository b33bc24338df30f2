import { usePreventRemoveContext, type Route } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useIsDialogOpen } from '@/context/DialogProvider';
import { usePhotoRecovery } from '@/hooks/documents/usePhotoRecovery';
import { useIncomingFiles } from '@/hooks/incoming/useIncomingFiles';

interface IncomingFileCoordinatorProps extends PropsWithChildren {
  routes: Route<string>[];
}

/** True for a screen that holds an earlier file, or that adds the car which a file needs. */
function isHandlingFile({ name, params = {} }: Route<string>): boolean {
  return 'file' in params || 'initialFiles' in params || name === 'CarEditor';
}

/**
 * The stack's layout. Opens recovered photos, and files from other apps. A file stays queued while
 * a dialog is open or a screen prevents its removal: an unsaved editor or a running restore.
 */
export function IncomingFileCoordinator({
  routes,
  children,
}: IncomingFileCoordinatorProps): ReactNode {
  const { preventedRoutes } = usePreventRemoveContext();
  const isDialogOpen = useIsDialogOpen();
  const isRecoveringPhotos = usePhotoRecovery();
  const isScreenBusy = routes.some(
    (route) => route.key in preventedRoutes || isHandlingFile(route),
  );
  useIncomingFiles({ isEnabled: !isRecoveringPhotos, isDeferred: isDialogOpen || isScreenBusy });
  return children;
}
