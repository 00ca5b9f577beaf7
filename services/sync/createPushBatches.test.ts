import * as fc from 'fast-check';

import { createPushBatches } from './createPushBatches';
import type { PendingRow } from './pendingRows';

/** Returns recipes followed by their steps, the order in which the database lists them. */
function createPendingRows(stepCounts: number[]) {
  const recipes = stepCounts.map((_, index) => ({ table: 'recipes', row: { id: `${index}` } }));
  const steps = stepCounts.flatMap((length, recipeIndex) =>
    Array.from({ length }, (_, index) => ({
      table: 'steps',
      row: { id: `${recipeIndex}.${index}`, recipeId: `${recipeIndex}` },
    })),
  );
  return [...recipes, ...steps] as PendingRow[];
}

it('keeps each recipe in one batch with its rows', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(600), { maxLength: 8 }), stepCounts => {
      const batches = createPushBatches(createPendingRows(stepCounts));

      const recipeIds = batches.flatMap(batch => [
        ...new Set(batch.map(({ row }) => row.id.split('.')[0])),
      ]);
      expect(recipeIds).toEqual(stepCounts.map((_, index) => `${index}`));
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('splits a recipe whose rows exceed the server’s limit', () => {
  const batches = createPushBatches(createPendingRows([2_499]));

  expect(batches.map(batch => batch.length)).toEqual([2_000, 500]);
});

it('creates no batch when nothing is pending', () => {
  expect(createPushBatches([])).toEqual([]);
});
