import * as fc from 'fast-check';

import { formatIngredientLine, formatIngredientSegments } from './formatIngredientLine';
import { parseIngredientLine } from './parseIngredientLine';

function formatLine(rawText, scaleFactor, unitPref = 'original') {
  return formatIngredientLine(parseIngredientLine(rawText), { scaleFactor, unitPref });
}

describe('scaling', () => {
  test.each([
    ['2 cups flour', 1.5, '3 cups flour'],
    ['250 g rice', 7 / 6, '291.67 g rice'],
    ['1 lb beef', 1.5, '1.5 lb beef'],
    ['2-3 cloves garlic', 1.5, '3–4.5 cloves garlic'],
    ['1 cup milk', 7 / 6, '1.17 cups milk'],
  ])('rounds "%s" ×%d to two decimals', (rawText, scaleFactor, expected) => {
    expect(formatLine(rawText, scaleFactor)).toBe(expected);
  });

  test.each([
    ['1/3 cup maple syrup', 3, '1 cup maple syrup'],
    ['¼ tsp cayenne', 0.5, '⅛ tsp cayenne'],
    ['0.33 cup oil', 2, '⅔ cup oil'],
    ['0.26 cup oil', 2, '½ cup oil'],
    ['1 tbsp honey', 1.75, '1¾ tbsp honey'],
  ])('shows "%s" ×%d as a common fraction', (rawText, scaleFactor, expected) => {
    expect(formatLine(rawText, scaleFactor)).toBe(expected);
  });

  test.each([
    ['0.004 kg yeast', 0.5, '2 g yeast'],
    ['¼ cup oil', 1 / 12, '1 tsp oil'],
    ['¼ cup oil', 0.25, '1 tbsp oil'],
    ['0.1 g saffron', 0.01, '1 mg saffron'],
    ['⅛ tsp salt', 0.01, '0.001 tsp salt'],
  ])('keeps "%s" ×%d above 0', (rawText, scaleFactor, expected) => {
    expect(formatLine(rawText, scaleFactor)).toBe(expected);
  });

  test.each([
    ['1 leek', 2, '2 leeks'],
    ['3-4 shallots', 2, '6–8 shallots'],
    ['2 large tomatoes, diced', 0.5, '1 large tomato, diced'],
    ['1 Egg Yolk', 2, '2 Egg Yolks'],
    ['1 bay leaf', 2, '2 bay leaves'],
    ['1 jalapeño finely chopped', 2, '2 jalapeños finely chopped'],
    ['2 garlic cloves', 0.5, '1 garlic clove'],
    ['a pinch of salt', 2, '2 pinches of salt'],
    ['half a lemon', 4, '2 lemons'],
    ['juice of 1 lime', 2, 'juice of 2 limes'],
    ['2 lbs. beef', 0.5, '1 lb. beef'],
    ['1 Zwiebel', 2, '2 Zwiebeln'],
    ['1 citron vert', 2, '2 citrons verts'],
    ['2 limones', 0.5, '1 limón'],
    ['1 limón', 2, '2 limones'],
    ['1 Apfel', 2, '2 Äpfel'],
    ['1 Zwiebel(n)', 2, '2 Zwiebel(n)'],
    ['1 Kohlrübe', 2, '2 Kohlrübe'],
  ])('makes the words of "%s" ×%d agree', (rawText, scaleFactor, expected) => {
    expect(formatLine(rawText, scaleFactor)).toBe(expected);
  });

  test.each([
    ['200g/7oz spinach', '400g/14oz spinach'],
    ['½ cup (100 g) sugar', '1 cup (200 g) sugar'],
    ['2 tbsp plus 1 tsp vinegar', '4 tbsp plus 2 tsp vinegar'],
    ['1 cup sugar, plus 2 tbsp for dusting', '2 cups sugar, plus 4 tbsp for dusting'],
    ['1 tbsp fresh thyme or 1 tsp dried', '2 tbsp fresh thyme or 2 tsp dried'],
    ['2 cups sliced apple (about 3 apples)', '4 cups sliced apple (about 6 apples)'],
    ['1 stick (113 g) butter', '2 sticks (226 g) butter'],
    ['2 cans tomatoes (28 oz total)', '4 cans tomatoes (56 oz total)'],
    ['1 tsp each salt and pepper', '2 tsp each salt and pepper'],
  ])('doubles every amount of "%s"', (rawText, expected) => {
    expect(formatLine(rawText, 2)).toBe(expected);
  });

  test.each([
    ['2 (14 oz) cans chickpeas', '4 (14 oz) cans chickpeas'],
    ['1 can (400 g) tomatoes', '2 cans (400 g) tomatoes'],
    ['1 x 400g tin chickpeas', '2 x 400g tins chickpeas'],
    ['400g tin tomatoes', '2 × 400g tins tomatoes'],
    ['4 (6 oz) salmon fillets', '8 (6 oz) salmon fillets'],
    ['4 pavés de saumon de 150 g', '8 pavés de saumon de 150 g'],
    ['4 filetti da 200 g', '8 filetti da 200 g'],
    ['400 g pasta (100 g dry per person)', '800 g pasta (100 g dry per person)'],
    ['2 steaks (8 oz each)', '4 steaks (8 oz each)'],
    ['2 steaks, each about 200g', '4 steaks, each about 200g'],
    ['2 carrots, cut into 1-inch pieces', '4 carrots, cut into 1-inch pieces'],
    ['1 lemon, cut into 8 wedges', '2 lemons, cut into 8 wedges'],
    ['1 onion, half sliced', '2 onions, half sliced'],
    ['1 cup 2% milk (110°F, see note 2)', '2 cups 2% milk (110°F, see note 2)'],
    ['1 lb shrimp (21-25 count) ($8.50)', '2 lb shrimp (21-25 count) ($8.50)'],
  ])('doubles only the first number of "%s"', (rawText, expected) => {
    expect(formatLine(rawText, 2)).toBe(expected);
  });

  test.each([
    [1.5, '1 lb 11 oz beef'],
    [0.5, '9 oz beef'],
    [8, '9 lb beef'],
  ])('carries ounces into pounds at ×%d', (scaleFactor, expected) => {
    expect(formatLine('1 lb 2 oz beef', scaleFactor)).toBe(expected);
  });

  test.each([
    ['1 taza y media de harina', '3 tazas de harina'],
    ['1 l 1/2 de lait', '3 l de lait'],
    ['1 kg 250 de pommes', '2.5 kg de pommes'],
  ])('includes the fraction after the unit of "%s"', (rawText, expected) => {
    expect(formatLine(rawText, 2)).toBe(expected);
  });

  test.each([
    ['half a 400 g can beans', '1 × 400 g can beans'],
    ['2-8 oz packages tofu', '4 × 8 oz packages tofu'],
  ])('separates the scaled count of "%s" from the size', (rawText, expected) => {
    expect(formatLine(rawText, 2)).toBe(expected);
  });

  test.each([
    '100 g pasta per person',
    '1 Ei pro Person',
    '80 g de riz par personne',
    '10 g salt per litre',
  ])('does not scale the rate "%s"', rawText => {
    expect(formatLine(rawText, 2)).toBe(rawText);
  });

  test('keeps a decimal comma', () => {
    expect(formatLine('cream 0,25 l', 2)).toBe('cream 0,5 l');
  });

  test.each(['Salt, to taste', 'Pinch of salt', '9-inch pie crust', 'Eggs, 1 per person'])(
    'never changes "%s"',
    rawText => {
      expect(formatLine(rawText, 3, 'metric')).toBe(rawText);
    },
  );
});

