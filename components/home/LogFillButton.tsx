import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { SHADOWS } from '@/constants/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function LogFillButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      className="min-h-[54px] flex-row items-center gap-2 rounded-full bg-accent px-5 active:opacity-80"
      style={SHADOWS.raised}
      onPress={() => navigation.navigate('EntryEditor', { type: 'fill' })}
    >
      <Icon name="fuel-pump" size={18} color="onAccent" />
      <AppText variant="button" color="onAccent" maxFontSizeMultiplier={1.5}>
        {t('home.logFill')}
      </AppText>
    </Pressable>
  );
}
