import type {
  NotificationPermission,
  ReminderScheduler,
  ScheduledReminder,
} from '@/services/reminderScheduler';
import type { Clock } from '@/services/system';
import { createListenerSet } from './listenerSet';

const MAX_PENDING_COUNT = 50;

export interface FakeReminderScheduler extends ReminderScheduler {
  pendingReminders: Map<string, ScheduledReminder>;
  permission: NotificationPermission;
  emitPress: (reminderId: string) => void;
}

export function createFakeReminderScheduler(clock: Clock): FakeReminderScheduler {
  const pendingReminders = new Map<string, ScheduledReminder>();
  const pressListeners = createListenerSet<[string]>();
  const scheduler: FakeReminderScheduler = {
    pendingReminders,
    permission: 'undetermined',
    emitPress: pressListeners.emit,
    subscribeToPresses: pressListeners.subscribe,
    getPermission: async () => scheduler.permission,
    async requestPermission() {
      if (scheduler.permission === 'undetermined') scheduler.permission = 'granted';
      return scheduler.permission;
    },
    listPendingReminders: async () => [...pendingReminders.values()],
    async scheduleReminder(reminder) {
      if (reminder.triggerAt <= clock.getTime())
        throw new Error(`triggerAt is in the past: ${reminder.triggerAt}`);
      if (!pendingReminders.has(reminder.id) && pendingReminders.size >= MAX_PENDING_COUNT) {
        throw new Error(`Pending reminder limit reached: ${MAX_PENDING_COUNT}`);
      }
      pendingReminders.set(reminder.id, reminder);
    },
    async cancelReminder(reminderId) {
      pendingReminders.delete(reminderId);
    },
    cancelAllReminders: async () => pendingReminders.clear(),
  };
  return scheduler;
}
