import { transformAsync } from '@babel/core';
import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const SOURCE_FILE = /\.[jt]sx?$/;
const LIBRARY_WITHOUT_WORKLETS =
  /node_modules\/(?!react-native-(reanimated|worklets|sortables|gesture-handler|keyboard-controller)\/)/;
const WORKLET_USE =
  /['"]worklet['"]|useAnimated|useDerivedValue|useFrameCallback|Gesture\b|withTiming|withSpring/;

async function compileWorklets(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? code;
}

/**
 * Runs Reanimated's Babel plugin, without which animations and drags silently do nothing.
 * The plugin takes most of a build's time, so its output is kept in `cacheDirectory`.
 */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: SOURCE_FILE, exclude: LIBRARY_WITHOUT_WORKLETS },
        code: WORKLET_USE,
      },
      async handler(code, filename) {
        const cachePath = join(cacheDirectory, hash('sha256', workletsPackage.version + code));
        if (!existsSync(cachePath)) {
          writeFileSync(cachePath, await compileWorklets(code, filename));
        }
        return { code: readFileSync(cachePath, 'utf8'), map: null };
      },
    },
  };
}
