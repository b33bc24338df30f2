import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminderSetting } from '@/hooks/reminders/useReminderSetting';
import { SwitchRow } from '../common/rows/SwitchRow';

export function ReminderSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const { isOn, isPermissionDenied, setIsOn } = useReminderSetting();
  return (
    <SwitchRow
      icon={isPermissionDenied ? 'notifications-off' : 'notifications'}
      tint="gold"
      title={t('reminders.title')}
      subtitle={t(isPermissionDenied ? 'reminders.denied' : 'reminders.detail')}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}
