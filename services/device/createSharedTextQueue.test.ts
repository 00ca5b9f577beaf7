import { createMemoryKeyValueStore } from '../../dev/standIns/createMemoryKeyValueStore';
import { createSharedTextQueue } from './createSharedTextQueue';

const waitForTexts = queue => new Promise(resolve => queue.subscribe(resolve));

test('delivers texts shared before anyone subscribed, oldest first', async () => {
  const queue = createSharedTextQueue(createMemoryKeyValueStore());
  await Promise.all([queue.enqueueTexts(['first']), queue.enqueueTexts(['second'])]);

  expect(await waitForTexts(queue)).toEqual(['first', 'second']);
});

test('keeps undelivered texts across a restart', async () => {
  const store = createMemoryKeyValueStore();
  await createSharedTextQueue(store).enqueueTexts(['link']);

  expect(await waitForTexts(createSharedTextQueue(store))).toEqual(['link']);
});

test('delivers a text only once', async () => {
  const queue = createSharedTextQueue(createMemoryKeyValueStore());
  await queue.enqueueTexts(['first']);
  const listener = jest.fn();
  queue.subscribe(listener);
  await queue.enqueueTexts(['second']);

  expect(listener.mock.calls).toEqual([[['first']], [['second']]]);
});

test('keeps texts for the next listener after an unsubscribe', async () => {
  const queue = createSharedTextQueue(createMemoryKeyValueStore());
  const unsubscribe = queue.subscribe(jest.fn());
  unsubscribe();
  await queue.enqueueTexts(['link']);

  expect(await waitForTexts(queue)).toEqual(['link']);
});

test('drops blank and repeated texts', async () => {
  const queue = createSharedTextQueue(createMemoryKeyValueStore());
  await queue.enqueueTexts(['link', ' ', 'link']);

  expect(await waitForTexts(queue)).toEqual(['link']);
});

test('accepts texts after a failed write', async () => {
  const store = createMemoryKeyValueStore();
  jest.spyOn(store, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  const queue = createSharedTextQueue(store);
  await expect(queue.enqueueTexts(['first'])).rejects.toThrow('disk full');
  await queue.enqueueTexts(['second']);

  expect(await waitForTexts(queue)).toEqual(['second']);
});
