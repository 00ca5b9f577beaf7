import { createTestServices } from '../../dev/standIns/createTestServices';
import { createStubSyncApi } from '../../dev/testing/createStubSyncApi';
import { openTestDatabase, TEST_USER_ID } from '../../dev/testing/openTestDatabase';
import { saveTestRecipe } from '../../dev/testing/saveTestRecipe';
import { UserStorage } from '../account/UserStorage';
import { scheduleSyncs } from './scheduleSyncs';
import { SyncEngine } from './SyncEngine';
import { SyncStateStore } from './SyncStateStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Resolves after the initial sync, whose request is not in `server.methods`. */
async function startScheduler() {
  const { services, controls } = createTestServices();
  const server = createStubSyncApi();
  const database = await openTestDatabase();
  const images = {
    uploadQueuedImages: jest.fn(() => new Promise<void>(() => {})),
    requeueImages: jest.fn(async () => {}),
    prefetchThumbnails: jest.fn(async () => {}),
  };
  const stateStore = await SyncStateStore.load(
    new UserStorage(services.keyValueStore, TEST_USER_ID),
    database,
  );
  const engine = await SyncEngine.open({ api: server.api, database, stateStore, images });
  const serverListeners = new Set<() => void>();
  const stop = scheduleSyncs(engine, {
    ...services,
    database,
    subscribeToServerChanges(listener) {
      serverListeners.add(listener);
      return () => serverListeners.delete(listener);
    },
  });
  await jest.advanceTimersByTimeAsync(0);
  server.methods.length = 0;
  return { controls, database, engine, images, server, serverListeners, stop };
}

it('syncs at once on start', async () => {
  const { engine } = await startScheduler();

  expect(engine.getStatus()).toMatchObject({ firstSync: null, lastSyncedAt: expect.any(String) });
});

it('pulls every 60 seconds', async () => {
  const { server } = await startScheduler();

  await jest.advanceTimersByTimeAsync(179_000);

  expect(server.methods).toEqual(['get', 'get']);
});

it('pushes a burst of writes in one request', async () => {
  const { database, server } = await startScheduler();

  await saveTestRecipe(database);
  await saveTestRecipe(database);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(server.methods).toEqual(['post', 'get']);
});

it('pushes records while an image upload never ends', async () => {
  const { database, engine, images } = await startScheduler();

  await saveTestRecipe(database);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(images.uploadQueuedImages).toHaveBeenCalledTimes(2);
  expect(engine.getStatus().pendingChanges).toBe(0);
});

it('pulls when the server signals a change', async () => {
  const { server, serverListeners } = await startScheduler();

  serverListeners.forEach(listener => listener());
  await jest.advanceTimersByTimeAsync(0);

  expect(server.methods).toEqual(['get']);
});

it('counts an offline write as pending and sends nothing', async () => {
  const { controls, database, engine, server } = await startScheduler();
  controls.setOnline(false);

  await saveTestRecipe(database);
  await jest.advanceTimersByTimeAsync(120_000);

  expect([engine.getStatus().pendingChanges, server.methods]).toEqual([1, []]);
});

it('syncs on reconnection without waiting for a hanging request', async () => {
  const { controls, database, engine, server } = await startScheduler();
  server.getBehavior = () => 'hang';
  await saveTestRecipe(database);
  await jest.advanceTimersByTimeAsync(1_000);

  controls.setOnline(false);
  server.getBehavior = () => 'respond';
  controls.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(engine.getStatus().pendingChanges).toBe(0);
});

it('neither polls nor listens in the background', async () => {
  const { controls, server, serverListeners } = await startScheduler();

  controls.setForeground(false);
  await jest.advanceTimersByTimeAsync(600_000);

  expect([server.methods, serverListeners.size]).toEqual([[], 0]);
});

it('pushes a pending write on the way to the background', async () => {
  const { controls, database, server } = await startScheduler();
  await saveTestRecipe(database);
  await jest.advanceTimersByTimeAsync(0);

  controls.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.methods).toEqual(['post', 'get']);
});

it('syncs on returning to the foreground', async () => {
  const { controls, server } = await startScheduler();
  controls.setForeground(false);

  controls.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.methods).toEqual(['get']);
});

it('retries a failure after doubling delays', async () => {
  const { engine, server } = await startScheduler();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  server.getBehavior = () => 'disconnect';
  await engine.syncNow();

  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000 + 15_000);

  expect(server.methods).toHaveLength(4);
});

it('still pulls when the server fails on a push', async () => {
  const { database, engine, server } = await startScheduler();
  server.getBehavior = method => (method === 'post' ? 500 : 'respond');
  await saveTestRecipe(database);

  await engine.syncNow();

  expect([server.methods, engine.getStatus().failure]).toEqual([['post', 'get'], 'failed']);
});

it('sends nothing after it is stopped', async () => {
  const { database, server, stop } = await startScheduler();

  stop();
  await saveTestRecipe(database);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(server.methods).toEqual([]);
});

it('cancels a hanging request when the engine closes', async () => {
  const { engine, server } = await startScheduler();
  server.getBehavior = () => 'hang';
  await jest.advanceTimersByTimeAsync(60_000);

  await engine.close();

  expect(engine.getStatus()).toMatchObject({ isSyncing: false, failure: 'unreachable' });
});
