import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { useAppContext } from '@/context/AppContextProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { GradientCard } from '../GradientCard';
import { Icon } from '../Icon';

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
  const { systemEvents } = useAppContext();
  const isDestructive = actions.some((action) => action.isDestructive);
  // Three or more actions are equal choices, of which none is the main one.
  const choiceVariant = actions.length > 2 ? 'slate' : 'accent';
  useEffect(() => systemEvents.subscribeToBackPress(() => onClose(null)), [onClose, systemEvents]);
  useAnnouncement(title);

  return (
    <View
      role="alertdialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      className="absolute inset-0 bg-scrim"
      onAccessibilityEscape={() => onClose(null)}
    >
      <ScrollView contentContainerClassName="grow items-center justify-center px-6 py-16">
        <GradientCard className="w-full max-w-[400px] gap-2.5">
          <View className="my-1 h-14 w-14 items-center justify-center self-center rounded-full border border-gradientLine bg-gradientEnd">
            <Icon name={icon} size={24} color={isDestructive ? 'onGradientDanger' : 'accent'} />
          </View>
          <AppText role="heading" variant="title" color="onGradient" className="text-center">
            {title}
          </AppText>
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
        </GradientCard>
      </ScrollView>
    </View>
  );
}
