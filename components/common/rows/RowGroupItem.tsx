import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

interface RowGroupItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a `RowGroup` card, for virtualized lists. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactNode {
  const topClasses = isFirst ? 'rounded-t-card border-t pt-0.5' : '';
  const bottomClasses = isLast ? 'rounded-b-card border-b pb-0.5' : '';
  return (
    <View className={`border-x border-border bg-surface px-4 ${topClasses} ${bottomClasses}`}>
      {children}
      {isLast ? null : (
        <>
          <View className="h-px bg-border" />
          {/* Covers the gap of up to one point that FlashList leaves between rows. */}
          <View className="absolute inset-x-0 -bottom-px h-px bg-surface" />
        </>
      )}
    </View>
  );
}
