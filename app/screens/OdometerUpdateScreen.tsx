import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { QueryFallback } from '@/components/common/screens/QueryFallback';
import { SheetFrame } from '@/components/common/overlays/SheetFrame';
import { ReadingEditor } from '@/components/odometer/ReadingEditor';
import { useReadingFormSource } from '@/hooks/odometer/useReadingFormSource';
import type { StackScreenProps } from '../navigation/routes';

export function OdometerUpdateScreen({
  navigation,
  route,
}: StackScreenProps<'OdometerUpdate'>): ReactNode {
  const { carId, readingId } = route.params;
  const query = useReadingFormSource(carId, readingId);
  return (
    <SheetFrame onClose={() => navigation.goBack()}>
      <BottomSheetScrollView
        keyboardDismissMode="none"
        keyboardShouldPersistTaps="always"
        bounces={false}
      >
        {query.isSuccess ? (
          <ReadingEditor {...query.data} />
        ) : (
          <QueryFallback query={query} skeleton="form" />
        )}
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
