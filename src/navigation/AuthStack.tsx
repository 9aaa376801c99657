import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';

import type { AuthParamList } from '../components/auth/authParamList';
import { OtpScreen } from '../components/auth/OtpScreen';
import { SignInScreen } from '../components/auth/SignInScreen';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator<AuthParamList>();

export function AuthStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Otp" component={OtpScreen} />
    </Stack.Navigator>
  );
}
