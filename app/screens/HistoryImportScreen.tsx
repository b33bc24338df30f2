import type { ReactNode } from 'react';

export function HistoryImportScreen(): ReactNode {
  return null;
}
