const MODULES_TO_COMPILE = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@invertase',
  '@lobehub',
  '@shopify',
  'fast-check',
  'kysely',
  'lucide-react-native',
  'nativewind',
  'pure-rand',
  'uuid',
];

const commonConfig = {
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(android|build|e2e|ios|server)/'],
  transformIgnorePatterns: [`node_modules/(?!(${MODULES_TO_COMPILE.join('|')})/)`],
};

module.exports = {
  // React Native's modules load lazily, so on a cold cache the first render also compiles them.
  testTimeout: 60_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testEnvironment: 'node',
    },
    {
      ...commonConfig,
      displayName: 'ui',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      // The preset transforms no .mjs file, and Lucide's icons are such files.
      transform: { '\\.mjs$': 'babel-jest' },
    },
  ],
};
