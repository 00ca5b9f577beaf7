import { createTickingClock, openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { saveTestRecipe } from '../../../dev/testing/saveTestRecipe';
import { DuplicateCookbookNameError } from '../../../domain/cookbooks/cookbookDraft';
import {
  addRecipesToCookbook,
  moveRecipeInCookbook,
  removeRecipesFromCookbook,
} from './cookbookEntries';
import {
  createCookbook,
  deleteCookbook,
  getCookbook,
  listCookbooks,
  updateCookbook,
} from './cookbooks';
import { getRecipe } from './recipes';

let database;
let cookbookId;
let recipeIds;

const createNamedCookbook = name =>
  createCookbook(database, { name, description: 'Quick', coverUrl: null });
const getTitles = async () =>
  (await getCookbook(database, cookbookId)).recipes.map(recipe => recipe.title).join('');

beforeEach(async () => {
  database = await openTestDatabase(createTickingClock());
  cookbookId = await createNamedCookbook('Süße Café');
  recipeIds = [];
  for (const title of 'ABCD') {
    recipeIds.push((await saveTestRecipe(database, { title })).recipe.id);
  }
  await addRecipesToCookbook(database, { cookbookId, recipeIds });
});

describe('cookbook names', () => {
  it.each(['süße café', 'SÜSSE CAFÉ', 'Süße Café'.normalize('NFD'), ' Süße \u00a0Café '])(
    'treat %j as a duplicate',
    async name => {
      await expect(createNamedCookbook(name)).rejects.toBeInstanceOf(DuplicateCookbookNameError);
    },
  );

  it('are checked on rename', async () => {
    await createNamedCookbook('Baking');
    await expect(
      updateCookbook(database, { cookbookId, changes: { name: 'baking' } }),
    ).rejects.toThrow('You already have a cookbook called “Baking”');
  });

  it('can change case, leaving the other fields alone', async () => {
    await updateCookbook(database, { cookbookId, changes: { name: 'süße café' } });
    expect(await listCookbooks(database)).toMatchObject([
      { name: 'süße café', description: 'Quick' },
    ]);
  });

  it('are free again after a deletion', async () => {
    await deleteCookbook(database, cookbookId);
    const newId = await createNamedCookbook('Süße Café');
    expect(await listCookbooks(database)).toMatchObject([{ id: newId, recipeCount: 0 }]);
  });

  it('cannot be blank', async () => {
    await expect(createNamedCookbook('  ')).rejects.toThrow('Give the cookbook a name');
  });
});

describe('listCookbooks', () => {
  it('lists cookbooks A–Z with their counts and first three recipes', async () => {
    await createNamedCookbook('Éclairs');
    expect(await listCookbooks(database)).toMatchObject([
      { name: 'Éclairs', recipeCount: 0, coverRecipes: [] },
      { recipeCount: 4, coverRecipes: [{ title: 'A' }, { title: 'B' }, { title: 'C' }] },
    ]);
  });

  it('sorts numbers in names by value', async () => {
    await createNamedCookbook('Club 10');
    await createNamedCookbook('Club 2');
    const names = (await listCookbooks(database)).map(cookbook => cookbook.name);
    expect(names).toEqual(['Club 2', 'Club 10', 'Süße Café']);
  });

  it('puts a later recipe with a photo first in the collage', async () => {
    const imageUrl = 'https://example.com/e.jpg';
    const { recipe } = await saveTestRecipe(database, { title: 'E', imageUrl });
    await addRecipesToCookbook(database, { cookbookId, recipeIds: [recipe.id] });
    expect(await listCookbooks(database)).toMatchObject([
      { coverRecipes: [{ title: 'E' }, { title: 'A' }, { title: 'B' }] },
    ]);
  });

  it('leaves out an entry whose recipe has not arrived', async () => {
    await addRecipesToCookbook(database, { cookbookId, recipeIds: ['missing-recipe'] });
    expect(await listCookbooks(database)).toMatchObject([{ recipeCount: 4 }]);
  });
});

describe('cookbook entries', () => {
  it('keep their position when a recipe is added again', async () => {
    await addRecipesToCookbook(database, { cookbookId, recipeIds: [recipeIds[0]] });
    expect(await getTitles()).toBe('ABCD');
  });

  it('go to the end when a removed recipe is added again', async () => {
    await removeRecipesFromCookbook(database, { cookbookId, recipeIds: recipeIds.slice(0, 2) });
    await addRecipesToCookbook(database, { cookbookId, recipeIds: [recipeIds[0]] });
    expect(await getTitles()).toBe('CDA');
  });

  it.each([
    [3, 0, 'DABC'],
    [0, 3, 'BCDA'],
    [0, 2, 'BCAD'],
  ])('move from index %i to %i by writing one row', async (fromIndex, toIndex, expectedTitles) => {
    await database.kysely.updateTable('cookbookEntries').set({ isPending: 0 }).execute();
    await moveRecipeInCookbook(database, { cookbookId, recipeId: recipeIds[fromIndex], toIndex });
    const pendingRows = database.kysely.selectFrom('cookbookEntries').where('isPending', '=', 1);
    expect(await getTitles()).toBe(expectedTitles);
    expect(await pendingRows.selectAll().execute()).toHaveLength(1);
  });
});

it('keeps the recipes of a deleted cookbook', async () => {
  await deleteCookbook(database, cookbookId);
  expect(await getCookbook(database, cookbookId)).toBeNull();
  expect(await getRecipe(database, recipeIds[0])).toMatchObject({ cookbookIds: [] });
});
