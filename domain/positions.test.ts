import * as fc from 'fast-check';

import { assignPositions, POSITION_GAP } from './positions';

const createItems = positions => positions.map((position, index) => ({ id: `${index}`, position }));

it('spaces new items by POSITION_GAP', () => {
  expect(assignPositions([], ['a', 'b'])).toEqual([POSITION_GAP, 2 * POSITION_GAP]);
});

it('spreads inserted items over the gap between their neighbours', () => {
  expect(assignPositions(createItems([100, 400]), ['0', 'a', 'b', '1'])).toEqual([
    100, 200, 300, 400,
  ]);
});

it('keeps tied positions while their order is unchanged', () => {
  expect(assignPositions(createItems([5, 5]), ['0', '1'])).toEqual([5, 5]);
});

it('renumbers all items when a gap is too small', () => {
  expect(assignPositions(createItems([1, 2]), ['0', 'a', '1'])).toEqual(
    [1, 2, 3].map(multiple => multiple * POSITION_GAP),
  );
});

it('produces the requested order for any inserts, removals and moves', () => {
  const ids = [...'0123456789abc'];
  const sortedPositions = fc
    .array(fc.nat(60), { maxLength: 10 })
    .map(positions => positions.sort((a, b) => a - b));
  fc.assert(
    fc.property(sortedPositions, fc.shuffledSubarray(ids), (currentPositions, orderedIds) => {
      const positions = assignPositions(createItems(currentPositions), orderedIds);
      const sortedIds = orderedIds
        .map((id, index) => ({ id, position: positions[index] }))
        .sort((a, b) => a.position - b.position || a.id.localeCompare(b.id))
        .map(item => item.id);
      expect(sortedIds).toEqual(orderedIds);
      expect(positions.every(position => Number.isInteger(position) && position >= 0)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('changes one position for any single move', () => {
  const items = createItems(Array.from({ length: 9 }, (_, index) => (index + 1) * POSITION_GAP));
  fc.assert(
    fc.property(fc.nat(8), fc.nat(8), (fromIndex, toIndex) => {
      const movedItems = items.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, items[fromIndex]);
      const positions = assignPositions(
        items,
        movedItems.map(item => item.id),
      );
      const changedItems = movedItems.filter((item, index) => item.position !== positions[index]);
      expect(changedItems).toHaveLength(fromIndex === toIndex ? 0 : 1);
    }),
    { seed: 1 },
  );
});
