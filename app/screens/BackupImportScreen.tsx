import type { ReactNode } from 'react';

export function BackupImportScreen(): ReactNode {
  return null;
}
