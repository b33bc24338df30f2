import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { FIXED_COLORS, THEME_COLORS, TINTS } from '@/constants/tokens';

const LIGHT_COLORS = { ...FIXED_COLORS, ...TINTS, ...THEME_COLORS.light };
const DARK_COLORS = { ...FIXED_COLORS, ...TINTS, ...THEME_COLORS.dark };

export const ColorContext = createContext(LIGHT_COLORS);

/** Subscribes to the system theme once, instead of once per text and icon. */
export function ColorProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <ColorContext value={colors}>{children}</ColorContext>;
}
