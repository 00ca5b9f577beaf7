import { sql } from 'kysely';

import { getSortKey, normalizeSearchText } from '../../domain/search/normalizeSearchText';
import {
  deleteRowsWhereIn,
  insertOrReplaceRows,
  selectRowsByKey,
  splitIntoBatches,
} from './batchedQueries';
import type { QueryExecutor } from './schema';

/** A subquery for the ingredient names of `recipes.id`, one a line. */
export const INGREDIENT_NAMES = sql<string | null>`(
  select group_concat(coalesce(name, rawText), char(10)) from ingredients
  where ingredients.recipeId = recipes.id and ingredients.deletedAt is null
)`;

/** Rebuilds the recipeSearch rows of `recipeIds`. A missing or deleted recipe gets no row. */
export async function reindexRecipes(
  executor: QueryExecutor,
  recipeIds: readonly string[],
): Promise<void> {
  await deleteRowsWhereIn(executor, 'recipeSearch', 'recipeId', recipeIds);
  for (const batch of splitIntoBatches(recipeIds)) {
    const recipes = await executor
      .selectFrom('recipes')
      .select(['id', 'title', 'notes', 'mealTypes', 'tried', 'triedAt', 'createdAt'])
      .select(INGREDIENT_NAMES.as('ingredientNames'))
      .where('id', 'in', batch)
      .where('deletedAt', 'is', null)
      .execute();
    const rows = recipes.map(recipe => ({
      recipeId: recipe.id,
      createdAt: recipe.createdAt,
      tried: recipe.tried,
      triedAt: recipe.triedAt,
      mealTypes: recipe.mealTypes,
      sortKey: getSortKey(recipe.title),
      titleText: normalizeSearchText(recipe.title),
      ingredientText: normalizeSearchText(recipe.ingredientNames ?? ''),
      noteText: normalizeSearchText(recipe.notes ?? ''),
    }));
    await insertOrReplaceRows(executor, 'recipeSearch', rows);
  }
}

/** Rebuilds the cookbookSearch rows of `cookbookIds`. A missing or deleted one gets no row. */
export async function reindexCookbooks(
  executor: QueryExecutor,
  cookbookIds: readonly string[],
): Promise<void> {
  await deleteRowsWhereIn(executor, 'cookbookSearch', 'cookbookId', cookbookIds);
  const cookbooks = await selectRowsByKey(executor, 'cookbooks', cookbookIds);
  const rows = cookbooks
    .filter(cookbook => cookbook.deletedAt === null)
    .map(cookbook => ({ cookbookId: cookbook.id, nameText: normalizeSearchText(cookbook.name) }));
  await insertOrReplaceRows(executor, 'cookbookSearch', rows);
}
