import { act, screen, waitFor } from '@testing-library/react-native';
import { upsertDismissal } from '@/database/dismissals';
import { updateSettings } from '@/database/settings';
import { seedDocument } from '@/dev/scenarios/seedDocument';
import type { NotificationPermission } from '@/services/reminderScheduler';
import { createJpegBytes, createPdfBytes } from '../support/attachments';
import { createTestCar, createTestEntry } from '../support/records';
import {
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderScenario,
  selectDate,
} from '../support/renderApp';
import { readStoredState } from '../support/storedState';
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
  await selectDate('Expires', '2028-01-07');
  await pressButton('Save document');
  await flushUpdates();
}

function waitForReminderCount({ reminderScheduler }: TestContext, count: number): Promise<void> {
  return waitFor(() => expect(reminderScheduler.pendingReminders.size).toBe(count));
}

async function pressReminder({ reminderScheduler }: TestContext, reminderId?: string) {
  const [firstPendingId = ''] = reminderScheduler.pendingReminders.keys();
  act(() => reminderScheduler.emitPress(reminderId ?? firstPendingId));
  await flushUpdates();
}

it('check 6: an insurance that expired yesterday is the item shown and cannot be snoozed', async () => {
  await renderScenario('expired-document');

  expect(await screen.findByText('Clio insurance has expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Snooze 7 days' })).toBeNull();
});

it('check 12: deleting a car removes its entries, documents, files and reminders', async () => {
  const context = await createTestContext();
  const emptyState = readStoredState(context);
  const carId = createTestCar(context);
  await context.fileStore.writeBytes('attachments/receipt.jpg', createJpegBytes());
  createTestEntry(context, carId, { odometer: 10_500, receiptPath: 'attachments/receipt.jpg' });
  await seedDocument(context, carId, { expiresAt: '2027-05-14', fileContents: [createPdfBytes()] });
  upsertDismissal(context.database, { itemKey: 'item', carId, until: '2027-01-15' });
  context.reminderScheduler.permission = 'granted';
  await renderApp(context);
  await waitForReminderCount(context, 3);

  await openTab('Garage');
  await pressButton(/Clio/);
  await pressButton('Edit, archive or delete');
  await pressButton('Delete');
  await pressButton('Delete car');

  await waitForReminderCount(context, 0);
  expect(readStoredState(context)).toEqual(emptyState);
});

it('returns Home to "All fine" once an expired document is replaced', async () => {
  await renderScenario('expired-document');

  await replaceExpiredDocument();
  await pressButton('Back');

  expect(await screen.findByText('Next up: insurance, 7 Jan 2028')).toBeOnTheScreen();
});

describe('reminders', () => {
  it('does not ask for permission at launch', async () => {
    const context = await renderScenario('all-fine');

    expect(context.reminderScheduler.permission).toBe('undetermined');
  });

  it('asks for permission and schedules when the first date is saved', async () => {
    const context = await renderScenario('expired-document');

    await replaceExpiredDocument();

    await waitForReminderCount(context, 3);
  });

  it('does not ask for permission while reminders are disabled', async () => {
    const context = await renderScenario('expired-document');
    updateSettings(context.database, { areRemindersEnabled: false });

    await replaceExpiredDocument();
    await screen.findByText('Replaced');

    expect(context.reminderScheduler.permission).toBe('undetermined');
  });

  it('saves the document and reports a scheduling failure', async () => {
    const { reminderScheduler } = await renderScenario('expired-document');
    jest.spyOn(reminderScheduler, 'scheduleReminder').mockRejectedValue(new Error('Unavailable'));

    await replaceExpiredDocument();

    expect(await screen.findByText('Replaced')).toBeOnTheScreen();
    expect(await screen.findByText('Saved, but its reminders could not be set')).toBeOnTheScreen();
  });

  it('opens the document of a pressed reminder', async () => {
    await pressReminder(await renderWithPermission('all-fine', 'granted'));

    expect(await screen.findByText('Valid until 14 May 2027')).toBeOnTheScreen();
  });

  it('opens Car Detail for a pressed term reminder', async () => {
    await pressReminder(await renderWithPermission('rollover', 'granted'));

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

  it('asks for permission and schedules when turned on', async () => {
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

  it('follows a permission granted in the system settings', async () => {
    const context = await renderWithPermission('all-fine', 'denied');
    await pressButton('Settings');

    context.reminderScheduler.permission = 'granted';
    act(() => context.systemEvents.emitForeground());

    await screen.findByRole('switch', { name: 'Reminders', checked: true });
    await waitForReminderCount(context, 3);
  });
});
