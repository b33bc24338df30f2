import type { ReactNode } from 'react';

export function AllowancePlanScreen(): ReactNode {
  return null;
}
