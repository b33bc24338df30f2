import type { ComponentProps, ReactNode } from 'react';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { Icon } from './Icon';

const MAX_ICON_SCALE = 1.5;

interface InlineIconProps extends ComponentProps<typeof Icon> {
  size: number;
}

/** An icon beside a label. It grows with the system's text size. */
export function InlineIcon({ size, ...iconProps }: InlineIconProps): ReactNode {
  const { fontScale } = useLayoutMetrics();
  return <Icon size={Math.round(size * Math.min(fontScale, MAX_ICON_SCALE))} {...iconProps} />;
}
