import { memo, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import Pdf from 'react-native-pdf';
import { TINTS } from '@/constants/tokens';
import type { PdfViewProps } from '../nativeViews';

interface PdfPagesProps {
  uri: string;
  onError: (error: Error) => void;
}

/** react-native-pdf redraws on any prop change, and can crash on Android when closed mid-draw. */
const PdfPages = memo(function PdfPages({ uri, onError }: PdfPagesProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      style={{ flex: 1, backgroundColor: 'transparent' }}
      renderActivityIndicator={() => <ActivityIndicator color={TINTS.gold} />}
      onError={onError}
    />
  );
});

export function DevicePdfView({ uri, onError }: PdfViewProps): ReactNode {
  // Unlike `onError`, the setter keeps its identity between renders.
  const [error, setError] = useState<Error | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (error) reportError(error.message.includes('Password required') ? 'locked' : 'damaged');
  }, [error]);

  return <PdfPages uri={uri} onError={setError} />;
}
