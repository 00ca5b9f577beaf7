import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Spinner } from '../../components/Spinner';
import type { IdentityProviderName } from '../../services/deviceServices';
import { AppleLogo } from './AppleLogo';
import { GoogleLogo } from './GoogleLogo';

// Apple's guidelines allow only pure black or white, so its button is outside the palette.
const PROVIDERS = {
  apple: {
    label: 'Continue with Apple',
    Logo: AppleLogo,
    container: 'bg-[black] dark:bg-[white]',
    color: 'onPrimary',
  },
  google: {
    label: 'Continue with Google',
    Logo: GoogleLogo,
    container: 'border border-border bg-surface',
    color: 'textPrimary',
  },
} as const;

interface ProviderButtonProps {
  provider: IdentityProviderName;
  isDisabled: boolean;
  isLoading: boolean;
  onPress: () => void;
}

export function ProviderButton({
  provider,
  isDisabled,
  isLoading,
  onPress,
}: ProviderButtonProps): ReactElement {
  const { label, Logo, container, color } = PROVIDERS[provider];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'min-h-control flex-row items-center justify-center gap-2.5 rounded-full px-6 py-2 active:opacity-70',
        container,
      )}
    >
      {isLoading ? <Spinner color={color} /> : <Logo />}
      <ThemedText variant="large" weight="bold" color={color} className="shrink text-center">
        {label}
      </ThemedText>
    </Pressable>
  );
}
