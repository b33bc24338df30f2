export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledReminder {
  /** Stable across launches. A press reports it back. */
  id: string;
  /** Epoch milliseconds. */
  triggerAt: number;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  getPermission: () => Promise<NotificationPermission>;
  /** Prompts if the system still allows it. */
  requestPermission: () => Promise<NotificationPermission>;
  listPendingReminders: () => Promise<ScheduledReminder[]>;
  /**
   * Replaces a pending reminder with the same ID. `channelName` labels the Android channel.
   * Rejects when `triggerAt` is in the past or 50 reminders are pending.
   */
  scheduleReminder: (reminder: ScheduledReminder, channelName: string) => Promise<void>;
  cancelReminder: (reminderId: string) => Promise<void>;
  /** Cancels pending reminders and removes delivered ones. */
  cancelAllReminders: () => Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses: (listener: (reminderId: string) => void) => () => void;
}
