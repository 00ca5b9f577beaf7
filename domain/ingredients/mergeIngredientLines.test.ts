import { mergeIngredientLines } from './mergeIngredientLines';

function mergeTexts(rawTexts, unitPref = 'original') {
  const lines = rawTexts.map(rawText => ({ rawText, scaleFactor: 1, recipeTitle: 'Stew' }));
  return mergeIngredientLines(lines, unitPref).map(item => item.text);
}

test.each([
  [['1 cup milk', '4 tbsp milk'], '1¼ cups milk'],
  [['500 g potatoes', '1 kg Potatoes, peeled'], '1.5 kg potatoes'],
  [['1 onion, diced', '2 large onions'], '3 onions'],
  [['2 garlic cloves', '1 clove garlic, minced'], '3 cloves garlic'],
  [['1-2 limes', 'juice of 1 lime'], '2–3 limes'],
  [['1 (14 oz) can chickpeas', '2 14-ounce cans chickpeas'], '3 (14 oz) cans chickpeas'],
  [['Salt', 'salt, to taste'], 'Salt'],
])('adds up %j', (rawTexts, expected) => {
  expect(mergeTexts(rawTexts)).toEqual([expected]);
});

test.each([
  [['1 cup flour', '100 g flour']],
  [['2 carrots', '200 g carrots']],
  [['1 (14 oz) can tomatoes', '1 (28 oz) can tomatoes']],
  [['1 cup sugar', '1 cup brown sugar']],
  [['1 tsp salt', 'Salt, to taste']],
  [['2 eggs plus 1 yolk', '1 egg']],
])('keeps %j apart', rawTexts => {
  expect(mergeTexts(rawTexts)).toEqual(rawTexts);
});

test('adds the equivalents in the preferred units', () => {
  expect(mergeTexts(['1 cup (120 g) flour', '100 g flour'], 'metric')).toEqual(['220 g flour']);
});

test('converts the sum, not its rounded parts', () => {
  expect(mergeTexts(['1 lb beef', '1 lb beef'], 'metric')).toEqual(['907 g beef']);
});

test('scales each line by its own recipe and names each recipe once', () => {
  const lines = [
    { rawText: '2 eggs', scaleFactor: 2, recipeTitle: 'Pancakes' },
    { rawText: '1 egg', scaleFactor: 2, recipeTitle: 'Pancakes' },
    { rawText: '4 eggs', scaleFactor: 0.5, recipeTitle: 'Shakshuka' },
  ];
  expect(mergeIngredientLines(lines, 'original')).toMatchObject([
    { text: '8 eggs', recipeTitles: ['Pancakes', 'Shakshuka'] },
  ]);
});
