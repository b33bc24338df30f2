import { useColorScheme } from 'react-native';
import { FIXED_COLORS, THEME_COLORS, type ColorName } from '@/constants/tokens';

const LIGHT_COLORS = { ...FIXED_COLORS, ...THEME_COLORS.light };
const DARK_COLORS = { ...FIXED_COLORS, ...THEME_COLORS.dark };

/** Returns the current theme's colours, for props that take no class name. */
export function useColors(): Record<ColorName, string> {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
