import { NativeModules } from 'react-native';

const nativeModule = {
  getConstants: () => ({ SIGN_IN_CANCELLED: '-5' }),
  configure: async () => {},
  signIn: jest.fn(),
  signOut: jest.fn(),
};
NativeModules.RNGoogleSignin = nativeModule;
const { createGoogleIdentityProvider } = require('./createGoogleIdentityProvider');

const provider = createGoogleIdentityProvider({ webClientId: 'web', iosClientId: 'ios' });

beforeEach(() => jest.clearAllMocks());

test('is unavailable on iOS without an iOS client id', () => {
  expect(createGoogleIdentityProvider({ webClientId: 'web' }).isAvailable).toBe(false);
});

test('is available with both client ids', () => {
  expect(provider.isAvailable).toBe(true);
});

test('returns the identity token', async () => {
  nativeModule.signIn.mockResolvedValue({ idToken: 'jwt' });

  expect(await provider.requestIdentityToken()).toEqual({
    status: 'signedIn',
    identityToken: 'jwt',
  });
});

test('keeps no Google session', async () => {
  nativeModule.signIn.mockResolvedValue({ idToken: 'jwt' });
  await provider.requestIdentityToken();

  expect(nativeModule.signOut).toHaveBeenCalledTimes(1);
});

test('reports a cancellation', async () => {
  nativeModule.signIn.mockRejectedValue(Object.assign(new Error('cancelled'), { code: '-5' }));

  expect(await provider.requestIdentityToken()).toEqual({ status: 'cancelled' });
});
