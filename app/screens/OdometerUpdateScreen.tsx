import type { ReactNode } from 'react';
import { QueryFallback } from '@/components/common/screens/QueryFallback';
import { SheetFrame } from '@/components/common/overlays/SheetFrame';
import { ReadingEditor } from '@/components/odometer/ReadingEditor';
import { useReadingFormSource } from '@/hooks/odometer/useReadingFormSource';
import type { StackScreenProps } from '../navigation/routes';

export function OdometerUpdateScreen({ route }: StackScreenProps<'OdometerUpdate'>): ReactNode {
  const { carId, readingId } = route.params;
  const query = useReadingFormSource(carId, readingId);
  return (
    <SheetFrame>
      {query.isSuccess ? (
        <ReadingEditor {...query.data} />
      ) : (
        <QueryFallback query={query} skeleton="form" />
      )}
    </SheetFrame>
  );
}
