import type { ReactNode } from 'react';

export function TermRatesScreen(): ReactNode {
  return null;
}
