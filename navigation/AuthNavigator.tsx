import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';

import { STACK_OPTIONS } from './stackOptions';

export type AuthParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
};

const Stack = createStackNavigator<AuthParamList>();

export function AuthNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </Stack.Navigator>
  );
}
