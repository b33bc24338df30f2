import type { ReactNode } from 'react';

export function ReminderCoordinator(): ReactNode {
  return null;
}
