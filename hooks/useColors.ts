import { use } from 'react';
import type { ColorName, TintName } from '@/constants/tokens';
import { ColorContext } from '@/context/ColorProvider';

/** Returns the current theme's colours, for props that take no class name. */
export function useColors(): Record<ColorName | TintName, string> {
  return use(ColorContext);
}
