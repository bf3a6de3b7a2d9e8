import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { CircuitsScreen } from '../screens/circuits/CircuitsScreen';
import { GarageScreen } from '../screens/garage/GarageScreen';
import { HomeScreen } from '../screens/overview/HomeScreen';
import { SessionsScreen } from '../screens/overview/SessionsScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import type { TabRoutes } from './routes';
import { TabStrip } from './TabStrip';

const Tab = createBottomTabNavigator<TabRoutes>();

/** Home has no place in the bar. Each tab's title bar leads back to it. */
export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabStrip {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Sessions" component={SessionsScreen} />
      <Tab.Screen name="Garage" component={GarageScreen} />
      <Tab.Screen name="Circuits" component={CircuitsScreen} />
      <Tab.Screen name="Team" component={TeamScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
