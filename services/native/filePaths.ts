import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

const FILE_SCHEME = 'file://';

/** iOS's `fs.cp` takes a path, not a file URI. Android's also takes a content URI. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

/** Android's `fs.unlink` rejects if `path` does not exist. */
export async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}
