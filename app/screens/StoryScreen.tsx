import type { ReactNode } from 'react';

export function StoryScreen(): ReactNode {
  return null;
}
