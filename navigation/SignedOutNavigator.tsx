import type { ReactElement } from 'react';
import { SignInCodeScreen } from '../screens/signIn/SignInCodeScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { Stack } from './Stack';

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
