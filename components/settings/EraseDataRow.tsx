import type { ReactNode } from 'react';

export function EraseDataRow(): ReactNode {
  return null;
}
