import notifee, {
  AuthorizationStatus,
  EventType,
  type InitialNotification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createMemoryFileStore } from '@/dev/fakes/memoryFileStore';
import type { FileStore } from '../fileStore';
import type { ReminderScheduler } from '../reminderScheduler';
import { createNotifeeReminderScheduler } from './notifeeReminderScheduler';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);

const REMINDER = {
  id: 'reminder-1',
  triggerAt: 1_900_000_000_000,
  title: 'Insurance',
  body: 'A <b> & B',
};
const NOTIFICATION = { id: 'reminder-1', data: { triggerAt: '1900000000000' } };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: NOTIFICATION } };

const mockNotifee = jest.mocked(notifee);
let fileStore: FileStore;
let scheduler: ReminderScheduler;

function mockAuthorization(authorizationStatus: AuthorizationStatus): void {
  const settings = { authorizationStatus } as NotificationSettings;
  mockNotifee.getNotificationSettings.mockResolvedValue(settings);
  mockNotifee.requestPermission.mockResolvedValue(settings);
}

function mockPlatform(name: 'ios' | 'android', version = 33): void {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

/** Returns an array that receives the ID of each pressed reminder. */
async function recordPresses(): Promise<string[]> {
  const reminderIds: string[] = [];
  scheduler.subscribeToPresses((reminderId) => reminderIds.push(reminderId));
  await new Promise(setImmediate);
  return reminderIds;
}

function emitForegroundEvent(event: typeof PRESS_EVENT): void {
  mockNotifee.onForegroundEvent.mock.lastCall?.[0](event);
}

async function emitBackgroundEvent(event: typeof PRESS_EVENT): Promise<void> {
  await mockNotifee.onBackgroundEvent.mock.lastCall?.[0](event);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPlatform('android');
  mockNotifee.getInitialNotification.mockResolvedValue(null);
  fileStore = createMemoryFileStore();
  scheduler = createNotifeeReminderScheduler(fileStore);
});

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ] as const)('maps %s to "%s" on iOS', async (statusName, expected) => {
    mockPlatform('ios');
    mockAuthorization(AuthorizationStatus[statusName]);
    expect(await scheduler.getPermission()).toBe(expected);
  });

  it('is undetermined before the first prompt on Android 13', async () => {
    mockAuthorization(AuthorizationStatus.DENIED);
    expect(await scheduler.getPermission()).toBe('undetermined');
  });

  it('is denied at the launch after a refused prompt on Android 13', async () => {
    mockAuthorization(AuthorizationStatus.DENIED);
    await scheduler.requestPermission();
    expect(await createNotifeeReminderScheduler(fileStore).getPermission()).toBe('denied');
  });

  it('is denied on Android 12, which has no prompt', async () => {
    mockPlatform('android', 32);
    mockAuthorization(AuthorizationStatus.DENIED);
    expect(await scheduler.getPermission()).toBe('denied');
  });
});

describe('scheduling', () => {
  async function scheduleReminder() {
    await scheduler.scheduleReminder(REMINDER, 'Avisos');
    const [notification, trigger] = mockNotifee.createTriggerNotification.mock.lastCall!;
    return { notification, trigger };
  }

  it('posts to a channel with channelName and the default sound', async () => {
    const { notification } = await scheduleReminder();
    expect(mockNotifee.createChannel.mock.calls).toEqual([
      [{ id: notification.android?.channelId, name: 'Avisos', sound: 'default' }],
    ]);
  });

  it('replaces the silent channel of version 1.0', async () => {
    const { notification } = await scheduleReminder();
    expect(mockNotifee.deleteChannel.mock.calls).toEqual([['reminders']]);
    expect(notification.android?.channelId).not.toBe('reminders');
  });

  it.each(['ios', 'android'] as const)('sets the default sound for %s', async (platformName) => {
    const { notification } = await scheduleReminder();
    expect(notification[platformName]?.sound).toBe('default');
  });

  it('drops a silent reminder that version 1.0 scheduled', async () => {
    const { trigger } = await scheduleReminder();
    mockNotifee.getTriggerNotifications.mockResolvedValue([
      { notification: NOTIFICATION, trigger },
    ]);
    expect(await scheduler.listPendingReminders()).toEqual([]);
    expect(mockNotifee.cancelTriggerNotification.mock.calls).toEqual([['reminder-1']]);
  });

  it('sets a timestamp trigger without an exact alarm', async () => {
    const { trigger } = await scheduleReminder();
    expect(trigger).toEqual({ type: 0, timestamp: 1_900_000_000_000 });
  });

  it('sets the press action that opens the app', async () => {
    const { notification } = await scheduleReminder();
    expect(notification.android?.pressAction).toEqual({ id: 'default' });
  });

  it.each([
    ['android', 'A &lt;b> &amp; B'],
    ['ios', 'A <b> & B'],
  ] as const)('shows markup as text on %s', async (platformName, expectedBody) => {
    mockPlatform(platformName);
    const { notification } = await scheduleReminder();
    expect(notification.body).toBe(expectedBody);
  });

  it('lists a reminder as it was scheduled', async () => {
    mockNotifee.getTriggerNotifications.mockResolvedValue([await scheduleReminder()]);
    expect(await scheduler.listPendingReminders()).toEqual([REMINDER]);
  });

  it('cancels all pending and delivered notifications', async () => {
    await scheduler.cancelAllReminders();
    expect(mockNotifee.cancelAllNotifications.mock.calls).toEqual([[]]);
  });
});

describe('presses', () => {
  it('reports a press in the foreground', async () => {
    const reminderIds = await recordPresses();
    emitForegroundEvent(PRESS_EVENT);
    expect(reminderIds).toEqual(['reminder-1']);
  });

  it('reports a press in the background', async () => {
    const reminderIds = await recordPresses();
    await emitBackgroundEvent(PRESS_EVENT);
    expect(reminderIds).toEqual(['reminder-1']);
  });

  it('reports a press that preceded the subscription', async () => {
    emitForegroundEvent(PRESS_EVENT);
    expect(await recordPresses()).toEqual(['reminder-1']);
  });

  it('ignores a dismissal', async () => {
    emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DISMISSED });
    expect(await recordPresses()).toEqual([]);
  });

  describe('at an Android cold start', () => {
    beforeEach(() => {
      mockNotifee.getInitialNotification.mockResolvedValue({
        notification: NOTIFICATION,
        pressAction: { id: 'default' },
      } satisfies InitialNotification);
    });

    it('reports the initial notification', async () => {
      expect(await recordPresses()).toEqual(['reminder-1']);
    });

    it('reports the press once when it also arrives as an event', async () => {
      await emitBackgroundEvent(PRESS_EVENT);
      expect(await recordPresses()).toEqual(['reminder-1']);
    });

    it('does not repeat the press for a later subscriber', async () => {
      await recordPresses();
      expect(await recordPresses()).toEqual([]);
    });
  });
});
