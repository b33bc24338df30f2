import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { DialogFrame } from './DialogFrame';

export interface DialogContent<Value extends string> {
  icon: IconName;
  title: string;
  message: string;
  /** `detail` says what the action does, where several are offered. */
  actions: { value: Value; label: string; detail?: string; isDestructive?: boolean }[];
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
      <View className="mb-3">
        {message ? (
          <AppText color="onGradientVariant" className="text-center">
            {message}
          </AppText>
        ) : null}
      </View>
      {actions.map((action) => (
        <View key={action.value} className="gap-1.5">
          <ActionButton
            label={action.label}
            variant={action.isDestructive ? 'destructive' : choiceVariant}
            onPress={() => onClose(action.value)}
          />
          {action.detail ? (
            <AppText
              variant="caption"
              color="onGradientVariant"
              className="mb-1.5 px-2 text-center"
            >
              {action.detail}
            </AppText>
          ) : null}
        </View>
      ))}
      <ActionButton
        label={cancelLabel ?? t('common.cancel')}
        variant={choiceVariant === 'slate' ? 'plain' : 'slate'}
        onPress={() => onClose(null)}
      />
    </DialogFrame>
  );
}