describe('conversion', () => {
  test.each([
    ['50 oz passata', '1.42 kg passata'],
    ['8 oz. cream cheese', '227 g cream cheese'],
    ['1 lb 2 oz beef', '510 g beef'],
    ['1-2 cups stock', '237–473 ml stock'],
    ['3 tbsp plus ½ cup oil', '163 ml oil'],
    ['2 quarts water', '1.89 l water'],
    ['2 (14 oz) cans beans', '2 (397 g) cans beans'],
  ])('shows "%s" in metric units', (rawText, expected) => {
    expect(formatLine(rawText, 1, 'metric')).toBe(expected);
  });

  test.each([
    ['475 ml milk', '2 cups milk'],
    ['250 ml milk', '1 cup milk'],
    ['200 ml milk', '6.8 fl oz milk'],
    ['60 ml oil', '¼ cup oil'],
    ['30 ml oil', '2 tbsp oil'],
    ['20 ml rum', '4 tsp rum'],
    ['100 g butter', '3.5 oz butter'],
    ['1 kg potatoes', '2.2 lb potatoes'],
  ])('shows "%s" in US units', (rawText, expected) => {
    expect(formatLine(rawText, 1, 'us')).toBe(expected);
  });

  test.each([
    ['1 cup (120 g) flour', 'metric', '240 g flour'],
    ['1 cup warm milk (240 ml)', 'metric', '480 ml warm milk'],
    ['1 cup milk (240 ml, warm)', 'metric', '480 ml milk (2 cups, warm)'],
    ['200g/7oz spinach', 'us', '14oz spinach'],
    ['200g/7oz spinach', 'metric', '400g spinach'],
    ['1 cup/2 sticks/225 g butter', 'metric', '450 g/4 sticks butter'],
    ['2 cups (8 oz) grated cheese', 'metric', '454 g grated cheese'],
  ])('prefers the equivalent that "%s" gives (%s, ×2)', (rawText, unitPref, expected) => {
    expect(formatLine(rawText, 2, unitPref)).toBe(expected);
  });

  test.each(['1 tsp salt', '2 cloves garlic', '1 inch ginger', '250 g rice'])(
    'leaves "%s" in metric',
    rawText => {
      expect(formatLine(rawText, 1, 'metric')).toBe(rawText);
    },
  );
});

