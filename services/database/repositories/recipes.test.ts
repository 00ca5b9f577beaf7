import { openTestDatabase, TEST_USER_ID } from '../../../dev/testing/openTestDatabase';
import { saveTestRecipe } from '../../../dev/testing/saveTestRecipe';
import { getCollectionCounts } from './collectionCounts';
import { removeRecipesFromCookbook } from './cookbookEntries';
import { createCookbook, getCookbook } from './cookbooks';
import { deleteRecipe, listDeletedRecipes, restoreRecipe } from './deletedRecipes';
import { getUnitPref, setUnitPref } from './preferences';
import { findRecipeBySourceKey, getRecipe, setRecipeTried } from './recipes';

let database;
let now;
let recipeId;
let cookbookId;

beforeEach(async () => {
  now = '2027-01-01T12:00:00.000Z';
  database = await openTestDatabase(() => Date.parse(now));
  cookbookId = await createCookbook(database, { name: 'Soups', description: null, coverUrl: null });
  const fields = { sourceKey: 'example.com/soup', cookbookIds: [cookbookId], steps: ['Simmer.'] };
  recipeId = (await saveTestRecipe(database, fields)).recipe.id;
});

describe('setRecipeTried', () => {
  const getRecipeRecord = async () => (await getRecipe(database, recipeId)).recipe;

  it('sets triedAt to now', async () => {
    await setRecipeTried(database, { recipeId, tried: true });
    expect(await getRecipeRecord()).toMatchObject({ tried: true, triedAt: now });
  });

  it('updates triedAt when the recipe is cooked again', async () => {
    await setRecipeTried(database, { recipeId, tried: true });
    now = '2027-02-01T12:00:00.000Z';
    await setRecipeTried(database, { recipeId, tried: true });
    expect(await getRecipeRecord()).toMatchObject({ tried: true, triedAt: now });
  });

  it('clears triedAt when turned off', async () => {
    await setRecipeTried(database, { recipeId, tried: true });
    await setRecipeTried(database, { recipeId, tried: false });
    expect(await getRecipeRecord()).toMatchObject({ tried: false, triedAt: null });
  });
});

describe('findRecipeBySourceKey', () => {
  it('finds the recipe saved from the link', async () => {
    expect(await findRecipeBySourceKey(database, 'example.com/soup')).toMatchObject({
      id: recipeId,
    });
  });

  it('ignores a deleted recipe', async () => {
    await deleteRecipe(database, recipeId);
    expect(await findRecipeBySourceKey(database, 'example.com/soup')).toBeNull();
  });
});

describe('deleting a recipe', () => {
  it('hides it and removes it from its cookbooks', async () => {
    await deleteRecipe(database, recipeId);
    expect(await getRecipe(database, recipeId)).toBeNull();
    expect((await getCookbook(database, cookbookId)).recipes).toEqual([]);
  });

  it('is undone, with its rows and cookbook entries, by restoreRecipe', async () => {
    await deleteRecipe(database, recipeId);
    await restoreRecipe(database, recipeId);
    expect(await getRecipe(database, recipeId)).toMatchObject({
      steps: [{ text: 'Simmer.' }],
      cookbookIds: [cookbookId],
    });
  });

  it('does not restore an entry that was removed earlier', async () => {
    await removeRecipesFromCookbook(database, { cookbookId, recipeIds: [recipeId] });
    now = '2027-01-02T12:00:00.000Z';
    await deleteRecipe(database, recipeId);
    await restoreRecipe(database, recipeId);
    expect((await getRecipe(database, recipeId)).cookbookIds).toEqual([]);
  });

  it.each([
    ['2027-01-31T11:59:59.000Z', 1],
    ['2027-01-31T12:00:00.000Z', 0],
  ])('lists it for 30 days: at %s there are %i', async (time, expectedCount) => {
    await deleteRecipe(database, recipeId);
    now = time;
    expect(await listDeletedRecipes(database)).toHaveLength(expectedCount);
  });

  it('moves it from the recipe count to the deleted count', async () => {
    await deleteRecipe(database, recipeId);
    expect(await getCollectionCounts(database)).toEqual({
      recipeCount: 0,
      cookbookCount: 1,
      deletedRecipeCount: 1,
    });
  });
});

describe('the unit preference', () => {
  it('defaults to original', async () => {
    expect(await getUnitPref(database, TEST_USER_ID)).toBe('original');
  });

  it('holds the last value set', async () => {
    await setUnitPref(database, TEST_USER_ID, 'us');
    await setUnitPref(database, TEST_USER_ID, 'metric');
    expect(await getUnitPref(database, TEST_USER_ID)).toBe('metric');
  });
});
