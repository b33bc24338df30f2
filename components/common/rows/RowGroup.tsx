import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  // Each divider overlaps the row above. The first is clipped, and a row that renders nothing adds none.
  return (
    <Card className="px-4 py-0.5">
      <View className="overflow-hidden">
        {Children.map(children, (row) =>
          row ? <View className="-mt-px border-t border-border">{row}</View> : null,
        )}
        <View className="-mt-px h-px bg-surface" />
      </View>
    </Card>
  );
}
