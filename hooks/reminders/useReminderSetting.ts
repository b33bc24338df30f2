import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppContext } from '@/context/AppContextProvider';
import { enableReminders } from '@/operations/reminders/reminderPermission';
import { useFeedback } from '../useFeedback';
import { useOperation } from '../useOperation';
import { usePermissionDialog } from '../usePermissionDialog';
import { useSettings, useUpdateSettings } from '../settings/useSettings';

interface ReminderSetting {
  /** True only when the setting is enabled and the system permits notifications. */
  isOn: boolean;
  isPermissionDenied: boolean;
  setIsOn: (isOn: boolean) => void;
}

export function useReminderSetting(): ReminderSetting {
  const { reminderScheduler, systemEvents } = useAppContext();
  const { areRemindersEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const runEnableReminders = useOperation(enableReminders);
  const showPermissionDialog = usePermissionDialog();
  const { runAction } = useFeedback();
  const { data: permission, refetch: refetchPermission } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => reminderScheduler.getPermission(),
    staleTime: 0,
  });

  useEffect(
    () => systemEvents.subscribeToForeground(() => void refetchPermission()),
    [refetchPermission, systemEvents],
  );

  async function turnOnReminders(): Promise<void> {
    const nextPermission = await runEnableReminders();
    await refetchPermission();
    if (nextPermission !== 'granted') showPermissionDialog('notifications');
  }

  return {
    isOn: areRemindersEnabled && permission === 'granted',
    isPermissionDenied: permission === 'denied',
    setIsOn(isOn) {
      if (isOn) runAction(turnOnReminders);
      else updateSettings({ areRemindersEnabled: false });
    },
  };
}
