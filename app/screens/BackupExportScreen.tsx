import type { ReactNode } from 'react';

export function BackupExportScreen(): ReactNode {
  return null;
}
