/** Fixed scenarios on two devices of one user, against the real server. */
import assert from 'node:assert/strict';
import { after, before, beforeEach, it } from 'node:test';

import { millisecondsInDay } from 'date-fns/constants';

import { dismissConflict, listConflicts } from '../../services/database/repositories/conflicts';
import { createCookbook, listCookbooks } from '../../services/database/repositories/cookbooks';
import { deleteRecipe } from '../../services/database/repositories/deletedRecipes';
import { setRecipeTried } from '../../services/database/repositories/recipes';
import { saveTestRecipe } from '../testing/saveTestRecipe';
import { startTemporaryApi, type TemporaryApi } from '../testing/startTemporaryApi';
import { editRecipe, loadRecipe, syncInOrder } from './deviceActions';
import { readDeviceRecords } from './readRecords';
import { createNetworkError, RELIABLE_NETWORK, SimulatedDevice } from './SimulatedDevice';

const IMAGE_URL = '/images/00000000-0000-4000-8000-000000000001';

let api: TemporaryApi;
let phone: SimulatedDevice;
let tablet: SimulatedDevice;
let recipeId: string;

before(async () => {
  api = await startTemporaryApi({ SYNC_PAGE_SIZE: '3' });
});
after(() => api.stop());

beforeEach(async () => {
  phone = await SimulatedDevice.start(api.apiUrl, await api.signIn());
  tablet = await SimulatedDevice.start(api.apiUrl, await api.signIn(phone.session.user.email));
  const saved = await saveTestRecipe(phone.database, { ingredients: ['1 leek'], steps: ['Chop'] });
  recipeId = saved.recipe.id;
  await syncInOrder(phone, tablet);
});

async function deleteAndPurgeRecipe(): Promise<void> {
  await deleteRecipe(phone.database, recipeId);
  await phone.sync();
  await phone.api.post('/dev/purge');
}

it('counts an offline title edit as one pending change', async () => {
  phone.network = () => Promise.reject(createNetworkError());
  await editRecipe(phone, recipeId, draft => (draft.title = 'Dal'));

  const { failure, pendingChanges } = await phone.sync();

  assert.deepEqual({ failure, pendingChanges }, { failure: 'unreachable', pendingChanges: 1 });
});

it('keeps both a step edit and an offline photo change', async () => {
  await editRecipe(phone, recipeId, draft => (draft.steps[0]!.text = 'Slice'));
  await editRecipe(tablet, recipeId, draft => (draft.imageUrl = IMAGE_URL));

  await syncInOrder(phone, tablet, phone);

  const { recipe, steps } = await loadRecipe(phone, recipeId);
  assert.deepEqual([recipe.imageUrl, steps[0]?.text], [IMAGE_URL, 'Slice']);
});

it('requeues a pushed photo that the server does not have', async () => {
  await editRecipe(tablet, recipeId, draft => (draft.imageUrl = IMAGE_URL));

  await tablet.sync();

  assert.deepEqual(tablet.requeuedImageUrls, [IMAGE_URL]);
});

it('keeps a recipe tried and pending when an older pull response arrives', async () => {
  await editRecipe(tablet, recipeId, draft => (draft.title = 'Dal'));
  await tablet.sync();
  phone.network = async send => {
    const response = await send();
    await setRecipeTried(phone.database, { recipeId, tried: true });
    return response;
  };

  const { pendingChanges } = await phone.sync();

  assert.deepEqual([(await loadRecipe(phone, recipeId)).recipe.tried, pendingChanges], [true, 1]);
});

it('shows the losing title as a conflict on the other device', async () => {
  await editRecipe(phone, recipeId, draft => (draft.title = 'Dal'));
  tablet.getCurrentTime = () => Date.now() + 1_000;
  await editRecipe(tablet, recipeId, draft => (draft.title = 'Stew'));

  await syncInOrder(phone, tablet, phone);

  const [conflict] = await listConflicts(phone.database, recipeId);
  assert.deepEqual(conflict?.differences, [
    { label: 'Title', isImage: false, current: 'Stew', other: 'Dal' },
  ]);
});

