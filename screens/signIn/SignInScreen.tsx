import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { DishCards } from '../../components/DishCards';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useSessionState } from '../../contexts/SessionContext';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import type { ScreenProps } from '../../navigation/types';
import type { SessionEndReason } from '../../services/account/SessionManager';
import { EmailForm } from './EmailForm';
import { ProviderButtons } from './ProviderButtons';

const SESSION_END_NOTICES: Partial<Record<SessionEndReason, string>> = {
  sessionRevoked: 'Please sign in again. Your recipes and unsynced changes are safe.',
  accountDeleted: 'Your account was deleted.',
};

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const session = useSessionState();
  const isWindowShort = useIsWindowShort();
  const endReason = session.status === 'signedOut' ? session.reason : null;
  const notice = endReason && SESSION_END_NOTICES[endReason];

  return (
    <Screen>
      <ScreenScrollView className="justify-center">
        <View className="max-h-[480px] grow items-center justify-center py-6">
          {!isWindowShort && <DishCards />}
          <ThemedText role="heading" variant="hero" className="mt-4">
            Dogear
          </ThemedText>
          <ThemedText variant="large" color="textSecondary" className="text-center">
            Every recipe you love, in one place.
          </ThemedText>
        </View>
        <View className="w-full max-w-form gap-2.5 self-center">
          {notice ? <Notice message={notice} /> : null}
          <EmailForm onCodeSent={email => navigation.navigate('SignInCode', { email })} />
          <ProviderButtons />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
