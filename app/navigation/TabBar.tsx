import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SCREEN_PADDING } from '@/constants/tokens';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Home: 'home',
  Garage: 'car-sport',
  Story: 'book',
  Documents: 'document-text',
  Insights: 'stats-chart',
} as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { horizontalPadding, bottomPadding } = useLayoutMetrics();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface pt-2"
      style={{
        paddingHorizontal: horizontalPadding - SCREEN_PADDING,
        paddingBottom: bottomPadding - 4,
      }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isActive = state.index === index;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isActive}
            className="min-h-12 flex-1 items-center gap-0.5 active:opacity-70"
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name, route.params);
            }}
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
      })}
    </View>
  );
}
