import { type ReactElement, useState } from 'react';
import { FieldError } from '../../components/FieldError';
import { TextButton } from '../../components/TextButton';
import { useToast } from '../../contexts/ToastContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getSignInErrorMessage, useRequestCodeMutation } from '../../hooks/useSignInMutations';

/** An address gets five codes an hour, so repeated presses must not use them up. */
const COOLDOWN_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactElement {
  const showToast = useToast();
  const requestCode = useRequestCodeMutation();
  const currentTime = useCurrentTime(1000);
  const [sentAt, setSentAt] = useState(currentTime);
  const remainingSeconds = COOLDOWN_SECONDS - Math.round((currentTime - sentAt) / 1000);

  function handleSuccess(): void {
    setSentAt(currentTime);
    showToast({ message: 'A new code is on its way.' });
    onSent();
  }

  return (
    <>
      <TextButton
        label={remainingSeconds > 0 ? `Resend code in ${remainingSeconds} s` : 'Resend code'}
        isDisabled={remainingSeconds > 0 || requestCode.isPending}
        onPress={() => requestCode.mutate(email, { onSuccess: handleSuccess })}
      />
      <FieldError message={getSignInErrorMessage(requestCode.error)} />
    </>
  );
}
