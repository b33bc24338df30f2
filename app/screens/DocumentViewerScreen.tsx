import type { ReactNode } from 'react';

export function DocumentViewerScreen(): ReactNode {
  return null;
}
