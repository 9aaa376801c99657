import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { usePermission } from '../components/common/hooks/useSession';
import { renderRecoverableScreen } from '../components/common/RecoveryBoundary';
import { HomeScreen } from '../components/home/HomeScreen';
import { ProfileScreen } from '../components/profile/ProfileScreen';
import { ReportsScreen } from '../components/reports/ReportsScreen';
import { SyncStatusScreen } from '../components/sync/SyncStatusScreen';
import { colors } from '../theme';
import { NotPermittedScreen } from './ErrorScreens';
import type { TabParamList } from './routeTypes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

/** A tab that the member's roles do not permit has no button, and its deep link shows "Not permitted". */
export function MainTabs(): ReactNode {
  const canReadReports = usePermission('readReports');
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.white } }}
      screenLayout={renderRecoverableScreen}
      tabBar={(props) => <TabBar {...props} hiddenTabs={canReadReports ? [] : ['Reports']} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Reports" component={canReadReports ? ReportsScreen : NotPermittedScreen} />
      <Tabs.Screen name="Sync" component={SyncStatusScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
