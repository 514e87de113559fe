import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Fragment } from 'react';

import { CabinetScreen } from '../features/cabinet/CabinetScreen';
import { HealthScreen } from '../features/health/HealthScreen';
import { useActiveProfile } from '../features/profiles/ActiveProfileContext';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { StatsScreen } from '../features/stats/StatsScreen';
import { TodayScreen } from '../features/today/TodayScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

// Remounting on a profile switch discards the previous profile's query results and screen state.
function ProfileScope({ children }) {
  return <Fragment key={useActiveProfile().id}>{children}</Fragment>;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ProfileScope>{children}</ProfileScope>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Cabinet" component={CabinetScreen} />
      <Tab.Screen name="Health" component={HealthScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
