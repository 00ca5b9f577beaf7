import { appleAuth } from '@invertase/react-native-apple-authentication';

import type { IdentityProvider } from '../deviceServices';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === appleAuth.Error.CANCELED;
}

export const appleIdentityProvider: IdentityProvider = {
  isAvailable: appleAuth.isSupported,

  async requestIdentityToken() {
    try {
      const { identityToken, authorizationCode } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
      if (!identityToken) {
        throw new Error("Apple's response has no identityToken.");
      }
      return { status: 'signedIn', identityToken, authorizationCode };
    } catch (error) {
      if (isCancellation(error)) {
        return { status: 'cancelled' };
      }
      throw error;
    }
  },
};
