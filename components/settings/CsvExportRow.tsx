import type { ReactNode } from 'react';

export function CsvExportRow(): ReactNode {
  return null;
}
