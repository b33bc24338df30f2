import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

export function GradientCardFooter({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="mt-3 flex-row flex-wrap items-center justify-between gap-2 border-t border-gradientLine/60 pt-3">
      {children}
    </View>
  );
}
