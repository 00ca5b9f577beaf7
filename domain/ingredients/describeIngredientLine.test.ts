import { describeIngredientLine } from './describeIngredientLine';
import { parseIngredientLine } from './parseIngredientLine';

test('labels the quantity, unit and name of a line', () => {
  const line = parseIngredientLine('1 1/2 teaspoons smoked paprika');
  expect(describeIngredientLine(line)).toEqual({
    quantity: '1½',
    unit: 'tsp',
    name: 'smoked paprika',
  });
});

test('has no labels for a line that is kept as written', () => {
  expect(describeIngredientLine(parseIngredientLine('Crusty bread, to serve'))).toBeNull();
});
