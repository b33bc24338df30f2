import type { ReactNode } from 'react';

export function ServiceIntervalEditorScreen(): ReactNode {
  return null;
}
