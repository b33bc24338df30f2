import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../common/ActionButton';

interface LogButtonsProps {
  /** True when the default car is electric. */
  isElectric: boolean;
}

export function LogButtons({ isElectric }: LogButtonsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      <ActionButton
        size="small"
        variant="accent"
        icon={isElectric ? 'flash' : 'fuel-pump'}
        label={t(isElectric ? 'home.logCharge' : 'home.logFill')}
        className="shrink grow-[3]"
        onPress={() => navigation.navigate('EntryEditor', { type: 'fill' })}
      />
      <ActionButton
        size="small"
        variant="muted"
        label={t('home.logCost')}
        className="grow-[2]"
        onPress={() => navigation.navigate('EntryEditor', { type: 'other' })}
      />
    </View>
  );
}
