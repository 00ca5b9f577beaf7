import { millisecondsInDay } from 'date-fns/constants';

import {
  DELETED_RECIPE_RETENTION_DAYS,
  type DeletedRecipeSummary,
} from '../../../domain/recipes/types';
import { selectRowsByKey } from '../batchedQueries';
import type { Database } from '../database';
import type { RecordWriter } from '../RecordWriter';
import { RECIPE_SUMMARY_COLUMNS, toRecipeSummary } from './recipeSummaries';

/** Returns the earliest `deletedAt` of a recipe that can still be restored. */
export function getRetentionCutoff(database: Database): string {
  const retentionMs = DELETED_RECIPE_RETENTION_DAYS * millisecondsInDay;
  return new Date(database.getCurrentTime() - retentionMs).toISOString();
}

/** Changes `deletedAt` on the recipe and on those of its entries that have the same value. */
export async function setRecipeDeletedAt(
  writer: RecordWriter,
  recipeId: string,
  deletedAt: string | null,
): Promise<void> {
  const [recipe] = await selectRowsByKey(writer.transaction, 'recipes', [recipeId]);
  if (!recipe) {
    throw new Error(`Recipe ${recipeId} does not exist.`);
  }
  if ((recipe.deletedAt === null) === (deletedAt === null)) {
    return;
  }
  const entries = await writer.transaction
    .selectFrom('cookbookEntries')
    .select('cookbookId')
    .where('recipeId', '=', recipeId)
    .where('deletedAt', recipe.deletedAt === null ? 'is' : '=', recipe.deletedAt)
    .execute();
  await writer.update('recipes', [{ id: recipeId, deletedAt }]);
  await writer.update(
    'cookbookEntries',
    entries.map(({ cookbookId }) => ({ cookbookId, recipeId, deletedAt })),
  );
}

export function deleteRecipe(database: Database, recipeId: string): Promise<void> {
  return database.write(writer => setRecipeDeletedAt(writer, recipeId, writer.now));
}

/** Restores the recipe with the cookbook entries that its deletion removed. */
export function writeRecipeRestore(writer: RecordWriter, recipeId: string): Promise<void> {
  return setRecipeDeletedAt(writer, recipeId, null);
}

export function restoreRecipe(database: Database, recipeId: string): Promise<void> {
  return database.write(writer => writeRecipeRestore(writer, recipeId));
}

/** Returns the recipes that can still be restored, last deleted first. */
export async function listDeletedRecipes(database: Database): Promise<DeletedRecipeSummary[]> {
  const rows = await database.kysely
    .selectFrom('recipes')
    .select([...RECIPE_SUMMARY_COLUMNS, 'deletedAt'])
    .where('deletedAt', '>', getRetentionCutoff(database))
    .orderBy('deletedAt', 'desc')
    .$narrowType<{ deletedAt: string }>()
    .execute();
  return rows.map(row => ({ ...toRecipeSummary(row), deletedAt: row.deletedAt }));
}
