import type { ReactNode } from 'react';

export function RegionSettings(): ReactNode {
  return null;
}
