/** Leaves room for 14 inserts at one index, and keeps 130,000 items within a 32-bit integer. */
export const POSITION_GAP = 2 ** 14;

interface PositionedItem {
  id: string;
  position: number;
}

interface SubsequenceNode {
  value: number;
  previous: SubsequenceNode | undefined;
}

function findLongestIncreasingSubsequence(values: readonly number[]): Set<number> {
  // tails[n] ends the increasing subsequence of length n + 1 that has the smallest last value.
  const tails: SubsequenceNode[] = [];
  for (const value of values) {
    let low = 0;
    let high = tails.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (tails[middle]!.value < value) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    tails[low] = { value, previous: tails[low - 1] };
  }

  const subsequence = new Set<number>();
  for (let node = tails.at(-1); node; node = node.previous) {
    subsequence.add(node.value);
  }
  return subsequence;
}

/**
 * Returns a position for each of `orderedIds` that sorts them in that order, keeping as many of
 * `currentItems` (sorted by position, then id) at their position as possible. Only when a gap is
 * too small are all the items renumbered.
 */
export function assignPositions(
  currentItems: readonly PositionedItem[],
  orderedIds: readonly string[],
): number[] {
  const indexesById = new Map(currentItems.map((item, index) => [item.id, index]));
  const currentIndexes = orderedIds.map(id => indexesById.get(id) ?? -1);
  const unmovedIndexes = findLongestIncreasingSubsequence(currentIndexes.filter(i => i >= 0));

  const positions: number[] = [];
  let unassignedCount = 0;

  function fillGap(gap: number): void {
    for (; unassignedCount > 0; unassignedCount -= 1) {
      positions.push((positions.at(-1) ?? 0) + gap);
    }
  }

  for (const currentIndex of currentIndexes) {
    if (!unmovedIndexes.has(currentIndex)) {
      unassignedCount += 1;
      continue;
    }
    const { position } = currentItems[currentIndex]!;
    const gap = Math.floor((position - (positions.at(-1) ?? 0)) / (unassignedCount + 1));
    if (unassignedCount > 0 && gap < 1) {
      return orderedIds.map((_, index) => (index + 1) * POSITION_GAP);
    }
    fillGap(gap);
    positions.push(position);
  }
  fillGap(POSITION_GAP);
  return positions;
}
