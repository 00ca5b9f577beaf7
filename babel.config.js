const { BUILD_VARIABLE_NAMES } = require('./scripts/buildEnvironment');

module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod uses `export * as name`, which the React Native preset does not compile.
    '@babel/plugin-transform-export-namespace-from',
    ['transform-inline-environment-variables', { include: BUILD_VARIABLE_NAMES }],
  ],
};
