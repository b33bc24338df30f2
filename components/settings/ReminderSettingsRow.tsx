import type { ReactNode } from 'react';

export function ReminderSettingsRow(): ReactNode {
  return null;
}
