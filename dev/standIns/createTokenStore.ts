import type { KeyValueStore, TokenStore } from '../../services/deviceServices';

const TOKEN_KEY = 'token';

export function createTokenStore(store: KeyValueStore): TokenStore {
  return {
    getToken: () => store.getItem(TOKEN_KEY),
    setToken: token => store.setItem(TOKEN_KEY, token),
    clearToken: () => store.removeItem(TOKEN_KEY),
  };
}
