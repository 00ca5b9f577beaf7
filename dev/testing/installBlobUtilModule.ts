import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { NativeModules } from 'react-native';

/**
 * Replaces react-native-blob-util's native module by one on a temporary directory, which serves as
 * both the cache and the App Group directory and is emptied before each test. Returns its path.
 */
export function installBlobUtilModule(): string {
  const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'dogear-'));
  const removeRoot = () => fs.rmSync(rootPath, { recursive: true });
  beforeEach(() => {
    removeRoot();
    fs.mkdirSync(rootPath);
  });
  afterAll(removeRoot);

  NativeModules.ReactNativeBlobUtil = {
    getConstants: () => ({ CacheDir: rootPath }),
    addListener() {},
    removeListeners() {},
    fetchBlob() {},
    fetchBlobForm() {},
    pathForAppGroup: async () => rootPath,
    ls: fs.promises.readdir,
    mkdir: fs.promises.mkdir,
    readFile: (filePath: string) => fs.promises.readFile(filePath, 'utf8'),
    exists(filePath: string, callback: (exists: boolean, isDirectory: boolean) => void) {
      const stats = fs.statSync(filePath, { throwIfNoEntry: false });
      callback(stats !== undefined, stats?.isDirectory() ?? false);
    },
    cp: fs.copyFile,
    // Synchronous, so that a removal cannot outlive its test and delete the next test's file.
    unlink(filePath: string, callback: fs.NoParamCallback) {
      fs.rmSync(filePath, { recursive: true });
      callback(null);
    },
  };
  return rootPath;
}
