import { parseIngredientLine } from './parseIngredientLine';

function readAmount(rawText) {
  const { quantity, unit } = parseIngredientLine(rawText);
  return [quantity, unit];
}

describe('quantity', () => {
  test.each([
    '1 ¾ teaspoons cumin',
    '1¾ tsp cumin',
    '1 3/4 tsp cumin',
    '1-3/4 tsp cumin',
    '1 3⁄4 tsp cumin',
    '1³⁄₄ tsp cumin',
    '1 and 3/4 tsp cumin',
    '13/4 tsp cumin',
    '1.75 tsp cumin',
    '1,75 tsp cumin',
    "1'75 tsp cumin",
    'one and three quarters teaspoons cumin',
    '1 cucharadita y tres cuartos de comino',
    'a teaspoon and three quarters of cumin',
  ])('reads the mixed number of "%s"', rawText => {
    expect(readAmount(rawText)).toEqual([1.75, 'teaspoon']);
  });

  test.each([
    ['Three eggs', 3],
    ['half a lemon', 0.5],
    ['a quarter of a cup of oil', 0.25],
    ['one and a half cups milk', 1.5],
    ['an onion', 1],
    ['a pinch of salt', 1],
    ['mezza cipolla', 0.5],
  ])('reads the words of "%s"', (rawText, expected) => {
    expect(parseIngredientLine(rawText).quantity).toBe(expected);
  });

  test.each([
    ['1,000 g flour', 1000],
    ['1.000 g Mehl', 1000],
    ['1 000 g de farine', 1000],
    ['1,250 kg Kartoffeln', 1.25],
    ['0,250 l Milch', 0.25],
  ])('tells grouped digits from decimals in "%s"', (rawText, expected) => {
    expect(parseIngredientLine(rawText).quantity).toBe(expected);
  });

  test.each([
    '2-3 leeks',
    '2 – 3 leeks',
    '2 to 3 leeks',
    '2 or 3 leeks',
    '2 bis 3 Eier',
    '2/3 leeks',
    '2/3 spicchi d’aglio',
    '2 tbsp-3 tbsp oil',
  ])('reads the range of "%s"', rawText => {
    expect(parseIngredientLine(rawText)).toMatchObject({ quantity: 2, quantityMax: 3 });
  });

  test.each(['3/4 onion', '3/4 cups onions', '3/4 sticks butter', '3/4 of the eggs'])(
    'reads "%s" as a fraction, not a range',
    rawText => {
      expect(parseIngredientLine(rawText).quantity).toBe(0.75);
    },
  );

  test.each([
    ['1 lb 8 oz beef', 1.5],
    ['1 cup plus 4 tbsp milk', 1.25],
    ['1 cup minus 4 tbsp milk', 0.75],
  ])('adds up the terms of "%s"', (rawText, expected) => {
    expect(parseIngredientLine(rawText).quantity).toBeCloseTo(expected);
  });

  test.each([
    '• 2 cups rice',
    '- 2 cups rice',
    '🍚 2 cups rice',
    '1. 2 cups rice',
    'about 2 cups rice',
    '2\u00a0cups\u00a0rice',
    '\u200b2  cups rice ',
    '２ CUPS rice',
    'Optional: 2 cups rice',
  ])('reads "%s" like the clean line', rawText => {
    expect(parseIngredientLine(rawText)).toMatchObject({ quantity: 2, unit: 'cup', name: 'rice' });
  });

  test.each([
    '',
    'Salt, to taste',
    'sale q.b.',
    '2% milk',
    '7-Up',
    '7 Up',
    '00 flour',
    'Farina 00',
    'Flour, type 405',
    '5-spice powder',
    'five spice powder',
    'half-and-half',
    'V8 juice',
    '80/20 ground beef',
    'a little oil',
    'a few sprigs of thyme',
    '9-inch pie crust',
    '9 x 13 inch pan',
    'Eggs, 1 per person',
    '0 g sugar',
    '1/0 cup milk',
    'constructor',
  ])('finds no quantity in "%s"', rawText => {
    expect(parseIngredientLine(rawText).quantity).toBeNull();
  });
});

