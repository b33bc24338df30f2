import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/constants/icons';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { DialogFrame } from './DialogFrame';

export interface DialogContent<Value extends string> {
  icon: IconName;
  title: string;
  message: string;
  actions: { value: Value; label: string; isDestructive?: boolean }[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

interface ConfirmationDialogProps<Value extends string> extends DialogContent<Value> {
  onClose: (value: Value | null) => void;
}

export function ConfirmationDialog<Value extends string>({
  icon,
  title,
  message,
  actions,
  cancelLabel,
  onClose,
}: ConfirmationDialogProps<Value>): ReactNode {
  const { t } = useTranslation();
  // Three or more actions are equal choices, of which none is the main one.
  const choiceVariant = actions.length > 2 ? 'slate' : 'accent';

  return (
    <DialogFrame
      icon={icon}
      title={title}
      isDestructive={actions.some((action) => action.isDestructive)}
      onCancel={() => onClose(null)}
    >
      <AppText color="onGradientVariant" className="mb-3 text-center">
        {message}
      </AppText>
      {actions.map((action) => (
        <ActionButton
          key={action.value}
          label={action.label}
          variant={action.isDestructive ? 'destructive' : choiceVariant}
          onPress={() => onClose(action.value)}
        />
      ))}
      <ActionButton
        label={cancelLabel ?? t('common.cancel')}
        variant={choiceVariant === 'slate' ? 'plain' : 'slate'}
        onPress={() => onClose(null)}
      />
    </DialogFrame>
  );
}
