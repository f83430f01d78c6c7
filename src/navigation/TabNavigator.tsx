import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useStationTimePreload } from '@/hooks/useStationTimePreload';
import { LinesScreen } from '@/screens/Lines/LinesScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { StudiesScreen } from '@/screens/Studies/StudiesScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  useStationTimePreload();
  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Studies" component={StudiesScreen} />
      <Tab.Screen name="Lines" component={LinesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
