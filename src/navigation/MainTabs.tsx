import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { HomeScreen } from '../components/home/HomeScreen';
import { ProfileScreen } from '../components/profile/ProfileScreen';
import { SyncStatusScreen } from '../components/sync/SyncStatusScreen';
import { colors } from '../theme';
import type { TabParamList } from './routeTypes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.white } }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Sync" component={SyncStatusScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
