import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TextField } from '../../components/TextField';
import { TitleBar } from '../../components/TitleBar';
import { getSignInErrorMessage, useVerifyCodeMutation } from '../../hooks/useSignInMutations';
import type { ScreenProps } from '../../navigation/types';
import { ResendCodeButton } from './ResendCodeButton';

const CODE_LENGTH = 6;

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCodeMutation(email);

  function changeCode(text: string): void {
    // Pasted codes come with spaces or surrounding words.
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || verifyCode.isPending) {
      return;
    }
    setCode(digits);
    verifyCode.reset();
    if (digits.length === CODE_LENGTH) {
      verifyCode.mutate(digits);
    }
  }

  return (
    <Screen>
      <TitleBar />
      <ScreenScrollView>
        <View className="w-full max-w-form gap-2.5 self-center pt-2">
          <IconBadge icon={MailCheck} />
          <ThemedText role="heading" variant="screen">
            Check your email
          </ThemedText>
          <ThemedText color="textSecondary" className="mb-3">
            We sent a six-digit code to <ThemedText weight="semibold">{email}</ThemedText>. It works
            for 10 minutes.
          </ThemedText>
          <TextField
            label="Six-digit code"
            placeholder="------"
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            fontClassName="font-semibold text-[26px] tracking-[10px]"
            value={code}
            onChangeText={changeCode}
            errorMessage={getSignInErrorMessage(verifyCode.error)}
          />
          <Button
            label="Sign in"
            isDisabled={code.length < CODE_LENGTH}
            isLoading={verifyCode.isPending}
            onPress={() => verifyCode.mutate(code)}
          />
          <ResendCodeButton email={email} onSent={() => changeCode('')} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
