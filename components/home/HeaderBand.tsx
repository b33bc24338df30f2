import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

/** The gold band. Its negative margin lets the next card overlap it. */
export function HeaderBand({ children }: PropsWithChildren): ReactNode {
  const { horizontalPadding, topPadding } = useLayoutMetrics();
  return (
    <View
      className="-mb-10 overflow-hidden rounded-b-[40px] bg-header pb-10"
      style={{ paddingTop: topPadding, paddingHorizontal: horizontalPadding }}
    >
      <View className="absolute -right-12 -top-16 h-[220px] w-[220px] rounded-full bg-headerHighlight" />
      {children}
    </View>
  );
}
