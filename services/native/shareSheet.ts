import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { ShareSheet } from '../deviceServices';
import { convertPathToUri, convertUriToPath, removePath } from './filePaths';

const { fs } = ReactNativeBlobUtil;

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  // react-native-share ignores `filename` for a file URI and, on Android, serves only the cache
  // directory. The copy stays until the next share because Android's receiver reads it later.
  async shareFile({ uri, mimeType, name }) {
    const directoryPath = `${fs.dirs.CacheDir}/outgoing`;
    const path = `${directoryPath}/${name}`;
    await removePath(directoryPath);
    await fs.mkdir(directoryPath);
    await fs.cp(convertUriToPath(uri), path);
    await Share.open({ url: convertPathToUri(path), type: mimeType, failOnCancel: false });
  },
};
