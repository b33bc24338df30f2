import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { SheetFrame } from '@/components/common/overlays/SheetFrame';
import { QueryFallback } from '@/components/common/screens/QueryFallback';
import { CarAmountEditor } from '@/components/costs/CarAmountEditor';
import { useOutcomeFormSource } from '@/hooks/outcomes/useOutcomeFormSource';
import type { StackScreenProps } from '../navigation/routes';

export function CarAmountEditorScreen({
  navigation,
  route,
}: StackScreenProps<'CarAmountEditor'>): ReactNode {
  const query = useOutcomeFormSource(route.params.carId);
  return (
    <SheetFrame onClose={() => navigation.goBack()}>
      <BottomSheetScrollView
        keyboardDismissMode="none"
        keyboardShouldPersistTaps="always"
        bounces={false}
      >
        {query.isSuccess ? (
          <CarAmountEditor {...query.data} field={route.params.field} />
        ) : (
          <QueryFallback query={query} skeleton="form" />
        )}
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
