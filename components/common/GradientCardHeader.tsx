import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface GradientCardHeaderProps extends PropsWithChildren {
  overline: string;
}

/** An overline, with a chip or control at the right edge. */
export function GradientCardHeader({ overline, children }: GradientCardHeaderProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <AppText variant="overline" color="onGradientVariant" className="max-w-full">
        {overline}
      </AppText>
      {children}
    </View>
  );
}
