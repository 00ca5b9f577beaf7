module.exports = {
  dependencies: {
    // Sign in with Apple is offered on iOS only.
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
    // iOS receives shares through ios/ShareExtension.
    'react-native-share-menu': { platforms: { ios: null } },
  },
};
