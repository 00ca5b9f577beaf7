import { createTickingClock, openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { saveTestRecipe } from '../../../dev/testing/saveTestRecipe';
import type { RecipeDetails } from '../../../domain/recipes/types';
import type { SyncedTableName } from '../../../domain/records';
import { storeServerRecords } from '../../sync/storeServerRecords';
import type { Database } from '../database';
import { dismissConflict, listConflicts, restoreLosingVersion } from './conflicts';
import { createCookbook } from './cookbooks';
import { deleteRecipe } from './deletedRecipes';
import { getRecipe } from './recipes';

const CONFLICT_ID = 'conflict';
const EDITED_AT = '2027-01-01T00:00:00.000Z';

let database: Database;
let saved: RecipeDetails;

beforeEach(async () => {
  database = await openTestDatabase(createTickingClock());
  const cookbook = { name: 'Soups', description: null, coverUrl: null };
  const cookbookIds = [await createCookbook(database, cookbook)];
  saved = await saveTestRecipe(database, { steps: ['Simmer'], cookbookIds });
});

function storeConflict(recordType: SyncedTableName, version: { id: string }, changes: object) {
  const conflict = {
    id: CONFLICT_ID,
    recordType,
    recordKey: version.id,
    recipeId: saved.recipe.id,
    losingVersion: { ...version, ...changes, updatedAt: EDITED_AT },
    createdAt: EDITED_AT,
    updatedAt: EDITED_AT,
    deletedAt: null,
  };
  return database.writeRemote(writer => storeServerRecords(writer, 'recordConflicts', [conflict]));
}

it('lists only the fields that differ', async () => {
  await storeConflict('recipes', saved.recipe, { cookMin: 90, mealTypes: ['lunch'] });

  const [conflict] = await listConflicts(database, saved.recipe.id);

  expect(conflict?.differences).toEqual([
    { label: 'Cook time', isImage: false, current: null, other: '1 h 30' },
    { label: 'Meal types', isImage: false, current: null, other: 'Lunch' },
  ]);
});

it('names a step’s conflict after its recipe', async () => {
  await storeConflict('steps', saved.steps[0]!, { text: 'Boil' });

  expect(await listConflicts(database)).toMatchObject([{ subject: 'Lentil Soup' }]);
});

it('leaves out another recipe’s conflict', async () => {
  await storeConflict('recipes', saved.recipe, { title: 'Dal' });

  expect(await listConflicts(database, 'another recipe')).toEqual([]);
});

it('leaves out a conflict that differs only in position', async () => {
  await storeConflict('steps', saved.steps[0]!, { position: 1 });

  expect(await listConflicts(database)).toEqual([]);
});

it('leaves out a dismissed conflict', async () => {
  await storeConflict('recipes', saved.recipe, { title: 'Dal' });

  await dismissConflict(database, CONFLICT_ID);

  expect(await listConflicts(database)).toEqual([]);
});

it('restores the losing version as a newer edit', async () => {
  await storeConflict('steps', saved.steps[0]!, { text: 'Boil' });

  await restoreLosingVersion(database, CONFLICT_ID);

  const [step] = (await getRecipe(database, saved.recipe.id))!.steps;
  expect([step?.text, step!.updatedAt > saved.steps[0]!.updatedAt]).toEqual(['Boil', true]);
});

it('returns a recipe to its cookbooks when an edit that lost to a deletion is restored', async () => {
  await storeConflict('recipes', saved.recipe, { title: 'Dal' });
  await deleteRecipe(database, saved.recipe.id);

  await restoreLosingVersion(database, CONFLICT_ID);

  expect(await getRecipe(database, saved.recipe.id)).toMatchObject({
    recipe: { title: 'Dal' },
    cookbookIds: saved.cookbookIds,
  });
});
