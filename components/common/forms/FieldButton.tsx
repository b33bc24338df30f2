import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { AppText } from '../AppText';
import { InlineIcon } from '../InlineIcon';

interface FieldButtonProps {
  label: string;
  valueText: string | undefined;
  icon?: IconName;
  onPress: () => void;
}

/** The content of a `FieldFrame` whose value is chosen in a picker. */
export function FieldButton({ label, valueText, icon, onPress }: FieldButtonProps): ReactNode {
  const { t } = useTranslation();
  const displayText = valueText ?? t('common.choose');
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${displayText}`}
      className="flex-1 px-4 py-2 active:opacity-60"
      onPress={onPress}
    >
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
      <View className="flex-row items-center gap-1">
        <AppText
          variant="fieldValue"
          color={valueText ? 'onSurface' : 'onSurfaceVariant'}
          className="flex-1"
        >
          {displayText}
        </AppText>
        {icon ? <InlineIcon name={icon} size={16} color="onSurfaceVariant" /> : null}
      </View>
    </Pressable>
  );
}
