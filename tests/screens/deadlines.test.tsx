import { act, screen } from '@testing-library/react-native';
import { updateSettings } from '@/database/settings';
import { seedDocument } from '@/dev/scenarios/seedDocument';
import type { NotificationPermission } from '@/services/reminderScheduler';
import { createTestCar } from '../support/records';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
  renderScenario,
  waitForReminderCount,
} from '../support/renderApp';
import { createTestContext, type TestContext } from '../support/testContext';

async function renderWithPermission(scenario: string, permission: NotificationPermission) {
  const context = await createTestContext({ scenario });
  context.reminderScheduler.permission = permission;
  await renderApp(context);
  return context;
}

async function replaceExpiredDocument(): Promise<void> {
  await pressButton('Open document');
  await pressButton('Add replacement');
  await pressButton('Save document');
  await flushUpdates();
}

async function pressReminder({ reminderScheduler }: TestContext, reminderId?: string) {
  const [firstPendingId = ''] = reminderScheduler.pendingReminders.keys();
  act(() => reminderScheduler.emitPress(reminderId ?? firstPendingId));
  await flushUpdates();
}

it('returns Home to "All fine" once an expired document is replaced', async () => {
  await renderScenario('expired-document');

  await replaceExpiredDocument();
  await pressButton('Back');

  expect(await screen.findByText('Next up: insurance, 7 Jan 2028')).toBeOnTheScreen();
});

