import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useClockQuestion } from '@/hooks/schedules/useClockQuestion';
import { useDueEntries } from '@/hooks/schedules/useDueEntries';
import { useRegionalLanguage } from '@/hooks/settings/useRegionalLanguage';
import { useSnapshotRenewal } from '@/hooks/snapshot/useSnapshotRenewal';
import { DocumentListScreen } from '../screens/DocumentListScreen';
import { GarageScreen } from '../screens/GarageScreen';
import { GlanceScreen } from '../screens/GlanceScreen';
import { InsightsScreen } from '../screens/InsightsScreen';
import { StoryScreen } from '../screens/StoryScreen';
import { ReminderCoordinator } from './ReminderCoordinator';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useRegionalLanguage();
  useDueEntries();
  useSnapshotRenewal();
  useClockQuestion();
  return (
    <>
      <ReminderCoordinator />
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Home" component={GlanceScreen} />
        <Tab.Screen name="Garage" getComponent={() => GarageScreen} />
        <Tab.Screen name="Story" getComponent={() => StoryScreen} />
        <Tab.Screen name="Documents" getComponent={() => DocumentListScreen} />
        <Tab.Screen name="Insights" getComponent={() => InsightsScreen} />
      </Tab.Navigator>
    </>
  );
}
