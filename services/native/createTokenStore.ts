import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStore, TokenStore } from '../deviceServices';

const service = 'app.dogear.session';
const INSTALLATION_MARKER_KEY = 'device.hasStoredToken';

/**
 * iOS keeps keychain items after an uninstall but erases `keyValueStore`. A token without the marker
 * in `keyValueStore` therefore belongs to an earlier installation, and is discarded.
 */
export function createTokenStore(keyValueStore: KeyValueStore): TokenStore {
  async function clearToken(): Promise<void> {
    await resetGenericPassword({ service });
  }

  return {
    clearToken,

    async getToken() {
      if ((await keyValueStore.getItem(INSTALLATION_MARKER_KEY)) === null) {
        await clearToken();
        return null;
      }
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      await setGenericPassword('session', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      await keyValueStore.setItem(INSTALLATION_MARKER_KEY, 'true');
    },
  };
}
