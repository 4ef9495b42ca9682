import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { TabParams } from '@/routes';
import { CoolingOffScreen } from '@/screens/CoolingOffScreen/CoolingOffScreen';
import { InsightsScreen } from '@/screens/InsightsScreen/InsightsScreen';
import { ItemsScreen } from '@/screens/ItemsScreen/ItemsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen/SettingsScreen';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Items" component={ItemsScreen} />
      <Tabs.Screen name="CoolingOff" component={CoolingOffScreen} />
      <Tabs.Screen name="Insights" component={InsightsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