it('removes a conflict that is dismissed while its tombstone is in flight', async () => {
  await editRecipe(phone, recipeId, draft => (draft.title = 'Dal'));
  await editRecipe(tablet, recipeId, draft => (draft.title = 'Stew'));
  await syncInOrder(phone, tablet, phone);
  const conflictId = (await listConflicts(phone.database))[0]!.id;
  await phone.api.post('/dev/purge');
  phone.network = async send => {
    const response = await send();
    await dismissConflict(phone.database, conflictId);
    phone.network = RELIABLE_NETWORK;
    return response;
  };

  await syncInOrder(phone, phone);

  const records = await readDeviceRecords(phone.database);
  assert.equal(records.has(`recordConflicts/${conflictId}`), false);
});

it('keeps two cookbooks that were created with one name', async () => {
  for (const { database } of [phone, tablet]) {
    await createCookbook(database, { name: 'Soups', description: null, coverUrl: null });
  }

  await syncInOrder(phone, tablet);

  const names = (await listCookbooks(tablet.database)).map(cookbook => cookbook.name);
  assert.deepEqual(names, ['Soups', 'Soups (2)']);
});

it('resumes a dropped first sync from its last page, with progress', async () => {
  await saveTestRecipe(phone.database, { title: 'Dal' });
  await phone.sync();
  const newDevice = await SimulatedDevice.start(api.apiUrl, phone.session);
  let requestCount = 0;
  newDevice.network = send =>
    ++requestCount === 2 ? Promise.reject(createNetworkError()) : send();

  await newDevice.sync();
  await newDevice.restart();
  assert.deepEqual(newDevice.engine.getStatus().firstSync, { receivedCount: 3, totalCount: 4 });
  await newDevice.sync();

  assert.deepEqual([requestCount, (await readDeviceRecords(newDevice.database)).size], [3, 4]);
});

it('pushes a change that was pending at a 401 after the next sign-in', async () => {
  await phone.api.post('/auth/sign-out');
  await editRecipe(phone, recipeId, draft => (draft.title = 'Dal'));
  assert.equal((await phone.sync()).pendingChanges, 1);

  phone.session = await api.signIn(phone.session.user.email);
  await phone.restart();
  await syncInOrder(phone, tablet);

  assert.equal((await loadRecipe(tablet, recipeId)).recipe.title, 'Dal');
});

it('keeps a refused record pending and pushes the others', async () => {
  await phone.database.write(writer => writer.update('recipes', [{ id: recipeId, servings: 0 }]));
  await saveTestRecipe(phone.database, { title: 'Dal' });

  const { pendingChanges, refusedCount } = await phone.sync();

  assert.deepEqual({ pendingChanges, refusedCount }, { pendingChanges: 1, refusedCount: 1 });
});

it('removes a recipe that was purged while the device was offline for 40 days', async () => {
  await deleteAndPurgeRecipe();

  await tablet.sync();

  assert.equal((await readDeviceRecords(tablet.database)).size, 0);
});

it('exchanges the edits of a recipe after a device was offline for 40 days', async () => {
  await editRecipe(tablet, recipeId, draft => (draft.steps[0]!.text = 'Slice'));
  phone.getCurrentTime = () => Date.now() + 40 * millisecondsInDay;
  await editRecipe(phone, recipeId, draft => (draft.title = 'Dal'));
  await phone.sync();
  await phone.api.post('/dev/purge');

  await tablet.sync();

  const { recipe, steps } = await loadRecipe(tablet, recipeId);
  assert.deepEqual([recipe.title, steps[0]?.text], ['Dal', 'Slice']);
});

it('saves a pending edit of a purged recipe whole, under new ids', async () => {
  await deleteAndPurgeRecipe();
  await editRecipe(tablet, recipeId, draft => (draft.steps[0]!.text = 'Slice'));

  await syncInOrder(tablet, tablet, phone);

  const { id } = await phone.database.kysely
    .selectFrom('recipes')
    .select('id')
    .where('id', '!=', recipeId)
    .executeTakeFirstOrThrow();
  const { ingredients, steps } = await loadRecipe(phone, id);
  assert.deepEqual([ingredients[0]?.rawText, steps[0]?.text], ['1 leek', 'Slice']);
});

it('queues edits while a request hangs, and pushes them after cancellation', async () => {
  const hangingRequest = Promise.withResolvers<void>();
  phone.network = send => hangingRequest.promise.then(send);
  const hangingSync = phone.sync();

  await editRecipe(phone, recipeId, draft => (draft.title = 'Dal'));
  phone.engine.cancelSync();
  hangingRequest.resolve();
  await hangingSync;
  phone.network = RELIABLE_NETWORK;
  await syncInOrder(phone, tablet);

  assert.equal((await loadRecipe(tablet, recipeId)).recipe.title, 'Dal');
});
