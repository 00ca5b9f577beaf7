import { sql } from 'kysely';
import { v4 as createUuid } from 'uuid';

import {
  cookbookDraftSchema,
  DuplicateCookbookNameError,
  getCookbookNameKey,
  type CookbookDraft,
} from '../../../domain/cookbooks/cookbookDraft';
import type { CookbookDetails, CookbookSummary } from '../../../domain/cookbooks/types';
import { getSortKey } from '../../../domain/search/normalizeSearchText';
import { selectRowsByKey } from '../batchedQueries';
import type { Database } from '../database';
import type { RecordWriter } from '../RecordWriter';
import { toRecord } from '../rowMapping';
import { RECIPE_SUMMARY_COLUMNS, toRecipeSummary } from './recipeSummaries';

export interface CookbookUpdate {
  cookbookId: string;
  changes: Partial<CookbookDraft>;
}

/** Bounds the search for photos, so that its cost does not grow with the cookbook. */
const COVER_CANDIDATE_COUNT = 24;

/** A subquery for the comma-separated recipe ids of the collage of `cookbooks.id`, photos first. */
const COVER_RECIPE_IDS = sql<string | null>`(
  select group_concat(recipeId) from (
    select recipeId from (
      select recipeId, position, imageUrl is null as isPhotoMissing from cookbookEntries
      inner join recipes on recipes.id = recipeId and recipes.deletedAt is null
      where cookbookId = cookbooks.id and cookbookEntries.deletedAt is null
      order by position, recipeId limit ${sql.lit(COVER_CANDIDATE_COUNT)}
    )
    order by isPhotoMissing, position, recipeId limit 3
  )
)`;

function getCoverIds(row: { coverRecipeIds: string | null }): string[] {
  return row.coverRecipeIds?.split(',') ?? [];
}

/** Returns every cookbook, A–Z. */
export function listCookbooks(database: Database): Promise<CookbookSummary[]> {
  return database.read(async executor => {
    const rows = await executor
      .selectFrom('cookbooks')
      .selectAll()
      .select(({ selectFrom, fn }) => [
        selectFrom('cookbookEntries as entry')
          .innerJoin('recipeSearch', 'recipeSearch.recipeId', 'entry.recipeId')
          .select(fn.countAll<number>().as('count'))
          .whereRef('entry.cookbookId', '=', 'cookbooks.id')
          .where('entry.deletedAt', 'is', null)
          .as('recipeCount'),
        COVER_RECIPE_IDS.as('coverRecipeIds'),
      ])
      .where('deletedAt', 'is', null)
      .execute();

    const recipes = await selectRowsByKey(executor, 'recipes', rows.flatMap(getCoverIds));
    const recipesById = new Map(recipes.map(recipe => [recipe.id, toRecipeSummary(recipe)]));

    rows.sort((a, b) => getSortKey(a.name).localeCompare(getSortKey(b.name)));
    return rows.map(row => ({
      ...toRecord('cookbooks', row),
      recipeCount: row.recipeCount ?? 0,
      coverRecipes: getCoverIds(row).flatMap(id => recipesById.get(id) ?? []),
    }));
  });
}

/** Returns null if the cookbook is missing or deleted. */
export function getCookbook(
  database: Database,
  cookbookId: string,
): Promise<CookbookDetails | null> {
  return database.read(async executor => {
    const row = await executor
      .selectFrom('cookbooks')
      .selectAll()
      .select(COVER_RECIPE_IDS.as('coverRecipeIds'))
      .where('id', '=', cookbookId)
      .where('deletedAt', 'is', null)
      .executeTakeFirst();
    if (!row) {
      return null;
    }
    const recipeRows = await executor
      .selectFrom('cookbookEntries as entry')
      .innerJoin('recipes', 'recipes.id', 'entry.recipeId')
      .select(RECIPE_SUMMARY_COLUMNS)
      .where('entry.cookbookId', '=', cookbookId)
      .where('entry.deletedAt', 'is', null)
      .where('recipes.deletedAt', 'is', null)
      .orderBy('entry.position')
      .orderBy('entry.recipeId')
      .execute();
    const recipes = recipeRows.map(toRecipeSummary);
    const coverRecipes = getCoverIds(row).flatMap(
      id => recipes.find(recipe => recipe.id === id) ?? [],
    );
    return { cookbook: toRecord('cookbooks', row), recipes, coverRecipes };
  });
}

async function assertNameIsFree(writer: RecordWriter, cookbookId: string, name: string) {
  const otherCookbooks = await writer.transaction
    .selectFrom('cookbooks')
    .select('name')
    .where('id', '!=', cookbookId)
    .where('deletedAt', 'is', null)
    .execute();
  const nameKey = getCookbookNameKey(name);
  const duplicate = otherCookbooks.find(other => getCookbookNameKey(other.name) === nameKey);
  if (duplicate) {
    throw new DuplicateCookbookNameError(duplicate.name);
  }
}

/** Returns the new id. Rejects with a ZodError or a DuplicateCookbookNameError. */
export function createCookbook(database: Database, draft: CookbookDraft): Promise<string> {
  return database.write(async writer => {
    const cookbook = { ...cookbookDraftSchema.parse(draft), id: createUuid() };
    await assertNameIsFree(writer, cookbook.id, cookbook.name);
    await writer.put('cookbooks', [{ ...cookbook, createdAt: writer.now }]);
    return cookbook.id;
  });
}

/** Sets the fields in `changes`. Rejects with a ZodError or a DuplicateCookbookNameError. */
export function updateCookbook(
  database: Database,
  { cookbookId, changes }: CookbookUpdate,
): Promise<void> {
  return database.write(async writer => {
    const fields = cookbookDraftSchema.partial().parse(changes);
    if (fields.name !== undefined) {
      await assertNameIsFree(writer, cookbookId, fields.name);
    }
    await writer.update('cookbooks', [{ ...fields, id: cookbookId }]);
  });
}

/** Its recipes stay. Its entries need no write: queries leave out those of a deleted cookbook. */
export function deleteCookbook(database: Database, cookbookId: string): Promise<void> {
  return database.write(writer => writer.softDelete('cookbooks', [cookbookId]));
}
