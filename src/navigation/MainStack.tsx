import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactNode } from 'react';

import { hasPermission } from '../../domain/permissions';
import { useProfile } from '../components/common/hooks/useSession';
import { renderRecoverableScreen } from '../components/common/RecoveryBoundary';
import { NotPermittedScreen } from './ErrorScreens';
import { MainTabs } from './MainTabs';
import { routes } from './routes';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator();

/** The role guard: a route that the member's roles do not permit shows "Not permitted", however it was opened. */
export function MainStack(): ReactNode {
  const { member } = useProfile();
  return (
    <Stack.Navigator screenOptions={stackOptions} screenLayout={renderRecoverableScreen}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {Object.entries(routes).map(([name, { component, permission }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={
            permission === null || hasPermission(member, permission)
              ? (component as ComponentType)
              : NotPermittedScreen
          }
        />
      ))}
    </Stack.Navigator>
  );
}
