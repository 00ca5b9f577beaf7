import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Notice } from '../../components/Notice';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { getSignInErrorMessage, useProviderSignInMutation } from '../../hooks/useSignInMutations';
import { ProviderButton } from './ProviderButton';

const PROVIDERS = ['apple', 'google'] as const;

export function ProviderButtons(): ReactElement | null {
  const { identityProviders } = useDeviceServices();
  const signIn = useProviderSignInMutation();
  const providers = PROVIDERS.filter(provider => identityProviders[provider].isAvailable);
  const errorMessage = getSignInErrorMessage(signIn.error);

  if (providers.length === 0) {
    return null;
  }
  return (
    <>
      <View className="my-2 flex-row items-center gap-2.5">
        <View className="h-px flex-1 bg-border" />
        <ThemedText variant="secondary" color="textSecondary">
          or
        </ThemedText>
        <View className="h-px flex-1 bg-border" />
      </View>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {providers.map(provider => (
        <ProviderButton
          key={provider}
          provider={provider}
          isDisabled={signIn.isPending}
          isLoading={signIn.isPending && signIn.variables === provider}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </>
  );
}