describe('unit', () => {
  test('reads a unit that is written in full', () => {
    expect(readAmount('40 grams walnuts')).toEqual([40, 'gram']);
  });

  test('tells T from t', () => {
    expect(['2 T oil', '2 t salt'].map(readAmount)).toEqual([
      [2, 'tablespoon'],
      [2, 'teaspoon'],
    ]);
  });

  test.each([
    ['2 EL Öl', 'tablespoon'],
    ['1 Pfund Quark', 'metric pound'],
    ['1 gr. Dose Mais', 'can'],
    ['5 gr. Salz', 'gram'],
    ['1/4 de taza de aceite', 'cup'],
    ['1 Prise Salz', 'pinch'],
    ['1 c. à soupe d’huile', 'tablespoon'],
    ['2 càc de sel', 'teaspoon'],
    ["2 gousses d'ail", 'clove'],
    ['1 pincée(s) sel', 'pinch'],
    ['2 cucharadas de aceite', 'tablespoon'],
    ['1 taza de arroz', 'cup'],
    ['1 cucchiaino di sale', 'teaspoon'],
    ['2 spicchi d’aglio', 'clove'],
  ])('translates the unit of "%s"', (rawText, expected) => {
    expect(parseIngredientLine(rawText).unit).toBe(expected);
  });

  test.each([
    ['1 large handful spinach', 1, 'handful'],
    ['2 heaped tbsp cocoa', 2, 'tablespoon'],
    ['2 garlic cloves', 2, 'clove'],
    ['1 2-inch piece ginger', 1, 'piece'],
    ['Pinch of salt', null, 'pinch'],
  ])('finds the unit of "%s" apart from its quantity', (rawText, quantity, unit) => {
    expect(readAmount(rawText)).toEqual([quantity, unit]);
  });

  test.each([
    ['2 (14 oz) cans beans', 2],
    ['2 x 400g tins beans', 2],
    ['2 14-ounce cans beans', 2],
    ['2 - 14 oz cans beans', 2],
    ['One 14-ounce can beans', 1],
    ['400g tin beans', 1],
  ])('counts the cans of "%s"', (rawText, expected) => {
    expect(readAmount(rawText)).toEqual([expected, 'can']);
  });

  test.each([
    ['150g/5oz peas', 150, 'gram'],
    ['1 cup (120 g) flour', 1, 'cup'],
  ])('takes the first of the equivalents in "%s"', (rawText, quantity, unit) => {
    expect(readAmount(rawText)).toEqual([quantity, unit]);
  });

  test.each([
    ['rolled oats 3 cups', 3, 'cup'],
    ['cream 0,25 l', 0.25, 'liter'],
    ['Farina 00 200 g', 200, 'gram'],
    ['farina g 200', 200, 'gram'],
    ['Farina 00 gr. 200', 200, 'gram'],
    ['patate kg 1,5', 1.5, 'kilogram'],
    ['Aglio 1 spicchio', 1, 'clove'],
    ['Garlic 2 cloves', 2, 'clove'],
    ['Eggs: 2', 2, null],
    ['eggs x2', 2, null],
    ['juice of 1 lemon', 1, null],
  ])('finds the amount after the words of "%s"', (rawText, quantity, unit) => {
    expect(readAmount(rawText)).toEqual([quantity, unit]);
  });

  test.each([
    '4 whole cloves',
    '1 T-bone steak',
    '2 rib-eye steaks',
    '2 bay leaves',
    '1 gr. Zwiebel',
    '1 quart de citron',
  ])('finds no unit in "%s"', rawText => {
    expect(parseIngredientLine(rawText).unit).toBeNull();
  });
});

test.each([
  ['40 grams walnuts', 'walnuts'],
  ['2 large onions, finely chopped', 'onions'],
  ['1 onion finely chopped', 'onion'],
  ['1 cup (120 g) sifted flour, plus more', 'flour'],
  ['2 garlic cloves', 'garlic'],
  ['2 lb boneless, skinless chicken thighs', 'boneless, skinless chicken thighs'],
  ['2 tbsp extra-virgin olive oil for frying', 'extra-virgin olive oil'],
  ['1 can chopped tomatoes', 'chopped tomatoes'],
  ['1 cup 2% milk', '2% milk'],
  ['1 large or 2 small leeks', 'leeks'],
  ['1 cup/2 sticks/225 g butter', 'butter'],
  ['200 g de farine', 'farine'],
  ['rolled oats 3 cups', 'rolled oats'],
  ['farina g 200', 'farina'],
  ['ml 250 di latte', 'latte'],
  ['juice of 1 lemon', 'lemon'],
  ['Salt to taste', 'Salt'],
  ['sale q.b.', 'sale'],
])('the name in "%s" is "%s"', (rawText, expected) => {
  expect(parseIngredientLine(rawText).name).toBe(expected);
});
