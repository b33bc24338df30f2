import type { ReactNode } from 'react';

export function DocumentListScreen(): ReactNode {
  return null;
}
