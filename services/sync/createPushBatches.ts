import { getRecipeId, type PendingRow } from './pendingRows';

/** Keeps a request short on a slow connection. A batch exceeds it to keep a recipe whole. */
const TARGET_BATCH_SIZE = 500;
/** The server's limit. */
const MAX_BATCH_SIZE = 2_000;

function groupByRecipe(pendingRows: readonly PendingRow[]): PendingRow[][] {
  // The rows without a recipe come first, so that a cookbook arrives before its entries.
  const groups = new Map<string | null, PendingRow[]>([[null, []]]);
  for (const pendingRow of pendingRows) {
    const recipeId = getRecipeId(pendingRow);
    const group = groups.get(recipeId) ?? [];
    group.push(pendingRow);
    groups.set(recipeId, group);
  }
  return [...groups.values()];
}

/** Splits `pendingRows` into requests, each recipe together with its rows. */
export function createPushBatches(pendingRows: readonly PendingRow[]): PendingRow[][] {
  const batches: PendingRow[][] = [];
  for (const group of groupByRecipe(pendingRows)) {
    for (let start = 0; start < group.length; start += MAX_BATCH_SIZE) {
      const rows = group.slice(start, start + MAX_BATCH_SIZE);
      const lastBatch = batches[batches.length - 1];
      if (lastBatch && lastBatch.length + rows.length <= TARGET_BATCH_SIZE) {
        lastBatch.push(...rows);
      } else {
        batches.push(rows);
      }
    }
  }
  return batches;
}
