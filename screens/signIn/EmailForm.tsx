import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { getSignInErrorMessage, useRequestCodeMutation } from '../../hooks/useSignInMutations';

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email address like name@example.com.'),
});

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactElement {
  const requestCode = useRequestCodeMutation();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });

  const submitEmail = form.handleSubmit(({ email }) => {
    if (!requestCode.isPending) {
      requestCode.mutate(email, { onSuccess: () => onCodeSent(email) });
    }
  });

  return (
    <>
      <TextField
        label="Email address"
        isLabelHidden
        placeholder="Email address"
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitEmail()}
        errorMessage={fieldState.error?.message ?? getSignInErrorMessage(requestCode.error)}
      />
      <Button label="Email me a code" isLoading={requestCode.isPending} onPress={submitEmail} />
    </>
  );
}
