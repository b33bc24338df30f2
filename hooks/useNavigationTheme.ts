import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useColorScheme } from 'react-native';
import { useColors } from './useColors';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    dark: useColorScheme() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.border,
      notification: colors.accent,
    },
  };
}
