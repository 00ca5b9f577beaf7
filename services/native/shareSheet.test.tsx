import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { NativeModules } from 'react-native';

import { installBlobUtilModule } from '../../dev/testing/installBlobUtilModule';

const cachePath = installBlobUtilModule();
const open = jest.fn();
NativeModules.RNShare = { getConstants: () => ({}), open };
const { shareSheet } = require('./shareSheet');

async function shareArchive(content) {
  open.mockResolvedValue({ success: true });
  const sourcePath = `${cachePath}/stored file`;
  fs.writeFileSync(sourcePath, content);
  const uri = pathToFileURL(sourcePath).href;
  await shareSheet.shareFile({ uri, mimeType: 'application/zip', name: 'My recipes.zip' });
  return fileURLToPath(open.mock.lastCall[0].urls[0]);
}

test('shares a file under the given name', async () => {
  expect(await shareArchive('content')).toBe(`${cachePath}/outgoing/My recipes.zip`);
});

test('replaces the copy of an earlier share', async () => {
  await shareArchive('first');

  expect(fs.readFileSync(await shareArchive('second'), 'utf8')).toBe('second');
});

test('resolves when the user dismisses the sheet', async () => {
  open.mockResolvedValue({ success: false });

  await expect(shareSheet.shareText('2 eggs')).resolves.toBeUndefined();
});
