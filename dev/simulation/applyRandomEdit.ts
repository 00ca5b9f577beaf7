import { v4 as createUuid } from 'uuid';

import { DuplicateCookbookNameError } from '../../domain/cookbooks/cookbookDraft';
import type { PlanEntryFields } from '../../domain/plan/types';
import {
  createDraftFromRecipe,
  createIngredientDraft,
  createStepDraft,
  type RecipeDraft,
} from '../../domain/recipes/recipeDraft';
import { MEAL_TYPES, type SyncedTableName } from '../../domain/records';
import type { Database } from '../../services/database/database';
import {
  dismissConflict,
  restoreLosingVersion,
} from '../../services/database/repositories/conflicts';
import {
  addRecipesToCookbook,
  moveRecipeInCookbook,
  removeRecipesFromCookbook,
} from '../../services/database/repositories/cookbookEntries';
import {
  createCookbook,
  deleteCookbook,
  getCookbook,
  updateCookbook,
} from '../../services/database/repositories/cookbooks';
import { deleteRecipe, restoreRecipe } from '../../services/database/repositories/deletedRecipes';
import {
  addPlanEntry,
  removePlanEntry,
  restorePlanEntry,
  updatePlanEntry,
} from '../../services/database/repositories/planEntries';
import { setUnitPref } from '../../services/database/repositories/preferences';
import { getRecipe, setRecipeTried } from '../../services/database/repositories/recipes';
import { saveRecipe } from '../../services/database/repositories/saveRecipe';
import type { Random } from '../testing/createRandom';
import { saveTestRecipe } from '../testing/saveTestRecipe';

/** Few names, so that devices often create the same one. */
const COOKBOOK_NAMES = ['Soups', 'SOUPS', 'Baking', 'Weeknights'];
const DATES = ['2027-01-11', '2027-01-12', '2027-03-28'];

type Edit = () => Promise<unknown>;

async function pickId(
  database: Database,
  random: Random,
  table: SyncedTableName,
  isDeleted = false,
): Promise<string | undefined> {
  const rows = await database.kysely
    .selectFrom(table)
    .select('id')
    .where('deletedAt', isDeleted ? 'is not' : 'is', null)
    .orderBy('id')
    .execute();
  // Favouring the first rows makes concurrent edits of one record common.
  return random.pickItem(rows, 2)?.id;
}

function createPlanEntryFields(random: Random): PlanEntryFields {
  return {
    date: random.pickItem(DATES),
    mealType: random.pickItem(MEAL_TYPES),
    servings: random.nextInteger(1, 8),
  };
}

function listPlanEntryEdits(database: Database, random: Random, entryId: string): Edit[] {
  const { date, mealType, servings } = createPlanEntryFields(random);
  return [
    () => updatePlanEntry(database, { entryId, changes: { date } }),
    () => updatePlanEntry(database, { entryId, changes: { mealType, servings } }),
    () => removePlanEntry(database, entryId),
  ];
}

function listRecipeEdits(database: Database, random: Random, recipeId: string): Edit[] {
  const text = `${random.nextInteger(1, 9_999)} g lentils`;
  const draftChanges: ((draft: RecipeDraft) => unknown)[] = [
    draft => (draft.title = text),
    draft => (draft.notes = text),
    draft => (draft.imageUrl = `/images/${createUuid()}`),
    draft => draft.ingredients.splice(random.nextInteger(0, 2), 0, createIngredientDraft(text)),
    draft => draft.ingredients.splice(random.nextInteger(0, 2), 1),
    draft => Object.assign(draft.ingredients[0] ?? {}, { rawText: text }),
    draft => draft.ingredients.reverse(),
    draft => draft.steps.push(createStepDraft(text)),
    draft => Object.assign(draft.steps[0] ?? {}, { text }),
    draft => draft.steps.push(...draft.steps.splice(0, 1)),
  ];
  return [
    ...draftChanges.map(changeDraft => async () => {
      const original = (await getRecipe(database, recipeId))!;
      const draft = createDraftFromRecipe(original);
      changeDraft(draft);
      await saveRecipe(database, { draft, original });
    }),
    () => setRecipeTried(database, { recipeId, tried: random.next() < 0.5 }),
    () => deleteRecipe(database, recipeId),
    () => addPlanEntry(database, { ...createPlanEntryFields(random), recipeId }),
  ];
}

function listCookbookEdits(
  database: Database,
  random: Random,
  cookbookId: string,
  recipeIds: string[],
): Edit[] {
  const name = random.pickItem(COOKBOOK_NAMES);
  return [
    () => updateCookbook(database, { cookbookId, changes: { name } }),
    () => deleteCookbook(database, cookbookId),
    () => addRecipesToCookbook(database, { cookbookId, recipeIds }),
    () => addRecipesToCookbook(database, { cookbookId, recipeIds }),
    () => removeRecipesFromCookbook(database, { cookbookId, recipeIds }),
    async () => {
      const recipeId = (await getCookbook(database, cookbookId))?.recipes.at(-1)?.id ?? '';
      await moveRecipeInCookbook(database, { cookbookId, recipeId, toIndex: 0 });
    },
  ];
}

async function listEdits(database: Database, random: Random, userId: string): Promise<Edit[]> {
  const recipeId = await pickId(database, random, 'recipes');
  const deletedRecipeId = await pickId(database, random, 'recipes', true);
  const cookbookId = await pickId(database, random, 'cookbooks');
  const planEntryId = await pickId(database, random, 'scheduledRecipes');
  const removedPlanEntryId = await pickId(database, random, 'scheduledRecipes', true);
  const conflictId = await pickId(database, random, 'recordConflicts');
  const name = random.pickItem(COOKBOOK_NAMES);

  const edits: Edit[] = [
    () => saveTestRecipe(database, { ingredients: ['1 leek', '2 eggs'], steps: ['Chop', 'Fry'] }),
    () => createCookbook(database, { name, description: null, coverUrl: null }),
    () => setUnitPref(database, userId, random.pickItem(['original', 'metric', 'us'] as const)),
  ];
  if (recipeId) {
    edits.push(...listRecipeEdits(database, random, recipeId));
  }
  if (deletedRecipeId) {
    edits.push(() => restoreRecipe(database, deletedRecipeId));
  }
  if (cookbookId) {
    edits.push(...listCookbookEdits(database, random, cookbookId, recipeId ? [recipeId] : []));
  }
  if (planEntryId) {
    edits.push(...listPlanEntryEdits(database, random, planEntryId));
  }
  if (removedPlanEntryId) {
    edits.push(() => restorePlanEntry(database, removedPlanEntryId));
  }
  if (conflictId) {
    edits.push(
      () => dismissConflict(database, conflictId),
      () => restoreLosingVersion(database, conflictId),
    );
  }
  return edits;
}

/** Makes one of the changes that a user can make, through the app's repositories. */
export async function applyRandomEdit(
  database: Database,
  random: Random,
  userId: string,
): Promise<void> {
  try {
    await random.pickItem(await listEdits(database, random, userId))();
  } catch (error) {
    if (!(error instanceof DuplicateCookbookNameError)) {
      throw error;
    }
  }
}
