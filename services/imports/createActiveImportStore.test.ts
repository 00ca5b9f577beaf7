import { createMemoryKeyValueStore } from '../../dev/standIns/createMemoryKeyValueStore';
import { openTestDatabase } from '../../dev/testing/openTestDatabase';
import { UserStorage } from '../account/UserStorage';
import { listPendingImports } from '../database/repositories/pendingImports';
import { createActiveImportStore } from './createActiveImportStore';

const LINK = 'https://example.com/stew';

let database;
let openStore;

beforeEach(async () => {
  const storage = new UserStorage(createMemoryKeyValueStore(), 'user');
  database = await openTestDatabase();
  openStore = () => createActiveImportStore(storage, database);
  await openStore().setUrl(LINK);
});

test('a running import is not a pending import', async () => {
  expect(await listPendingImports(database)).toEqual([]);
});

test('an interrupted import is queued after a restart', async () => {
  await openStore().queueStoredUrl();

  expect(await listPendingImports(database)).toMatchObject([{ url: LINK, status: 'queued' }]);
});

test('an import that ended is not queued', async () => {
  await openStore().setUrl(null);

  await openStore().queueStoredUrl();

  expect(await listPendingImports(database)).toEqual([]);
});

test('an import that starts during recovery does not replace the interrupted one', async () => {
  const store = openStore();

  await Promise.all([store.queueStoredUrl(), store.setUrl('https://example.com/pie')]);

  expect(await listPendingImports(database)).toMatchObject([{ url: LINK }]);
});
