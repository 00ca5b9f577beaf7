import { flushBeforeSignOut, SIGN_OUT_FLUSH_TIMEOUT_MS } from './accountActions';

const waitForever = () => new Promise<void>(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sign-out reports the pending count at its timeout while requests hang', async () => {
  const pendingCount = flushBeforeSignOut({
    sync: { syncNow: waitForever, getStatus: () => ({ pendingChanges: 2 }) },
    images: { uploadQueuedImages: waitForever, countPendingPhotos: async () => 1 },
  });

  await jest.advanceTimersByTimeAsync(SIGN_OUT_FLUSH_TIMEOUT_MS);

  expect(await pendingCount).toBe(3);
});
