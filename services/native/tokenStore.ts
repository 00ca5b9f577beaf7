import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStore } from '../deviceServices';

const service = 'app.dogear.session';

export const tokenStore: TokenStore = {
  async getToken() {
    // Android rejects for good once its Keystore has lost the key. Signing in stores a new token.
    const credentials = await getGenericPassword({ service }).catch(() => false as const);
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearToken() {
    await resetGenericPassword({ service });
  },
};
