import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { saveTestRecipe } from '../../../dev/testing/saveTestRecipe';
import { NotesTooLongError } from '../../../domain/cooking/appendCookingNote';
import { RECIPE_LIMITS } from '../../../domain/recipes/recipeDraft';
import { getRecipe } from './recipes';
import { saveCookingResult } from './saveCookingResult';

const NOW = new Date(2027, 2, 4, 19);

let database;
let recipeId;

const getRecipeRecord = async () => (await getRecipe(database, recipeId)).recipe;
const updateRecipe = fields =>
  database.write(writer => writer.update('recipes', [{ id: recipeId, ...fields }]));
const saveResult = result =>
  saveCookingResult(database, { recipeId, shouldMarkTried: false, note: '', ...result });

beforeEach(async () => {
  database = await openTestDatabase(() => NOW.getTime());
  recipeId = (await saveTestRecipe(database, { title: 'Soup' })).recipe.id;
});

it('marks the recipe tried', async () => {
  await saveResult({ shouldMarkTried: true });
  expect(await getRecipeRecord()).toMatchObject({ tried: true, triedAt: NOW.toISOString() });
});

it('saves a first note with its date', async () => {
  await saveResult({ note: ' Less salt\n' });
  expect((await getRecipeRecord()).notes).toBe('4 Mar 2027: Less salt');
});

it('keeps the edits made since cooking started', async () => {
  await updateRecipe({ title: 'Lentil soup', notes: 'Freezes well.' });
  await saveResult({ note: 'Less salt' });
  expect(await getRecipeRecord()).toMatchObject({
    title: 'Lentil soup',
    notes: 'Freezes well.\n\n4 Mar 2027: Less salt',
  });
});

it('writes nothing for a blank note without shouldMarkTried', async () => {
  await updateRecipe({ tried: true, triedAt: '2026-01-01T12:00:00.000Z' });
  const expected = await getRecipeRecord();
  await saveResult({ note: '  ' });
  expect(await getRecipeRecord()).toEqual(expected);
});

it('rejects a note that exceeds the limit of the notes', async () => {
  await updateRecipe({ notes: 'a'.repeat(RECIPE_LIMITS.notesLength) });
  await expect(saveResult({ note: 'Less salt' })).rejects.toThrow(NotesTooLongError);
});