describe.each([
  { regionCode: 'US', promptButtonNames: [] },
  { regionCode: 'ES', promptButtonNames: [/Choose your province/, 'Dismiss this suggestion'] },
])('one owned car and nothing else, in $regionCode', ({ regionCode, promptButtonNames }) => {
  const LAUNCH_DATES = ['2027-01-08', '2027-08-08', '2037-01-08'];
  let context: TestContext;

  async function addOwnedCar(): Promise<void> {
    await renderApp(context);
    await pressButton('Add your first car');
    await enterText('Nickname', 'Clio');
    await enterText('Odometer today', '84200');
    await pressButton('Save car');
    await screen.findByText('Clio saved');
  }

  beforeEach(async () => {
    const locale = { languageTag: 'en', regionCode, currencyCode: null };
    context = await createTestContext({ locale });
  });

  it('shows "All fine" and no other prompt for ten years', async () => {
    const buttonNames = ['Settings', /^Clio · /, 'Log fill', 'Log cost', ...promptButtonNames];
    await addOwnedCar();

    for (const date of LAUNCH_DATES) {
      await relaunchApp(context, `${date}T10:00:00`);

      expect(await screen.findByRole('heading', { name: 'All fine' })).toBeOnTheScreen();
      expect(screen.getAllByRole('button')).toHaveLength(buttonNames.length);
      for (const name of buttonNames)
        expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('requests no permission and schedules no reminder for ten years', async () => {
    const systemRequests = [
      jest.spyOn(context.locationSource, 'requestPermission'),
      jest.spyOn(context.reminderScheduler, 'requestPermission'),
      jest.spyOn(context.reminderScheduler, 'scheduleReminder'),
    ];

    await addOwnedCar();
    // Android 12 and earlier grant the permission without a request.
    context.reminderScheduler.permission = 'granted';
    for (const date of LAUNCH_DATES) await relaunchApp(context, `${date}T10:00:00`);

    for (const request of systemRequests) expect(request).not.toHaveBeenCalled();
  });
});

describe('replacing an expired document', () => {
  beforeEach(async () => {
    const context = await createTestContext();
    createTestCar(context);
    const vanId = createTestCar(context, { name: 'Van' });
    await seedDocument(context, vanId, {
      kind: 'inspection',
      title: 'MOT',
      expiresAt: '2027-01-07',
    });
    await renderApp(context);
    await pressButton('Open document');
    await pressButton('Add replacement');
  });

  it('starts with the car, the title and a suggested date', async () => {
    expect(await screen.findByRole('button', { name: 'Belongs to, Van' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('MOT')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Expires, 7 Jan 2028' })).toBeOnTheScreen();
  });

  it('shows the new document after saving', async () => {
    await pressButton('Save document');

    expect(await screen.findByText('Valid until 7 Jan 2028')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  it('does not ask for permission at launch', async () => {
    const context = await renderScenario('all-fine');

    expect(context.reminderScheduler.permission).toBe('undetermined');
  });

  it('schedules the reminders of the first saved expiry date', async () => {
    const context = await renderScenario('expired-document');

    await replaceExpiredDocument();

    await waitForReminderCount(context, 3);
  });

  it('does not ask for permission while reminders are disabled', async () => {
    const context = await renderScenario('expired-document');
    updateSettings(context.database, { areRemindersEnabled: false });

    await replaceExpiredDocument();
    await screen.findByText('Valid until 7 Jan 2028');

    expect(context.reminderScheduler.permission).toBe('undetermined');
  });

  describe('when scheduling fails', () => {
    beforeEach(async () => {
      const { reminderScheduler } = await renderScenario('expired-document');
      jest.spyOn(reminderScheduler, 'scheduleReminder').mockRejectedValue(new Error('Unavailable'));
      await replaceExpiredDocument();
    });

    it('saves the document', async () => {
      expect(await screen.findByText('Valid until 7 Jan 2028')).toBeOnTheScreen();
    });

    it('reports the failure', async () => {
      expect(
        await screen.findByText('Saved, but its reminders could not be set'),
      ).toBeOnTheScreen();
    });
  });

  it('opens the document of a pressed reminder', async () => {
    await pressReminder(await renderWithPermission('all-fine', 'granted'));

    expect(await screen.findByText('Valid until 14 May 2027')).toBeOnTheScreen();
  });

  it('opens Car Detail for a pressed term reminder', async () => {
    const context = await renderWithPermission('rollover', 'granted');
    const reminderIds = [...context.reminderScheduler.pendingReminders.keys()];
    await pressReminder(
      context,
      reminderIds.find((id) => id.startsWith('term:')),
    );

    expect(await screen.findByRole('heading', { name: 'León' })).toBeOnTheScreen();
  });

  it('explains a pressed reminder whose document was deleted', async () => {
    await pressReminder(await renderScenario('all-fine'), 'document:deleted:7');

    expect(await screen.findByText('This document was deleted')).toBeOnTheScreen();
  });

  it('stays on Home for a pressed reminder whose car was deleted', async () => {
    await pressReminder(await renderScenario('all-fine'), 'term:deleted:7');

    expect(screen.getByRole('heading', { name: 'All fine' })).toBeOnTheScreen();
  });
});

describe('the Reminders switch', () => {
  it('cancels the reminders when turned off', async () => {
    const context = await renderWithPermission('all-fine', 'granted');
    await waitForReminderCount(context, 3);
    await pressButton('Settings');
    await screen.findByRole('switch', { name: 'Reminders', checked: true });

    await pressControl('switch', 'Reminders');

    await waitForReminderCount(context, 0);
  });

  it('schedules the reminders when turned on', async () => {
    const context = await renderScenario('all-fine');
    await pressButton('Settings');

    await pressControl('switch', 'Reminders');

    await waitForReminderCount(context, 3);
  });

  it('is off while the system permission is denied', async () => {
    await renderWithPermission('all-fine', 'denied');

    await pressButton('Settings');
    await screen.findByText('Notifications are off in your phone’s settings');

    expect(screen.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
  });

  it('offers the system settings when turned on without permission', async () => {
    const context = await renderWithPermission('all-fine', 'denied');
    await pressButton('Settings');

    await pressControl('switch', 'Reminders');
    await pressButton('Open settings');

    expect(context.externalApps.settingsOpenCount).toBe(1);
  });

  it('turns on when permission is granted in the system settings', async () => {
    const context = await renderWithPermission('all-fine', 'denied');
    await pressButton('Settings');

    context.reminderScheduler.permission = 'granted';
    act(() => context.systemEvents.emitForeground());

    await screen.findByRole('switch', { name: 'Reminders', checked: true });
    await waitForReminderCount(context, 3);
  });
});
