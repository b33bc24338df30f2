import { updateSettings } from '@/database/settings';
import type { NotificationPermission } from '@/services/reminderScheduler';
import type { AppContext } from '../appContext';

/** The setting is stored even after a denial, so that granting permission later is sufficient. */
export async function enableReminders(context: AppContext): Promise<NotificationPermission> {
  const permission = await context.reminderScheduler.requestPermission();
  updateSettings(context.database, { areRemindersEnabled: true });
  return permission;
}
