import { NativeModules } from 'react-native';

const keychain = new Map();
const readKeychain = jest.fn(async ({ service }) => keychain.get(service) ?? false);
NativeModules.RNKeychainManager = {
  getConstants: () => ({}),
  setGenericPasswordForOptions: async ({ service, accessible }, username, password) =>
    keychain.set(service, { username, password, accessible }),
  getGenericPasswordForOptions: readKeychain,
  resetGenericPasswordForOptions: async ({ service }) => keychain.delete(service),
};
const { tokenStore } = require('./tokenStore');

beforeEach(async () => {
  keychain.clear();
  await tokenStore.setToken('secret');
});

test('returns the stored token', async () => {
  expect(await tokenStore.getToken()).toBe('secret');
});

test('returns null once the token is cleared', async () => {
  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});

test('returns null if the token cannot be decrypted', async () => {
  readKeychain.mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

  expect(await tokenStore.getToken()).toBeNull();
});

test('keeps the token out of backups to other devices', () => {
  expect([...keychain.values()][0].accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});
