import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ControlScreen } from '../features/control/screens/ControlScreen';
import { LibraryScreen } from '../features/library/screens/LibraryScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { StatusScreen } from '../features/status/screens/StatusScreen';
import { VehiclesScreen } from '../features/vehicles/screens/VehiclesScreen';
import type { TabParamList } from '../shared/types/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Vehicles" component={VehiclesScreen} />
      <Tab.Screen name="Control" component={ControlScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Status" component={StatusScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
