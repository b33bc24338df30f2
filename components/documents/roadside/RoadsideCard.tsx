import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../common/AppText';
import { GradientCard } from '../../common/GradientCard';
import { Icon } from '../../common/Icon';

export function RoadsideCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      className="active:opacity-90"
      onPress={() => navigation.navigate('Roadside')}
    >
      <GradientCard>
        <View className="-my-1 flex-row items-center gap-3">
          <View className="h-[42px] w-[42px] items-center justify-center rounded-[15px] bg-accent">
            <Icon name="warning" size={21} color="onAccent" />
          </View>
          <View className="flex-1">
            <AppText variant="heading" color="onGradient">
              {t('roadside.title')}
            </AppText>
            <AppText variant="caption" color="onGradientVariant">
              {t('roadside.summary')}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="accent" />
        </View>
      </GradientCard>
    </Pressable>
  );
}
