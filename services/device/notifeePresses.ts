import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { ReminderScheduler } from '../reminderScheduler';

/** Starts listening at once, and keeps a press that precedes the first subscriber for it. */
export function observePresses(): ReminderScheduler['subscribeToPresses'] {
  const listeners = new Set<(reminderId: string) => void>();
  let bufferedReminderId: string | null = null;
  let lastPressKey: string | null = null;

  function reportPress(notification: Notification | undefined): void {
    if (!notification?.id) return;
    const reminderId = notification.id;
    // Android reports a cold-start press both as an event and as the initial notification.
    const pressKey = JSON.stringify([reminderId, notification.data?.triggerAt]);
    if (pressKey === lastPressKey) return;
    lastPressKey = pressKey;
    if (listeners.size === 0) bufferedReminderId = reminderId;
    listeners.forEach((listener) => listener(reminderId));
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return (listener) => {
    listeners.add(listener);
    if (bufferedReminderId !== null) listener(bufferedReminderId);
    bufferedReminderId = null;
    // iOS delivers a cold-start press as a foreground event.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
    }
    return () => void listeners.delete(listener);
  };
}
