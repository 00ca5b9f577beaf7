import { findMentionedIngredients } from './findMentionedIngredients';

function findNames(text, names) {
  const ingredients = names.map(name => ({ name, section: null }));
  return findMentionedIngredients({ text, section: null }, ingredients).map(({ name }) => name);
}

test('matches whole words whatever their case, accents or number', () => {
  expect(
    findNames('Boil the Egg with the jalapenos.', ['eggs', 'jalapeño', 'oil', 'eggplant']),
  ).toEqual(['eggs', 'jalapeño']);
});

test('matches a name by its main noun', () => {
  expect(
    findNames('Brown the chicken in the oil.', [
      'olive oil',
      'chicken thighs',
      'chicken stock',
      'brown sugar',
    ]),
  ).toEqual(['olive oil', 'chicken thighs']);
});

test('prefers the longest match', () => {
  expect(findNames('Slice the red pepper.', ['black pepper', 'red bell pepper'])).toEqual([
    'red bell pepper',
  ]);
});

test('prefers a whole name', () => {
  expect(findNames('Add the sugar.', ['brown sugar', 'sugar'])).toEqual(['sugar']);
});

test('does not match a general word alone', () => {
  expect(findNames('Spread the sauce on a baking sheet.', ['soy sauce', 'baking powder'])).toEqual(
    [],
  );
});

test('matches either of two alternatives', () => {
  expect(findNames('Melt the butter.', ['butter or ghee'])).toEqual(['butter or ghee']);
});

test('matches the first noun of a French name', () => {
  expect(findNames('Versez le vin.', ['vin blanc sec', 'beurre'])).toEqual(['vin blanc sec']);
});

test('prefers the ingredients of the section of the step', () => {
  const ingredients = [
    { name: 'butter', section: 'Dough' },
    { name: 'butter', section: 'Filling' },
  ];
  expect(
    findMentionedIngredients({ text: 'Melt the butter.', section: 'Filling' }, ingredients),
  ).toEqual([ingredients[1]]);
});
