import { createMemoryKeyValueStore } from '../../dev/standIns/createMemoryKeyValueStore';
import { openTestDatabase, TEST_USER_ID } from '../../dev/testing/openTestDatabase';
import { UserStorage } from '../account/UserStorage';
import { SyncStateStore } from './SyncStateStore';

const CURSOR = '2027-01-10T12:00:00.000001Z';

async function storeCursor() {
  const storage = new UserStorage(createMemoryKeyValueStore(), TEST_USER_ID);
  const database = await openTestDatabase();
  await (await SyncStateStore.load(storage, database)).updateState({ lastPulledAt: CURSOR });
  return { storage, database };
}

it('resumes from the stored cursor', async () => {
  const { storage, database } = await storeCursor();

  const stateStore = await SyncStateStore.load(storage, database);

  expect(stateStore.getState().lastPulledAt).toBe(CURSOR);
});

it('starts a first sync if the state was restored without its database', async () => {
  const { storage } = await storeCursor();

  const stateStore = await SyncStateStore.load(storage, await openTestDatabase());

  expect(stateStore.getState().lastPulledAt).toBeNull();
});
