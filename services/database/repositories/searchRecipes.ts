import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { findSearchMatch } from '../../../domain/search/findSearchMatch';
import { parseSearchTerms } from '../../../domain/search/parseSearchTerms';
import type { RecipeSearchPage, RecipeSort, SearchCriteria } from '../../../domain/search/types';
import type { Database } from '../database';
import { COOKBOOK_NAMES, INGREDIENT_NAMES } from '../searchIndex';
import { RECIPE_SUMMARY_COLUMNS, toRecipeSummary } from './recipeSummaries';

export const SEARCH_PAGE_SIZE = 48;

/** Each ends in `recipeId` so that pages never overlap, and has a matching index. */
const ORDER_BY_SORT: Record<RecipeSort, RawBuilder<unknown>> = {
  newest: sql`createdAt desc, recipeId desc`,
  title: sql`sortKey, recipeId`,
  recentlyCooked: sql`triedAt desc, createdAt desc, recipeId desc`,
};

/** GLOB scans faster than `instr`. Brackets make its wildcards literal. */
function buildContains(column: 'titleText' | 'searchText', term: string): RawBuilder<SqlBool> {
  return sql`(${sql.ref(column)} glob ${`*${term.replace(/[*?[]/g, '[$&]')}*`})`;
}

function buildConditions(criteria: SearchCriteria, terms: string[]): RawBuilder<SqlBool>[] {
  const conditions: RawBuilder<SqlBool>[] = [];
  if (criteria.tried !== 'all') {
    conditions.push(sql`tried = ${criteria.tried === 'tried' ? 1 : 0}`);
  }
  if (criteria.mealTypes.length > 0) {
    const alternatives = criteria.mealTypes.map(mealType => sql`instr(mealTypes, ${mealType})`);
    conditions.push(sql`(${sql.join(alternatives, sql` or `)})`);
  }
  return [...conditions, ...terms.map(term => buildContains('searchText', term))];
}

/** Recipes with more of `terms` in their title come first. */
function buildOrder(sort: RecipeSort, terms: string[]): RawBuilder<unknown> {
  const titleMatches = terms.map(term => buildContains('titleText', term));
  return terms.length > 0
    ? sql`${sql.join(titleMatches, sql` + `)} desc, ${ORDER_BY_SORT[sort]}`
    : ORDER_BY_SORT[sort];
}

/** Returns the page of matching recipes that starts at `offset`, in three queries. */
export function searchRecipes(
  database: Database,
  criteria: SearchCriteria,
  offset = 0,
): Promise<RecipeSearchPage> {
  const terms = parseSearchTerms(criteria.text);
  return database.read(async executor => {
    const matches = buildConditions(criteria, terms).reduce(
      (query, condition) => query.where(condition),
      executor.selectFrom('recipeSearch'),
    );
    const pageRows = await matches
      .select('recipeId')
      .orderBy(buildOrder(criteria.sort, terms))
      .limit(SEARCH_PAGE_SIZE)
      .offset(offset)
      .execute();
    const recipeIds = pageRows.map(row => row.recipeId);

    // A first page that is not full holds every match, which saves the second table scan.
    const { totalCount } =
      offset === 0 && recipeIds.length < SEARCH_PAGE_SIZE
        ? { totalCount: recipeIds.length }
        : await matches
            .select(({ fn }) => fn.countAll<number>().as('totalCount'))
            .executeTakeFirstOrThrow();

    const rows = await executor
      .selectFrom('recipes')
      .innerJoin('recipeSearch', 'recipeSearch.recipeId', 'recipes.id')
      .select(RECIPE_SUMMARY_COLUMNS)
      .$if(terms.length > 0, query =>
        query.select([
          'titleText',
          INGREDIENT_NAMES.as('ingredientNames'),
          COOKBOOK_NAMES.as('cookbookNames'),
        ]),
      )
      .where('recipes.id', 'in', recipeIds)
      .execute();
    const resultsById = new Map(
      rows.map(row => [row.id, { ...toRecipeSummary(row), match: findSearchMatch(terms, row) }]),
    );
    return { criteria, recipes: recipeIds.flatMap(id => resultsById.get(id) ?? []), totalCount };
  });
}
