import { assignPositions, POSITION_GAP } from '../../../domain/positions';
import { getRecordKey } from '../../../domain/records';
import { selectRowsByKey } from '../batchedQueries';
import type { Database } from '../database';
import type { RecordWriter } from '../RecordWriter';
import type { QueryExecutor } from '../schema';

export interface CookbookRecipes {
  cookbookId: string;
  recipeIds: readonly string[];
}

export interface RecipeMove {
  cookbookId: string;
  recipeId: string;
  /** The recipe's index in the cookbook after the move. */
  toIndex: number;
}

function getEntryKeys(cookbookId: string, recipeIds: readonly string[]): string[] {
  return recipeIds.map(recipeId => getRecordKey({ cookbookId, recipeId }));
}

export async function selectCookbookIds(
  executor: QueryExecutor,
  recipeId: string,
): Promise<string[]> {
  const rows = await executor
    .selectFrom('cookbookEntries')
    .innerJoin('cookbooks', 'cookbooks.id', 'cookbookId')
    .select('cookbookId')
    .where('recipeId', '=', recipeId)
    .where('cookbookEntries.deletedAt', 'is', null)
    .where('cookbooks.deletedAt', 'is', null)
    .orderBy('cookbooks.createdAt')
    .execute();
  return rows.map(row => row.cookbookId);
}

/** Appends `recipeIds` to the cookbook. A recipe that is already in it keeps its position. */
export async function appendEntries(
  writer: RecordWriter,
  cookbookId: string,
  recipeIds: readonly string[],
): Promise<void> {
  const keys = getEntryKeys(cookbookId, recipeIds);
  const entries = await selectRowsByKey(writer.transaction, 'cookbookEntries', keys);
  const newRecipeIds = new Set(recipeIds);
  entries.forEach(entry => entry.deletedAt === null && newRecipeIds.delete(entry.recipeId));

  const { lastPosition } = await writer.transaction
    .selectFrom('cookbookEntries')
    .select(({ fn }) => fn.max<number | null>('position').as('lastPosition'))
    .where('cookbookId', '=', cookbookId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  const newEntries = [...newRecipeIds].map((recipeId, index) => ({
    cookbookId,
    recipeId,
    position: (lastPosition ?? 0) + (index + 1) * POSITION_GAP,
  }));
  await writer.put('cookbookEntries', newEntries);
}

export function removeEntries(
  writer: RecordWriter,
  cookbookId: string,
  recipeIds: readonly string[],
): Promise<void> {
  return writer.softDelete('cookbookEntries', getEntryKeys(cookbookId, recipeIds));
}

export function addRecipesToCookbook(
  database: Database,
  { cookbookId, recipeIds }: CookbookRecipes,
): Promise<void> {
  return database.write(writer => appendEntries(writer, cookbookId, recipeIds));
}

export function removeRecipesFromCookbook(
  database: Database,
  { cookbookId, recipeIds }: CookbookRecipes,
): Promise<void> {
  return database.write(writer => removeEntries(writer, cookbookId, recipeIds));
}

export function moveRecipeInCookbook(
  database: Database,
  { cookbookId, recipeId, toIndex }: RecipeMove,
): Promise<void> {
  return database.write(async writer => {
    const entries = await writer.transaction
      .selectFrom('cookbookEntries')
      .innerJoin('recipeSearch', 'recipeSearch.recipeId', 'cookbookEntries.recipeId')
      .select(['cookbookEntries.recipeId as id', 'position'])
      .where('cookbookId', '=', cookbookId)
      .where('deletedAt', 'is', null)
      .orderBy('position')
      .orderBy('cookbookEntries.recipeId')
      .execute();
    const positionsById = new Map(entries.map(entry => [entry.id, entry.position]));
    if (!positionsById.has(recipeId)) {
      return;
    }

    const orderedIds = entries.map(entry => entry.id).filter(id => id !== recipeId);
    orderedIds.splice(Math.max(toIndex, 0), 0, recipeId);
    const patches = assignPositions(entries, orderedIds)
      .map((position, index) => ({ cookbookId, recipeId: orderedIds[index]!, position }))
      .filter(patch => patch.position !== positionsById.get(patch.recipeId));
    await writer.update('cookbookEntries', patches);
  });
}
