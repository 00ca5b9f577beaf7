const { existsSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { BUILD_VARIABLE_NAMES, validateReleaseEnvironment } = require('./scripts/buildEnvironment');

const envFilePath = path.join(__dirname, '.env');
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

// Outside the bundle, and written to while Metro runs.
const IGNORED_DIRECTORIES = ['android', 'build', 'ios', 'server', 'test-results'];

function createDirectoryPattern(name) {
  return new RegExp(`^${RegExp.escape(path.join(__dirname, name))}([/\\\\]|$)`);
}

const defaultConfig = getDefaultConfig(__dirname);

const config = mergeConfig(defaultConfig, {
  // The variables are inlined at transform time, so a changed value must invalidate the cache.
  cacheVersion: JSON.stringify(BUILD_VARIABLE_NAMES.map(name => process.env[name])),
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ],
  },
  transformer: {
    // Metro calls this for every bundle, including those that Xcode and Gradle request.
    async getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        validateReleaseEnvironment(process.env);
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  // tsconfig.json already includes nativewind-env.d.ts through a glob.
  disableTypeScriptGeneration: true,
});
