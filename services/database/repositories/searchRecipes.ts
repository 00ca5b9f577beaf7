import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { findSearchMatch } from '../../../domain/search/findSearchMatch';
import { parseSearchTerms } from '../../../domain/search/parseSearchTerms';
import { getWordPrefix } from '../../../domain/search/searchText';
import type { RecipeSearchPage, RecipeSort, SearchCriteria } from '../../../domain/search/types';
import type { Database } from '../database';
import { RECIPE_SUMMARY_COLUMNS, toRecipeSummary } from './recipeSummaries';

export const SEARCH_PAGE_SIZE = 48;

/** Inside a word, such a term is seldom part of a compound: "egg" in "veggie", "oil" in "boiled". */
const SHORT_LATIN_TERM = /^[a-z]{1,3}$/;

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

/** A match in the title outranks one elsewhere, and a word's start outranks its interior. */
function buildScore(term: string): RawBuilder<number> {
  const wordPrefix = getWordPrefix(term);
  const compoundCase = SHORT_LATIN_TERM.test(term)
    ? sql``
    : sql`when ${buildContains('titleText', term)} then 4`;
  return sql`case
    when ${buildContains('titleText', wordPrefix)} then 5
    ${compoundCase}
    else ${buildContains('searchText', wordPrefix)}
  end`;
}

function buildOrder(sort: RecipeSort, terms: string[]): RawBuilder<unknown> {
  return terms.length > 0
    ? sql`${sql.join(terms.map(buildScore), sql` + `)} desc, ${ORDER_BY_SORT[sort]}`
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
      .select(['titleText', 'searchText', 'ingredientNames', 'cookbookNames'])
      .where('recipes.id', 'in', recipeIds)
      .execute();
    const resultsById = new Map(
      rows.map(row => [row.id, { ...toRecipeSummary(row), match: findSearchMatch(terms, row) }]),
    );
    return { criteria, recipes: recipeIds.flatMap(id => resultsById.get(id) ?? []), totalCount };
  });
}
