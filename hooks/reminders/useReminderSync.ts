import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { hasNewDeadline, type Deadline } from '@/domain/reminders/reminder';
import { readDeadlines, reconcileReminders } from '@/operations/reminders/reconcileReminders';
import {
  areRemindersBlocked,
  requestInitialPermission,
} from '@/operations/reminders/reminderPermission';
import { DATABASE_QUERY_KEY } from '../useDatabaseQuery';
import { useFeedback } from '../useFeedback';

/**
 * Reconciles reminders at launch, after every write and on return to the foreground. Only a write
 * that saves a new deadline requests permission or reports a denial or failure; every later run
 * retries.
 */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const context = useAppContext();
  const { runAction, showError, showLink } = useFeedback();
  const queueRef = useRef(Promise.resolve());
  const previousDeadlinesRef = useRef<Deadline[] | null>(null);
  const { data: deadlines, dataUpdatedAt } = useQuery({
    queryKey: [DATABASE_QUERY_KEY, 'deadlines'],
    queryFn: () => readDeadlines(context),
  });

  async function syncReminders(isDeadlineNew: boolean): Promise<void> {
    try {
      if (isDeadlineNew) await requestInitialPermission(context);
      await reconcileReminders(context, t);
      if (isDeadlineNew && (await areRemindersBlocked(context))) {
        showLink(t('reminders.blockedTitle'), t('reminders.blockedLink'), () =>
          runAction(context.externalApps.openSystemSettings),
        );
      }
    } catch {
      if (isDeadlineNew) showError(t('reminders.failedTitle'), t('reminders.failedMessage'));
    }
  }

  const enqueueSync = useEffectEvent((isDeadlineNew: boolean) => {
    queueRef.current = queueRef.current.then(() => syncReminders(isDeadlineNew));
  });

  // `dataUpdatedAt` also changes after a write that leaves `deadlines` equal, such as a restore.
  // `t` changes with the language.
  useEffect(() => {
    if (!deadlines) return;
    enqueueSync(hasNewDeadline(previousDeadlinesRef.current ?? deadlines, deadlines));
    previousDeadlinesRef.current = deadlines;
  }, [deadlines, dataUpdatedAt, t]);

  useEffect(() => context.systemEvents.subscribeToForeground(() => enqueueSync(false)), [context]);
}
