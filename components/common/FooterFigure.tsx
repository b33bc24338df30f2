import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface FooterFigureProps extends PropsWithChildren {
  label: string;
}

/** A labelled figure in a `GradientCardFooter`. */
export function FooterFigure({ label, children }: FooterFigureProps): ReactNode {
  return (
    <View accessible>
      <AppText variant="overline" color="onGradientVariant">
        {label}
      </AppText>
      <AppText variant="rowFigure" color="onGradient">
        {children}
      </AppText>
    </View>
  );
}
