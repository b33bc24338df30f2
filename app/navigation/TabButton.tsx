import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Home: 'home',
  Garage: 'car-sport',
  Story: 'book',
  Documents: 'document-text',
  Insights: 'stats-chart',
} as const;

interface TabButtonProps {
  route: Route<string>;
  isActive: boolean;
  navigation: BottomTabBarProps['navigation'];
}

/** Memoized, because the tab bar renders twice on each change of tab. */
export const TabButton = memo(function TabButton({
  route,
  isActive,
  navigation,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const name = route.name as keyof TabParamList;

  function openTab(): void {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(name, route.params);
  }

  return (
    <Pressable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isActive}
      className="min-h-12 flex-1 items-center gap-0.5 active:opacity-70"
      onPress={openTab}
    >
      <View
        className={`h-[30px] w-[54px] items-center justify-center overflow-hidden rounded-full ${isActive ? 'bg-accent' : 'bg-transparent'}`}
      >
        <Icon
          name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={21}
          color={isActive ? 'onAccent' : 'onSurfaceVariant'}
        />
      </View>
      <AppText
        variant="smallLabel"
        color={isActive ? 'onSurface' : 'onSurfaceVariant'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {t(`tabs.${name}`)}
      </AppText>
    </Pressable>
  );
});