test('marks the amounts that scale, and not the size of a can', () => {
  const line = parseIngredientLine('2 (14 oz) cans beans');
  expect(formatIngredientSegments(line, { scaleFactor: 1, unitPref: 'original' })).toEqual([
    { text: '2', isAmount: true },
    { text: ' (14 oz) cans beans', isAmount: false },
  ]);
});

describe('properties', () => {
  const settings = { seed: 20270110, numRuns: 2000 };
  const linePart = fc.constantFrom(
    ...'1 2 14 0 ½ 1/2 0,5 1,000 . , - / ( ) x + a half of or plus minus each about g kg oz lb cup T ml can inch " egg leeks garlic cloves'.split(
      ' ',
    ),
    ' ',
    ' ',
    ' ',
    ' ',
    ' ',
    ' ',
    ' ',
    ' ',
    ' ',
    ' ',
  );
  const anyLine = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(linePart, { maxLength: 30, size: 'max' }).map(parts => parts.join('')),
    fc.array(linePart, { maxLength: 15 }).map(parts => parts.join(' ')),
  );
  const servingCount = fc.integer({ min: 1, max: 100 });
  const anyScaleFactor = fc
    .tuple(servingCount, servingCount)
    .map(([chosen, saved]) => chosen / saved);
  const anyUnitPref = fc.constantFrom('original', 'metric', 'us');

  test('any text formats without an error or an invalid number', () => {
    fc.assert(
      fc.property(anyLine, anyScaleFactor, anyUnitPref, (rawText, scaleFactor, unitPref) => {
        expect(formatLine(rawText, scaleFactor, unitPref)).not.toMatch(
          /NaN|Infinity|undefined|\de[+-]\d/,
        );
      }),
      settings,
    );
  });

  test('×1 as written returns the input', () => {
    fc.assert(
      fc.property(anyLine, rawText => formatLine(rawText, 1) === rawText),
      settings,
    );
  });

  test('no amount is shown as 0', () => {
    const quantity = fc.constantFrom('0.001', '0.004', '⅛', '½', '1', '3');
    const unit = fc.constantFrom(
      '',
      'mg',
      'g',
      'kg',
      'oz',
      'lb',
      'lb 1 oz',
      'ml',
      'l',
      'tsp',
      'tbsp',
      'cup',
      'gallon',
      'pinch',
    );
    fc.assert(
      fc.property(
        quantity,
        unit,
        anyScaleFactor,
        anyUnitPref,
        (quantityText, unitText, scaleFactor, unitPref) => {
          expect(formatLine(`${quantityText} ${unitText} salt`, scaleFactor, unitPref)).not.toMatch(
            /(^|\s)0(\.0*)?\s/,
          );
        },
      ),
      settings,
    );
  });

  test('a scaled line reads back as the scaled quantity', () => {
    const unit = fc.constantFrom('g', 'cups', 'tbsp', 'lb', 'cloves');
    fc.assert(
      fc.property(
        fc.integer({ min: 5, max: 500 }),
        unit,
        anyScaleFactor,
        (quantity, unitText, scaleFactor) => {
          const line = parseIngredientLine(`${quantity} ${unitText} garlic`);
          const scaled = parseIngredientLine(formatLine(line.rawText, scaleFactor));
          const unitRatio = line.writtenUnit.unit.size / scaled.writtenUnit.unit.size;
          expect(Math.abs(scaled.quantity - quantity * scaleFactor * unitRatio)).toBeLessThan(
            0.0201,
          );
        },
      ),
      settings,
    );
  });
});

test.each([
  ['farina g 200', 'farina g 300'],
  ['gr. 100 di burro', 'gr. 150 di burro'],
  ['patate kg 1,5', 'patate kg 2,25'],
])('a unit before its number stays there when "%s" is scaled', (rawText, expected) => {
  expect(formatLine(rawText, 1.5)).toBe(expected);
});
