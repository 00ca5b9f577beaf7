import type { ReactElement } from 'react';
import { SignInCodeScreen } from '../screens/signIn/SignInCodeScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { useStatusBarStyle } from '../theme/statusBar';
import { Stack } from './Stack';

export function SignedOutNavigator(): ReactElement {
  const statusBarStyle = useStatusBarStyle();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
