import { NativeModules } from 'react-native';

const getSharedText = jest.fn();
NativeModules.ShareMenu = { getSharedText, addListener() {}, removeListeners() {} };
const { drainShareInbox } = require('./shareInbox.android');

async function drainIntent(share) {
  getSharedText.mockImplementation(callback => callback(share));
  const enqueueTexts = jest.fn();
  await drainShareInbox(enqueueTexts);
  return enqueueTexts.mock.calls.flat(2);
}

test("enqueues a SEND intent's text", async () => {
  expect(await drainIntent({ mimeType: 'text/plain', data: 'link' })).toEqual(['link']);
});

test.each([
  ['a launcher intent', null],
  ['an intent that was already read', { mimeType: 'text/plain', data: null }],
])('enqueues nothing for %s', async (_name, share) => {
  expect(await drainIntent(share)).toEqual([]);
});

test('resolves when the module never calls back', async () => {
  getSharedText.mockImplementation(() => {});

  await expect(drainShareInbox(jest.fn())).resolves.toBeUndefined();
});
