import type { ReactNode } from 'react';
import { SheetFrame } from '@/components/common/overlays/SheetFrame';
import { QueryFallback } from '@/components/common/screens/QueryFallback';
import { CarAmountEditor } from '@/components/costs/CarAmountEditor';
import { useOutcomeFormSource } from '@/hooks/outcomes/useOutcomeFormSource';
import type { StackScreenProps } from '../navigation/routes';

export function CarAmountEditorScreen({ route }: StackScreenProps<'CarAmountEditor'>): ReactNode {
  const query = useOutcomeFormSource(route.params.carId);
  return (
    <SheetFrame>
      {query.isSuccess ? (
        <CarAmountEditor {...query.data} field={route.params.field} />
      ) : (
        <QueryFallback query={query} skeleton="form" />
      )}
    </SheetFrame>
  );
}
