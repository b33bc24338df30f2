import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

interface FieldRowProps extends PropsWithChildren {
  /** Relative column widths. They are equal by default. */
  columnWeights?: number[];
}

/** Lays fields out in columns, or stacks them on a compact screen. */
export function FieldRow({ columnWeights = [], children }: FieldRowProps): ReactNode {
  const { isCompact } = useLayoutMetrics();
  return (
    <View className={isCompact ? 'gap-3' : 'flex-row gap-2.5'}>
      {Children.map(children, (field, index) =>
        field ? (
          <View style={isCompact ? undefined : { flex: columnWeights[index] ?? 1 }}>{field}</View>
        ) : null,
      )}
    </View>
  );
}
