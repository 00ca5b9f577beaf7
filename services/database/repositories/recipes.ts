import type { RecipeDetails, RecipeSummary } from '../../../domain/recipes/types';
import type { SyncedRecords } from '../../../domain/records';
import { selectRowsByKey } from '../batchedQueries';
import type { Database } from '../database';
import { toRecord } from '../rowMapping';
import type { QueryExecutor, SyncedRow } from '../schema';
import { selectCookbookIds } from './cookbookEntries';
import { RECIPE_SUMMARY_COLUMNS, toRecipeSummary } from './recipeSummaries';

export interface TriedChange {
  recipeId: string;
  tried: boolean;
}

/** Returns the ingredients or steps of `recipeId` in order, deleted ones included. */
export async function selectRecipeRows<Table extends 'ingredients' | 'steps'>(
  executor: QueryExecutor,
  table: Table,
  recipeId: string,
): Promise<SyncedRecords[Table][]> {
  const rows = await executor
    .selectFrom<'ingredients' | 'steps'>(table)
    .selectAll()
    .where('recipeId', '=', recipeId)
    .orderBy('position')
    .orderBy('id')
    .execute();
  return rows.map(row => toRecord(table, row as unknown as SyncedRow<Table>));
}

/** Returns null if the recipe is missing or deleted. */
export function getRecipe(database: Database, recipeId: string): Promise<RecipeDetails | null> {
  return database.read(async executor => {
    const [row] = await selectRowsByKey(executor, 'recipes', [recipeId]);
    if (!row || row.deletedAt !== null) {
      return null;
    }
    const ingredients = await selectRecipeRows(executor, 'ingredients', recipeId);
    const steps = await selectRecipeRows(executor, 'steps', recipeId);
    return {
      recipe: toRecord('recipes', row),
      ingredients: ingredients.filter(ingredient => ingredient.deletedAt === null),
      steps: steps.filter(step => step.deletedAt === null),
      cookbookIds: await selectCookbookIds(executor, recipeId),
    };
  });
}

export async function findRecipeBySourceKey(
  database: Database,
  sourceKey: string,
): Promise<RecipeSummary | null> {
  const row = await database.kysely
    .selectFrom('recipes')
    .select(RECIPE_SUMMARY_COLUMNS)
    .where('sourceKey', '=', sourceKey)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? toRecipeSummary(row) : null;
}

/** Setting `tried` on a recipe that is already tried records that it was cooked again. */
export function setRecipeTried(
  database: Database,
  { recipeId, tried }: TriedChange,
): Promise<void> {
  return database.write(writer =>
    writer.update('recipes', [{ id: recipeId, tried, triedAt: tried ? writer.now : null }]),
  );
}
