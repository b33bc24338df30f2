/** The only module with colour literals. Tailwind, icons, charts and navigation read from it. */

const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E9EEF4',
  borderStrong: '#CBD5E1',
  onSurface: '#0F172A',
  onSurfaceVariant: '#5B6B82',
  primary: '#0F172A',
  onPrimary: '#FFD700',
  header: '#FFD700',
  headerHighlight: '#FFDF33',
  onHeader: '#0F172A',
  onHeaderVariant: '#4B4720',
  success: '#047857',
  successBackground: '#D1FAE5',
  warning: '#92400E',
  warningBackground: '#FEF3C7',
  danger: '#BE123C',
  dangerBackground: '#FFE4E6',
  gradientBorder: '#0F172A',
};

const darkColors: typeof lightColors = {
  background: '#020617',
  surface: '#0F172A',
  surfaceMuted: '#1E293B',
  border: '#1E293B',
  borderStrong: '#334155',
  onSurface: '#F8FAFC',
  onSurfaceVariant: '#94A3B8',
  primary: '#FFD700',
  onPrimary: '#0F172A',
  header: '#1E293B',
  headerHighlight: '#283244',
  onHeader: '#FFD700',
  onHeaderVariant: '#CBD5E1',
  success: '#6EE7B7',
  successBackground: '#064E3B',
  warning: '#FCD34D',
  warningBackground: '#451A03',
  danger: '#FDA4AF',
  dangerBackground: '#4C0519',
  gradientBorder: '#283548',
};

/** Colours that are the same in both themes. */
export const FIXED_COLORS = {
  accent: '#FFD700',
  onAccent: '#0F172A',
  destructive: '#BE123C',
  scrim: '#020617B3',
  gradientStart: '#0F172A',
  gradientEnd: '#1E293B',
  gradientLine: '#334155',
  onGradient: '#FFFFFF',
  onGradientVariant: '#94A3B8',
  onGradientDanger: '#FDA4AF',
  ahead: '#34D399',
  aheadText: '#6EE7B7',
  aheadBackground: '#153B3D',
  behind: '#F97316',
  behindText: '#FDBA74',
  behindBackground: '#3F2F2D',
};

export const THEME_COLORS = { light: lightColors, dark: darkColors };

export type ColorName = keyof typeof lightColors | keyof typeof FIXED_COLORS;

/** Icon tile and chart colours. */
export const TINTS = {
  gold: '#CA8A04',
  blue: '#3B82F6',
  green: '#10B981',
  violet: '#8B5CF6',
  orange: '#F97316',
  cyan: '#06B6D4',
  slate: '#64748B',
  pink: '#EC4899',
  red: '#E11D48',
};

export type TintName = keyof typeof TINTS;

/** Appended to a tint to give its translucent background. */
export const TINT_BACKGROUND_ALPHA = '26';

export const PAINT_COLORS = {
  white: '#F4F6F9',
  silver: '#B4BECC',
  grey: '#69727F',
  black: '#21252D',
  navy: '#1E3A8A',
  blue: '#2F7BEA',
  teal: '#0D9488',
  green: '#2F7D3B',
  yellow: '#F5B50A',
  orange: '#EA660C',
  red: '#DC2626',
  brown: '#8A5A3B',
};

/** The unpainted parts of a car drawing. */
export const CAR_COLORS = {
  shade: '#020617',
  highlight: '#FFFFFF',
  outline: '#7C8AA0',
  trim: '#141A26',
  glassTop: '#41597F',
  glassBottom: '#16213A',
  tyre: '#0B1120',
  tyreEdge: '#475569',
  rim: '#DCE3EC',
  rimRecess: '#273244',
  headlight: '#FFF7CC',
  tailLight: '#B3121F',
};

export const SHADOWS = {
  card: { boxShadow: '0 6px 16px #0F172A0A' },
  raised: { boxShadow: '0 10px 20px #0F172A29' },
};

/** One family per weight: a weight on a custom font falls back to the system font. */
export const FONT_FAMILIES = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  black: 'Inter_900Black',
  figure: 'Inter_900Black_Italic',
};

export const RADII = { field: 18, button: 22, card: 28, gradient: 32 };

export const SCREEN_PADDING = 20;
export const MAX_CONTENT_WIDTH = 600;
export const MAX_FONT_SCALE = 2;
