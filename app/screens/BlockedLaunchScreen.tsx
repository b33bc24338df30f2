import type { ReactNode } from 'react';
import { useDeclineFile } from '@/hooks/incoming/useDeclineFile';
import { useReceivedFiles } from '@/hooks/incoming/useReceivedFiles';
import { FailureScreen, type FailureScreenProps } from './FailureScreen';

/** For an intact database that cannot open yet. It offers no recovery, which would quarantine it. */
export function BlockedLaunchScreen(props: FailureScreenProps): ReactNode {
  const declineFile = useDeclineFile();
  useReceivedFiles(declineFile);
  return <FailureScreen {...props} />;
}
