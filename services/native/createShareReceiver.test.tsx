import fs from 'node:fs';

import { AppState } from 'react-native';

import { createMemoryKeyValueStore } from '../../dev/standIns/createMemoryKeyValueStore';
import { installBlobUtilModule } from '../../dev/testing/installBlobUtilModule';

const inboxPath = `${installBlobUtilModule()}/ShareInbox`;
const { createShareReceiver } = require('./createShareReceiver');
const { drainShareInbox } = require('./shareInbox');

function saveFromExtension(fileName, text) {
  fs.mkdirSync(inboxPath, { recursive: true });
  fs.writeFileSync(`${inboxPath}/${fileName}`, text);
}

const activateApp = () => AppState.addEventListener.mock.lastCall[1]('active');
const waitForTexts = receiver => new Promise(resolve => receiver.subscribe(resolve));

test('delivers what was shared before the launch, oldest first', async () => {
  saveFromExtension('1700000000002-A.txt', 'Crème brûlée');
  saveFromExtension('1700000000001-B.txt', 'https://example.com/soup');
  const receiver = createShareReceiver(createMemoryKeyValueStore());

  expect(await waitForTexts(receiver)).toEqual(['https://example.com/soup', 'Crème brûlée']);
});

test('delivers a new share, and no earlier one, when the app becomes active', async () => {
  saveFromExtension('1700000000001-A.txt', 'first');
  const receiver = createShareReceiver(createMemoryKeyValueStore());
  await waitForTexts(receiver);
  saveFromExtension('1700000000002-B.txt', 'second');
  activateApp();

  expect(await waitForTexts(receiver)).toEqual(['second']);
});

test('keeps a file whose text could not be enqueued', async () => {
  saveFromExtension('1700000000001-A.txt', 'link');
  const enqueueTexts = jest.fn().mockRejectedValue(new Error('disk full'));

  await expect(drainShareInbox(enqueueTexts)).rejects.toThrow('disk full');
  expect(fs.readdirSync(inboxPath)).toEqual(['1700000000001-A.txt']);
});

test('ignores the temporary file of a write in progress', async () => {
  saveFromExtension('.dat.nosync1234', 'https://exam');
  const enqueueTexts = jest.fn();
  await drainShareInbox(enqueueTexts);

  expect(enqueueTexts).toHaveBeenCalledWith([]);
});
