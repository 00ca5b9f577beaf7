import { NativeModules } from 'react-native';

const performRequest = jest.fn();
NativeModules.RNAppleAuthModule = {
  isSupported: true,
  performRequest,
  addListener() {},
  removeListeners() {},
};
const { appleIdentityProvider } = require('./appleIdentityProvider');

const createNativeError = code => Object.assign(new Error(`Error ${code}`), { code });

test('returns the identity token and the authorization code', async () => {
  performRequest.mockResolvedValue({ identityToken: 'jwt', authorizationCode: 'code' });

  expect(await appleIdentityProvider.requestIdentityToken()).toEqual({
    status: 'signedIn',
    identityToken: 'jwt',
    authorizationCode: 'code',
  });
});

test('reports ASAuthorizationError.canceled as a cancellation', async () => {
  performRequest.mockRejectedValue(createNativeError('1001'));

  expect(await appleIdentityProvider.requestIdentityToken()).toEqual({ status: 'cancelled' });
});

test('rejects on any other error', async () => {
  performRequest.mockRejectedValue(createNativeError('1004'));

  await expect(appleIdentityProvider.requestIdentityToken()).rejects.toThrow('Error 1004');
});
