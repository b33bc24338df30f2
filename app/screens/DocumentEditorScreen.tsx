import type { ReactNode } from 'react';

export function DocumentEditorScreen(): ReactNode {
  return null;
}
