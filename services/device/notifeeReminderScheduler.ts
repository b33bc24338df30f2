import notifee, {
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { TINTS } from '@/constants/tokens';
import type { FileStore } from '../fileStore';
import type {
  NotificationPermission,
  ReminderScheduler,
  ScheduledReminder,
} from '../reminderScheduler';
import { observePresses } from './notifeePresses';

const CHANNEL_ID = 'reminders-with-sound';
/** Version 1.0 created this channel without a sound, and Android does not let an app add one. */
const SILENT_CHANNEL_ID = 'reminders';
const PROMPT_MARKER_PATH = 'permissions/notifications-requested';
const MIN_PROMPT_API_LEVEL = 33;

/** Notifee renders the title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function toNotification({ id, triggerAt, title, body }: ScheduledReminder): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { triggerAt: String(triggerAt), title, body, channelId: CHANNEL_ID },
    ios: { sound: 'default' },
    android: {
      channelId: CHANNEL_ID,
      // Android 7 has no channels.
      sound: 'default',
      // The drawable that plugins/withNotificationIcon.ts adds.
      smallIcon: 'notification_icon',
      color: TINTS.gold,
      pressAction: { id: 'default' },
    },
  };
}

/** False for a notification that version 1.0 scheduled. */
function hasSound({ data }: Notification): boolean {
  return data?.channelId === CHANNEL_ID;
}

function toReminder({ id = '', data }: Notification): ScheduledReminder {
  const { triggerAt, title, body } = data as Record<'triggerAt' | 'title' | 'body', string>;
  return { id, triggerAt: Number(triggerAt), title, body };
}

export function createNotifeeReminderScheduler(fileStore: FileStore): ReminderScheduler {
  /** Android reports "denied" before its first prompt too, so a marker file records the prompt. */
  function isAndroidPromptPending(): boolean {
    const hasPrompt = Platform.OS === 'android' && Platform.Version >= MIN_PROMPT_API_LEVEL;
    return hasPrompt && fileStore.getSize(PROMPT_MARKER_PATH) === null;
  }

  function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
    return isAndroidPromptPending() ? 'undetermined' : 'denied';
  }

  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    async requestPermission() {
      const settings = await notifee.requestPermission();
      if (isAndroidPromptPending()) {
        await fileStore.writeBytes(PROMPT_MARKER_PATH, Uint8Array.of(1));
      }
      return toPermission(settings);
    },
    async listPendingReminders() {
      const pending = await notifee.getTriggerNotifications();
      const reminders: ScheduledReminder[] = [];
      for (const { notification } of pending) {
        const reminder = toReminder(notification);
        // A silent reminder is dropped, so that reconciliation schedules it again.
        if (hasSound(notification)) reminders.push(reminder);
        else await notifee.cancelTriggerNotification(reminder.id);
      }
      return reminders;
    },
    async scheduleReminder(reminder, channelName) {
      await notifee.deleteChannel(SILENT_CHANNEL_ID);
      await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
      // Without `alarmManager`, Android uses WorkManager, which needs no exact alarm permission.
      await notifee.createTriggerNotification(toNotification(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.triggerAt,
      });
    },
    cancelReminder: (reminderId) => notifee.cancelTriggerNotification(reminderId),
    cancelAllReminders: () => notifee.cancelAllNotifications(),
    subscribeToPresses: observePresses(),
  };
}
