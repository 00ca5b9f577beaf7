import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

// Both values must match ios/ShareExtension/ShareInbox.swift.
const APP_GROUP = 'group.app.dogear';
const DIRECTORY_NAME = 'ShareInbox';

/**
 * iOS: moves what the share extension saved into `enqueueTexts`. The extension writes one file for
 * each share, with a name that starts with its timestamp.
 */
export async function drainShareInbox(
  enqueueTexts: (texts: string[]) => Promise<void>,
): Promise<void> {
  const directoryPath = `${await fs.pathForAppGroup(APP_GROUP)}/${DIRECTORY_NAME}`;
  if (!(await fs.isDir(directoryPath))) {
    return;
  }
  const paths = (await fs.ls(directoryPath))
    .filter(fileName => fileName.endsWith('.txt'))
    .sort()
    .map(fileName => `${directoryPath}/${fileName}`);

  await enqueueTexts(await Promise.all(paths.map(path => fs.readFile(path, 'utf8'))));
  await Promise.all(paths.map(path => fs.unlink(path)));
}
