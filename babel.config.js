module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod uses `export * as name`, which the React Native preset does not compile.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
