import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { UnlockScreen } from '@/screens/auth/UnlockScreen';
import type { LockedState, SignedOutState } from '@/services/session/sessionState';

import { STACK_OPTIONS } from './stackOptions';

export type AuthParamList = {
  Unlock: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
};

const Stack = createStackNavigator<AuthParamList>();

/** The first screen is the initial one: Unlock while locked, and otherwise Sign in. */
export function AuthNavigator({ state }: { state: SignedOutState | LockedState }): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {state.status === 'locked' && (
        <Stack.Screen name="Unlock">
          {(screenProps) => <UnlockScreen {...screenProps} state={state} />}
        </Stack.Screen>
      )}
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </Stack.Navigator>
  );
}
