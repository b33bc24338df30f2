import type { ReactNode } from 'react';

export function CostSeriesEditorScreen(): ReactNode {
  return null;
}
