import type { ReactNode } from 'react';

export function TermEndScreen(): ReactNode {
  return null;
}
