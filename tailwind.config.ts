import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { FIXED_COLORS, FONT_FAMILIES, RADII, THEME_COLORS } from './constants/tokens';

function mapTokens<Value>(
  tokens: Record<string, Value>,
  mapEntry: (name: string, value: Value) => [string, string],
): Record<string, string> {
  return Object.fromEntries(Object.entries(tokens).map(([name, value]) => mapEntry(name, value)));
}

function toCssVariables(colors: Record<string, string>): Record<string, string> {
  return mapTokens(colors, (name, color) => [`--${name}`, color]);
}

export default {
  content: {
    relative: true,
    files: ['./{app,components,context}/**/*.{ts,tsx}', './services/device/**/*.tsx'],
  },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's declaration file is not a module.
  presets: [require('nativewind/preset') as Config],
  theme: {
    colors: {
      transparent: 'transparent',
      ...FIXED_COLORS,
      ...mapTokens(THEME_COLORS.light, (name) => [name, `var(--${name})`]),
    },
    fontFamily: mapTokens(FONT_FAMILIES, (name, family) => [`inter-${name}`, family]),
    extend: { borderRadius: mapTokens(RADII, (name, radius) => [name, `${radius}px`]) },
  },
  plugins: [
    plugin((api) => {
      api.addBase({
        ':root': toCssVariables(THEME_COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(THEME_COLORS.dark) },
      });
    }),
  ],
} satisfies Config;
