import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SCREEN_PADDING } from '@/constants/tokens';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { TabButton } from './TabButton';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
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
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          route={route}
          isActive={state.index === index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}
