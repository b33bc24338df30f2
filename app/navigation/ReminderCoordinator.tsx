import type { ReactNode } from 'react';
import { useReminderPresses } from '@/hooks/reminders/useReminderPresses';
import { useReminderSync } from '@/hooks/reminders/useReminderSync';

/** Keeps reminders scheduled and opens the record of a pressed one. */
export function ReminderCoordinator(): ReactNode {
  useReminderSync();
  useReminderPresses();
  return null;
}
