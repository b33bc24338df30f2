import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

/** Lays fields out in equal columns, or stacks them on a compact screen. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const { isCompact } = useLayoutMetrics();
  return (
    <View className={isCompact ? 'gap-3' : 'flex-row gap-2.5'}>
      {Children.map(children, (field) =>
        field ? <View className={isCompact ? '' : 'flex-1'}>{field}</View> : null,
      )}
    </View>
  );
}
