/** `ahead`, `behind` and `slate` are for gradient cards; the others are for surfaces. */
export const STATUS_TONES = {
  neutral: { background: 'bg-surfaceMuted', color: 'onSurfaceVariant' },
  success: { background: 'bg-successBackground', color: 'success' },
  warning: { background: 'bg-warningBackground', color: 'warning' },
  danger: { background: 'bg-dangerBackground', color: 'danger' },
  ahead: { background: 'bg-aheadBackground', color: 'aheadText' },
  behind: { background: 'bg-behindBackground', color: 'behindText' },
  slate: { background: 'bg-gradientLine', color: 'onGradient' },
} as const;

export type StatusTone = keyof typeof STATUS_TONES;
