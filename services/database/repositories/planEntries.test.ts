import { createTickingClock, openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { saveTestRecipe } from '../../../dev/testing/saveTestRecipe';
import type { PlanEntryFields } from '../../../domain/plan/types';
import { createDraftFromRecipe } from '../../../domain/recipes/recipeDraft';
import type { RecipeDetails } from '../../../domain/recipes/types';
import type { Database } from '../database';
import { deleteRecipe, restoreRecipe } from './deletedRecipes';
import {
  addPlanEntry,
  listPlanEntries,
  listPlannedIngredientLines,
  removePlanEntry,
  restorePlanEntry,
  updatePlanEntry,
} from './planEntries';
import { saveRecipe } from './saveRecipe';

const WEEK_START = '2027-01-11';

let database: Database;
let soup: RecipeDetails;

beforeEach(async () => {
  database = await openTestDatabase(createTickingClock());
  soup = await saveTestRecipe(database, { servings: 4, ingredients: ['2 leeks', '1 cup milk'] });
});

function planSoup(fields: Partial<PlanEntryFields> = {}) {
  const defaults = { date: WEEK_START, mealType: 'dinner', servings: 2 } as const;
  return addPlanEntry(database, { recipeId: soup.recipe.id, ...defaults, ...fields });
}

async function listEntryIds() {
  return (await listPlanEntries(database, WEEK_START)).map(entry => entry.id);
}

test('an entry has its own id and servings beside those of its recipe', async () => {
  const id = await planSoup({ mealType: 'lunch', servings: 6 });

  expect(await listPlanEntries(database, WEEK_START)).toMatchObject([
    { id, mealType: 'lunch', servings: 6, recipe: { id: soup.recipe.id, servings: 4 } },
  ]);
});

test('a week holds the entries from its Monday to its Sunday', async () => {
  for (const date of ['2027-01-18', '2027-01-17', '2027-01-11', '2027-01-10']) {
    await planSoup({ date });
  }

  const entries = await listPlanEntries(database, WEEK_START);

  expect(entries.map(entry => entry.date)).toEqual(['2027-01-11', '2027-01-17']);
});

test('a move to another week keeps the meal and the servings', async () => {
  const entryId = await planSoup({ mealType: 'lunch', servings: 6 });

  await updatePlanEntry(database, { entryId, changes: { date: '2027-01-20' } });

  expect(await listPlanEntries(database, '2027-01-18')).toMatchObject([
    { date: '2027-01-20', mealType: 'lunch', servings: 6 },
  ]);
});

test('removing an entry keeps the other entries of its recipe', async () => {
  const [removedId, keptId] = [await planSoup(), await planSoup()];

  await removePlanEntry(database, removedId);

  expect(await listEntryIds()).toEqual([keptId]);
});

test('a restored entry returns to its position', async () => {
  const [firstId, secondId] = [await planSoup(), await planSoup()];
  await removePlanEntry(database, firstId);

  await restorePlanEntry(database, firstId);

  expect(await listEntryIds()).toEqual([firstId, secondId]);
});

test('the entries of a deleted recipe are hidden', async () => {
  await planSoup();

  await deleteRecipe(database, soup.recipe.id);

  expect(await listEntryIds()).toEqual([]);
  expect(await listPlannedIngredientLines(database, WEEK_START)).toEqual([]);
});

test('a restored recipe has the entries that it had when it was deleted', async () => {
  const [removedId, keptId] = [await planSoup(), await planSoup()];
  await removePlanEntry(database, removedId);
  await deleteRecipe(database, soup.recipe.id);

  await restoreRecipe(database, soup.recipe.id);

  expect(await listEntryIds()).toEqual([keptId]);
});

test('a recipe that is planned twice gives its lines at both scales', async () => {
  await planSoup({ servings: 2 });
  await planSoup({ servings: 6 });

  expect(await listPlannedIngredientLines(database, WEEK_START)).toEqual([
    { rawText: '2 leeks', scaleFactor: 0.5, recipeTitle: 'Lentil Soup' },
    { rawText: '1 cup milk', scaleFactor: 0.5, recipeTitle: 'Lentil Soup' },
    { rawText: '2 leeks', scaleFactor: 1.5, recipeTitle: 'Lentil Soup' },
    { rawText: '1 cup milk', scaleFactor: 1.5, recipeTitle: 'Lentil Soup' },
  ]);
});

test('a deleted ingredient gives no line', async () => {
  await planSoup();
  const draft = createDraftFromRecipe(soup);
  draft.ingredients.pop();
  await saveRecipe(database, { draft, original: soup });

  const lines = await listPlannedIngredientLines(database, WEEK_START);

  expect(lines.map(line => line.rawText)).toEqual(['2 leeks']);
});
