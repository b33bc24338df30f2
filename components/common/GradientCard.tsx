import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { FIXED_COLORS, RADII, SHADOWS } from '@/constants/tokens';

/** The card's horizontal padding and border, both sides together. */
export const GRADIENT_CARD_INSET = 42;

const GRADIENT_COLORS = [FIXED_COLORS.gradientStart, FIXED_COLORS.gradientEnd] as const;

/** A slate card that is dark in both themes. Its text uses the `onGradient` colours. */
export function GradientCard({ className = '', children, ...viewProps }: ViewProps): ReactNode {
  return (
    <View
      className={`rounded-gradient border border-gradientBorder bg-gradientStart p-5 ${className}`}
      style={SHADOWS.raised}
      {...viewProps}
    >
      <LinearGradient
        colors={GRADIENT_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[StyleSheet.absoluteFill, { borderRadius: RADII.gradient - 1 }]}
      />
      {children}
    </View>
  );
}
