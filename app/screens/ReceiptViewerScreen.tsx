import type { ReactNode } from 'react';

export function ReceiptViewerScreen(): ReactNode {
  return null;
}
