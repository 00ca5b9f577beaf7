import { NativeModules } from 'react-native';

import { createMemoryKeyValueStore } from '../../dev/standIns/createMemoryKeyValueStore';

const keychain = new Map();
NativeModules.RNKeychainManager = {
  getConstants: () => ({}),
  setGenericPasswordForOptions: async ({ service, accessible }, username, password) =>
    keychain.set(service, { username, password, accessible }),
  getGenericPasswordForOptions: async ({ service }) => keychain.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) => keychain.delete(service),
};
const { createTokenStore } = require('./createTokenStore');

beforeEach(() => keychain.clear());

test('returns the stored token after a restart', async () => {
  const store = createMemoryKeyValueStore();
  await createTokenStore(store).setToken('secret');

  expect(await createTokenStore(store).getToken()).toBe('secret');
});

test('returns null once the token is cleared', async () => {
  const tokenStore = createTokenStore(createMemoryKeyValueStore());
  await tokenStore.setToken('secret');
  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});

test('discards the token of an earlier installation', async () => {
  await createTokenStore(createMemoryKeyValueStore()).setToken('secret');

  expect(await createTokenStore(createMemoryKeyValueStore()).getToken()).toBeNull();
  expect(keychain.size).toBe(0);
});

test('keeps the token out of backups to other devices', async () => {
  await createTokenStore(createMemoryKeyValueStore()).setToken('secret');

  expect([...keychain.values()][0].accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});
