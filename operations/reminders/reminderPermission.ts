import { selectSettings, updateSettings } from '@/database/settings';
import type { NotificationPermission } from '@/services/reminderScheduler';
import type { AppContext } from '../appContext';

/** Prompts unless reminders are disabled or the user has already answered. */
export async function requestInitialPermission({
  database,
  reminderScheduler,
}: AppContext): Promise<void> {
  if (!selectSettings(database).areRemindersEnabled) return;
  const permission = await reminderScheduler.getPermission();
  if (permission === 'undetermined') await reminderScheduler.requestPermission();
}

/** The setting is stored even after a denial, so that granting permission later is sufficient. */
export async function enableReminders(context: AppContext): Promise<NotificationPermission> {
  const permission = await context.reminderScheduler.requestPermission();
  updateSettings(context.database, { areRemindersEnabled: true });
  return permission;
}

/** True when reminders are enabled in the app and denied by the system. */
export async function areRemindersBlocked({
  database,
  reminderScheduler,
}: AppContext): Promise<boolean> {
  if (!selectSettings(database).areRemindersEnabled) return false;
  return (await reminderScheduler.getPermission()) === 'denied';
}
