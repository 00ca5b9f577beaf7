import { v4 as createUuid } from 'uuid';

import { deleteRowsWhereIn, selectRowsByKey, splitIntoBatches } from '../database/batchedQueries';
import { RecordWriter } from '../database/RecordWriter';
import { toRecord } from '../database/rowMapping';
import type { RowWriter } from '../database/RowWriter';
import type { QueryExecutor, SyncedRow } from '../database/schema';

const CHILD_TABLES = ['ingredients', 'steps', 'cookbookEntries', 'scheduledRecipes'] as const;

type ChildTable = (typeof CHILD_TABLES)[number] | 'recordConflicts';

/**
 * Removes the recipes that the server purged, with their rows. One that has a pending edit is
 * first saved again under new ids, because the server refuses its old ones.
 */
export async function purgeRecipes(
  writer: RowWriter,
  recipeIds: readonly string[],
  time: number,
): Promise<void> {
  const { transaction } = writer;
  for (const recipe of await selectRowsByKey(transaction, 'recipes', recipeIds)) {
    if (recipe.deletedAt === null && (await hasPendingEdit(transaction, recipe))) {
      await copyRecipe(new RecordWriter(writer, new Date(time).toISOString()), recipe);
    }
  }
  await writer.purgeRows('recipes', recipeIds);
  await deleteRowsWhereIn(transaction, 'nutritionCaches', 'recipeId', recipeIds);
  for (const table of [...CHILD_TABLES, 'recordConflicts'] as const) {
    for (const batch of splitIntoBatches(recipeIds)) {
      const keys = (await selectChildRows(transaction, table, batch)).map(row => row.id);
      await writer.purgeRows(table, keys);
    }
  }
}

function selectChildRows(
  executor: QueryExecutor,
  table: ChildTable,
  recipeIds: string[],
): Promise<SyncedRow<ChildTable>[]> {
  return executor.selectFrom(table).selectAll().where('recipeId', 'in', recipeIds).execute();
}

async function hasPendingEdit(
  executor: QueryExecutor,
  recipe: SyncedRow<'recipes'>,
): Promise<boolean> {
  for (const table of CHILD_TABLES) {
    // Removing a line edits a recipe; removing the recipe from a cookbook or the plan does not.
    const isDeletionAnEdit = table === 'ingredients' || table === 'steps';
    const rows = await selectChildRows(executor, table, [recipe.id]);
    if (rows.some(row => row.isPending && (isDeletionAnEdit || row.deletedAt === null))) {
      return true;
    }
  }
  return recipe.isPending === 1;
}

async function copyRecipe(writer: RecordWriter, recipe: SyncedRow<'recipes'>): Promise<void> {
  const recipeId = createUuid();
  await writer.put('recipes', [{ ...toRecord('recipes', recipe), id: recipeId }]);
  for (const table of CHILD_TABLES) {
    const rows = await selectChildRows(writer.transaction, table, [recipe.id]);
    // A cookbook entry's key comes from its recipeId, and its `id` is dropped.
    const copies = rows
      .filter(row => row.deletedAt === null)
      .map(row => ({ ...toRecord(table, row), id: createUuid(), recipeId }));
    await writer.put(table, copies);
  }
}
