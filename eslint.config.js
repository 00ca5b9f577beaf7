const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEVICE_LIBRARIES = {
  group: [
    '@invertase/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@react-native-google-signin/*',
    '@sayem314/*',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-notify-kit',
    'react-native-share',
    'react-native-share-menu',
    'react-native-sqlite-storage',
  ],
  message: 'Only services/native/ imports a device library. Use DeviceServices.',
};

const NATIVE_ADAPTERS = {
  regex: '^\\..*/native/',
  message: 'Only index.js imports the native adapters. Use DeviceServices.',
};

const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.3 MB to the bundle.',
};

const REACT_AND_IO = {
  group: ['react', 'react-native', 'axios', 'kysely'],
  message: 'domain/ holds pure functions: no React and no I/O.',
};

function forbidDirectories(directories) {
  return {
    regex: `^(\\.\\./|\\./)+(${directories.join('|')})/`,
    message: 'Imports point one way: screens → hooks → services → domain.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [forbidDirectories(['dev', 'bench', 'e2e']), ICON_BARREL, ...patterns] },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'URL', message: "React Native's URL misparses; use whatwg-url-minimum." },
        'URLSearchParams',
        'document',
        'window',
      ],
    },
  };
}

const UI_DIRECTORIES = ['screens', 'navigation', 'components'];
const REACT_DIRECTORIES = [...UI_DIRECTORIES, 'hooks', 'contexts'];

module.exports = [
  { ignores: ['android/', 'build/', 'ios/', 'server/', 'services/api/schema.ts'] },
  ...reactNativeConfig,
  {
    // The Flow rules of React Native's configuration do not apply: the project has no Flow code.
    files: ['**/*.js'],
    rules: { 'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off' },
  },
  {
    ...reactNativeConfig.find(config => config.plugins?.['@typescript-eslint']),
    files: ['**/*.mts'],
  },
  { rules: { 'no-void': 'off', 'react/react-in-jsx-scope': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(
    ['App.tsx', '{contexts,theme}/**/*.{ts,tsx}'],
    [DEVICE_LIBRARIES, NATIVE_ADAPTERS],
  ),
  restrictImports(
    ['{screens,navigation}/**/*.{ts,tsx}'],
    [DEVICE_LIBRARIES, { ...forbidDirectories(['services']), allowTypeImports: true }],
  ),
  restrictImports(
    ['components/**/*.{ts,tsx}'],
    [DEVICE_LIBRARIES, { ...forbidDirectories(['screens', 'services']), allowTypeImports: true }],
  ),
  restrictImports(
    ['hooks/**/*.{ts,tsx}'],
    [DEVICE_LIBRARIES, NATIVE_ADAPTERS, forbidDirectories(UI_DIRECTORIES)],
  ),
  restrictImports(
    ['services/**/*.ts'],
    [DEVICE_LIBRARIES, NATIVE_ADAPTERS, forbidDirectories(REACT_DIRECTORIES)],
  ),
  restrictImports(['services/native/**/*.ts'], [forbidDirectories(REACT_DIRECTORIES)]),
  restrictImports(
    ['domain/**/*.ts'],
    [DEVICE_LIBRARIES, REACT_AND_IO, forbidDirectories([...REACT_DIRECTORIES, 'services'])],
  ),
];
