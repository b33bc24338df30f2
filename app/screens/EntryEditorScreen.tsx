import type { ReactNode } from 'react';

export function EntryEditorScreen(): ReactNode {
  return null;
}
