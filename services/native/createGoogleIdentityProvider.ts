import { GoogleSignin, isCancelledResponse } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { IdentityProvider } from '../deviceServices';

interface GoogleClientIds {
  webClientId: string | undefined;
  iosClientId: string | undefined;
}

/** Available only if the build has `webClientId` and, on iOS, `iosClientId`. */
export function createGoogleIdentityProvider(clientIds: GoogleClientIds): IdentityProvider {
  return {
    isAvailable: Boolean(clientIds.webClientId && (Platform.OS !== 'ios' || clientIds.iosClientId)),

    async requestIdentityToken() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      if (isCancelledResponse(response)) {
        return { status: 'cancelled' };
      }
      // Without this, the next sign-in reuses the account and skips the account chooser.
      await GoogleSignin.signOut();
      if (!response.data.idToken) {
        throw new Error("Google's response has no idToken; check APP_GOOGLE_WEB_CLIENT_ID.");
      }
      return { status: 'signedIn', identityToken: response.data.idToken };
    },
  };
}
