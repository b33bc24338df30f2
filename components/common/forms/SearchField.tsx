import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppTextInput } from './AppTextInput';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  autoFocus,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-field border border-border bg-surface pl-4 pr-1">
      <Icon name="search" size={18} color="onSurfaceVariant" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        className="min-h-12 flex-1 font-inter-medium text-[15px]"
        onChangeText={onChangeText}
      />
      {value ? (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clearField', { label })}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}
