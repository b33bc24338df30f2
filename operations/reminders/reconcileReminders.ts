import type { TFunction } from 'i18next';
import { selectAttentionInput } from '@/database/views/attention';
import { selectSettings } from '@/database/settings';
import { listDeadlines, planReminders, type Deadline } from '@/domain/reminders/reminder';
import type { ScheduledReminder } from '@/services/reminderScheduler';
import { createDateFormatters } from '@/utils/dateFormat';
import { formatDocumentSubject } from '@/utils/documents/documentText';
import { formatJobNames } from '@/utils/schedules/jobNames';
import { getToday, type AppContext } from '../appContext';

export function readDeadlines(context: AppContext): Deadline[] {
  const today = getToday(context);
  return listDeadlines(selectAttentionInput(context.database, today), today);
}

/** The text appears on the lock screen, so it holds no VIN, title, note or amount. */
function listExpectedReminders(context: AppContext, t: TFunction): ScheduledReminder[] {
  const formatters = createDateFormatters(context.locale.languageTag, getToday(context));
  const reminders = planReminders(readDeadlines(context), context.clock.getTime());
  return reminders.map(({ id, triggerAt, leadDays, deadline }) => ({
    id,
    triggerAt,
    title: t(`reminders.${deadline.subject}.title`, {
      count: leadDays,
      car: deadline.carName,
      jobs: formatJobNames(deadline.jobKeys ?? [], t),
      document:
        deadline.documentKind &&
        formatDocumentSubject({ kind: deadline.documentKind }, deadline.carName, t),
    }),
    body: t(`reminders.${deadline.subject}.body`, {
      date: formatters.formatCalendarDate(deadline.date, 'dayMonthYear'),
    }),
  }));
}

function areRemindersEqual(first: ScheduledReminder, second: ScheduledReminder): boolean {
  return (
    first.id === second.id &&
    first.triggerAt === second.triggerAt &&
    first.title === second.title &&
    first.body === second.body
  );
}

/**
 * Makes the pending reminders match the records, and calls the scheduler only for differences.
 * Calls must not overlap. Rejects with the first failure, after attempting every change.
 */
export async function reconcileReminders(context: AppContext, t: TFunction): Promise<void> {
  const { database, reminderScheduler: scheduler } = context;
  const isPermitted = (await scheduler.getPermission()) === 'granted';
  const pendingReminders = await scheduler.listPendingReminders();
  const isEnabled = isPermitted && selectSettings(database).areRemindersEnabled;
  const expectedReminders = isEnabled ? listExpectedReminders(context, t) : [];

  const obsoleteReminders = pendingReminders.filter(
    (pending) => !expectedReminders.some(({ id }) => id === pending.id),
  );
  const changedReminders = expectedReminders.filter(
    (expected) => !pendingReminders.some((pending) => areRemindersEqual(pending, expected)),
  );
  // Cancelling first keeps the pending count under the scheduler's limit.
  const cancelResults = await Promise.allSettled(
    obsoleteReminders.map(({ id }) => scheduler.cancelReminder(id)),
  );
  const scheduleResults = await Promise.allSettled(
    changedReminders.map((reminder) => scheduler.scheduleReminder(reminder, t('reminders.title'))),
  );
  const failure = [...cancelResults, ...scheduleResults].find(
    (result) => result.status === 'rejected',
  );
  if (failure) throw failure.reason;
}
