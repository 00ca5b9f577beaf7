import { sql } from 'kysely';

import { getSortKey } from '../../domain/search/normalizeSearchText';
import { createSearchText } from '../../domain/search/searchText';
import { deleteRowsWhereIn, insertOrReplaceRows, splitIntoBatches } from './batchedQueries';
import type { QueryExecutor } from './schema';

/** A subquery for the ingredient names of `recipes.id`, one a line. */
const INGREDIENT_NAMES = sql<string>`(
  select coalesce(group_concat(coalesce(name, rawText), char(10)), '') from ingredients
  where ingredients.recipeId = recipes.id and ingredients.deletedAt is null
)`;

/** A subquery for the names of the cookbooks that hold `recipes.id`, one a line. */
const COOKBOOK_NAMES = sql<string>`(
  select coalesce(group_concat(name, char(10)), '') from cookbookEntries
  inner join cookbooks on cookbooks.id = cookbookId and cookbooks.deletedAt is null
  where cookbookEntries.recipeId = recipes.id and cookbookEntries.deletedAt is null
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
      .select([INGREDIENT_NAMES.as('ingredientNames'), COOKBOOK_NAMES.as('cookbookNames')])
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
      titleText: createSearchText(recipe.title),
      searchText: createSearchText(
        [recipe.ingredientNames, recipe.cookbookNames, recipe.title, recipe.notes].join('\n'),
      ),
      ingredientNames: recipe.ingredientNames,
      cookbookNames: recipe.cookbookNames,
    }));
    await insertOrReplaceRows(executor, 'recipeSearch', rows);
  }
}

/** Returns the ids of the recipes whose search text holds the name of one of `cookbookIds`. */
export async function selectRecipeIdsInCookbooks(
  executor: QueryExecutor,
  cookbookIds: readonly string[],
): Promise<string[]> {
  let recipeIds: string[] = [];
  for (const batch of splitIntoBatches(cookbookIds)) {
    const entries = await executor
      .selectFrom('cookbookEntries')
      .select('recipeId')
      .where('cookbookId', 'in', batch)
      .where('deletedAt', 'is', null)
      .execute();
    recipeIds = recipeIds.concat(entries.map(entry => entry.recipeId));
  }
  return recipeIds;
}
