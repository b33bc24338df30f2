import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { FIXED_COLORS, THEME_COLORS, TINTS } from '@/constants/tokens';

const LIGHT_COLORS = { ...FIXED_COLORS, ...TINTS, ...THEME_COLORS.light };
const DARK_COLORS = { ...FIXED_COLORS, ...TINTS, ...THEME_COLORS.dark };

const DARK_VARIABLES = vars(THEME_COLORS.dark);

export const ColorContext = createContext(LIGHT_COLORS);

/** Subscribes to the system theme once, instead of once per text and icon. */
export function ColorProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <ColorContext value={colors}>{children}</ColorContext>;
}

/** Applies the dark theme to a screen, whatever the system theme is. */
export function DarkThemeScope({ children }: PropsWithChildren): ReactNode {
  return (
    <ColorContext value={DARK_COLORS}>
      <View className="flex-1" style={DARK_VARIABLES}>
        {children}
      </View>
    </ColorContext>
  );
}
