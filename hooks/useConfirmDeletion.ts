import { useTranslation } from 'react-i18next';
import { useDialog } from '@/context/DialogProvider';

interface DeletionPrompt {
  title: string;
  message: string;
  actionLabel: string;
}

/** The returned function resolves to true when the user confirms. */
export function useConfirmDeletion(): (prompt: DeletionPrompt) => Promise<boolean> {
  const { t } = useTranslation();
  const showDialog = useDialog();
  return async ({ title, message, actionLabel }) => {
    const actions = [{ value: 'delete', label: actionLabel, isDestructive: true }];
    return (
      (await showDialog({
        icon: 'trash',
        title,
        message,
        actions,
        cancelLabel: t('common.keep'),
      })) !== null
    );
  };
}
