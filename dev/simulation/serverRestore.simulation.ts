/** The real server returns to a backup that holds one recipe, while two devices hold later writes. */
import assert from 'node:assert/strict';
import { after, before, beforeEach, it } from 'node:test';

import { subDays } from 'date-fns';

import { listConflicts } from '../../services/database/repositories/conflicts';
import { createCookbook, deleteCookbook } from '../../services/database/repositories/cookbooks';
import { deleteRecipe, restoreRecipe } from '../../services/database/repositories/deletedRecipes';
import { saveTestRecipe } from '../testing/saveTestRecipe';
import { startTemporaryApi, type TemporaryApi } from '../testing/startTemporaryApi';
import { editRecipe, loadRecipe, syncInOrder } from './deviceActions';
import { readDeviceRecords, readServerRecords } from './readRecords';
import { SimulatedDevice } from './SimulatedDevice';

let api: TemporaryApi;
let phone: SimulatedDevice;
let tablet: SimulatedDevice;
let recipeId: string;

before(async () => {
  api = await startTemporaryApi({ SYNC_PAGE_SIZE: '1' });
});
after(() => api.stop());

beforeEach(async () => {
  phone = await SimulatedDevice.start(api.apiUrl, await api.signIn());
  tablet = await SimulatedDevice.start(api.apiUrl, phone.session);
  recipeId = (await saveTestRecipe(phone.database, { steps: ['Chop'] })).recipe.id;
  await syncInOrder(phone, tablet);
  await phone.api.post('/dev/backup');
});

/** Syncs `devices`, then discards every write since the backup. */
async function syncAndRestoreServer(...devices: SimulatedDevice[]): Promise<void> {
  await syncInOrder(...devices);
  await phone.api.post('/dev/restore');
}

const LOST_WRITES: Record<string, () => Promise<unknown>> = {
  'a new recipe': () => saveTestRecipe(phone.database, { ingredients: ['1 leek'] }),
  'an edit': () => editRecipe(phone, recipeId, draft => (draft.title = 'Dal')),
  'a deletion': () => deleteRecipe(phone.database, recipeId),
};

for (const [description, write] of Object.entries(LOST_WRITES)) {
  it(`stores ${description} again, with no conflict`, async () => {
    await write();
    await syncAndRestoreServer(phone, tablet);
    const expectedRecords = await readDeviceRecords(phone.database);

    await syncInOrder(phone, phone, tablet, tablet);

    assert.deepEqual(await readServerRecords(phone.api), expectedRecords);
  });
}

it('stores a lost recipe from a device that only pulled it', async () => {
  const { recipe } = await saveTestRecipe(phone.database, { title: 'Dal' });
  await syncAndRestoreServer(phone, tablet);

  await syncInOrder(tablet, tablet);

  assert.ok((await readServerRecords(tablet.api)).has(`recipes/${recipe.id}`));
});

it('detects the loss after another device has written to the restored server', async () => {
  const { recipe } = await saveTestRecipe(phone.database, { title: 'Dal' });
  await syncAndRestoreServer(phone);
  await saveTestRecipe(tablet.database, { title: 'Stew' });

  await syncInOrder(tablet, phone, phone, tablet);

  assert.equal((await loadRecipe(tablet, recipe.id)).recipe.title, 'Dal');
});

it('keeps a lost edit as a conflict of an edit made after the restore', async () => {
  await editRecipe(phone, recipeId, draft => (draft.title = 'Dal'));
  await syncAndRestoreServer(phone);
  tablet.getCurrentTime = () => Date.now() + 1_000;
  await editRecipe(tablet, recipeId, draft => (draft.title = 'Stew'));

  await syncInOrder(tablet, phone, phone);

  const [conflict] = await listConflicts(phone.database, recipeId);
  assert.deepEqual(conflict?.differences, [
    { label: 'Title', isImage: false, current: 'Stew', other: 'Dal' },
  ]);
});

it('leaves nothing pending on a device that holds a lost conflict', async () => {
  await editRecipe(phone, recipeId, draft => (draft.title = 'Dal'));
  await editRecipe(tablet, recipeId, draft => (draft.title = 'Stew'));
  await syncAndRestoreServer(phone, tablet, phone);

  await syncInOrder(phone, phone);

  assert.equal(phone.engine.getStatus().pendingChanges, 0);
});

it('pushes nothing from a device whose cursor is in the backup', async () => {
  await saveTestRecipe(phone.database, { title: 'Dal' });
  await syncAndRestoreServer(phone);

  const { pendingChanges } = await tablet.sync();

  assert.equal(pendingChanges, 0);
});

it('does not bring back records that were deleted and purged after the restore', async () => {
  const cookbook = { name: 'Soups', description: null, coverUrl: null };
  const cookbookId = await createCookbook(phone.database, cookbook);
  await syncInOrder(phone, tablet);
  await deleteRecipe(tablet.database, recipeId);
  await deleteCookbook(tablet.database, cookbookId);
  // Fills a page, so that the tombstones are in a later one.
  await saveTestRecipe(tablet.database, { steps: ['Chop', 'Fry'] });
  await tablet.sync();
  await tablet.api.post('/dev/purge');
  const expectedRecords = await readServerRecords(tablet.api);
  // The cursor of a write that the server lost 40 days ago.
  await phone.stateStore.updateState({ lastPulledAt: subDays(new Date(), 40).toISOString() });

  await syncInOrder(phone, phone, phone);

  assert.deepEqual(await readServerRecords(phone.api), expectedRecords);
});

it('keeps a recipe that the server purged because it lost the undoing of its deletion', async () => {
  await deleteRecipe(phone.database, recipeId);
  await phone.sync();
  await phone.api.post('/dev/backup');
  await restoreRecipe(phone.database, recipeId);
  await syncAndRestoreServer(phone);
  await phone.api.post('/dev/purge');

  await syncInOrder(phone, phone, phone);

  const records = [...(await readServerRecords(phone.api)).values()];
  assert.equal(records.filter(record => 'title' in record && !record.deletedAt).length, 1);
});
