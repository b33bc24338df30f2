import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useDialog } from '@/context/DialogProvider';
import { useFeedback } from './useFeedback';

const PERMISSION_ICONS = {
  camera: 'camera',
  photos: 'images',
  location: 'navigate',
  notifications: 'notifications-off',
} as const;

/** The returned function explains a denied permission and offers the system settings. */
export function usePermissionDialog(): (permission: keyof typeof PERMISSION_ICONS) => void {
  const { t } = useTranslation();
  const { externalApps } = useAppContext();
  const showDialog = useDialog();
  const { runAction } = useFeedback();
  return (permission) =>
    runAction(async () => {
      const choice = await showDialog({
        icon: PERMISSION_ICONS[permission],
        title: t(`permissions.${permission}.title`),
        message: t(`permissions.${permission}.message`),
        actions: [{ value: 'openSettings', label: t('common.openSettings') }],
      });
      if (choice !== null) await externalApps.openSystemSettings();
    });
}
