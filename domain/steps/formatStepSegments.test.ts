import * as fc from 'fast-check';

import { joinSegments } from '../ingredients/formatIngredientLine';
import { formatStepSegments } from './formatStepSegments';
import { parseSteps } from './parseSteps';

const INGREDIENTS = [
  'chicken stock',
  'eggs',
  'unsalted butter',
  'plain flour',
  'salt',
  'tomatoes',
  'pizza dough',
  'Mehl',
  'riso',
  'uova',
  'huile d’olive',
].map(name => ({ name }));

function parseStep(text) {
  return parseSteps([{ text }], INGREDIENTS)[0];
}

function formatStep(text, scaleFactor, unitPref = 'original') {
  return joinSegments(formatStepSegments(parseStep(text), { scaleFactor, unitPref }));
}

test('scales an ingredient but not the time, the heat or the tin', () => {
  expect(formatStep('Stir in 150 ml stock; bake 25 minutes at 180°C in a 20 cm tin', 2)).toBe(
    'Stir in 300 ml stock; bake 25 minutes at 180°C in a 20 cm tin',
  );
});

test.each([
  ['Beat in 1 egg.', 'Beat in 2 eggs.'],
  ['Melt 2 tbsp of the remaining butter.', 'Melt 4 tbsp of the remaining butter.'],
  ['Add the flour (200 g).', 'Add the flour (400 g).'],
  ['Add 1 cup (120 g) flour and ½ tsp salt.', 'Add 2 cups (240 g) flour and 1 tsp salt.'],
  ['Add 2 (14 oz) cans tomatoes.', 'Add 4 (14 oz) cans tomatoes.'],
  ['Add 1 tsp each salt and sugar.', 'Add 2 tsp each salt and sugar.'],
  ['Season each side with 1 tsp salt.', 'Season each side with 2 tsp salt.'],
  ['Beat in 3 eggs one at a time.', 'Beat in 6 eggs one at a time.'],
  ['Whisk 2 egg whites.', 'Whisk 4 egg whites.'],
  ['Cuocere 200 g di riso per 10 minuti.', 'Cuocere 400 g di riso per 10 minuti.'],
  ['200 g Mehl sieben.', '400 g Mehl sieben.'],
  ['Chauffer 2 c. à soupe d’huile dans la poêle.', 'Chauffer 4 c. à soupe d’huile dans la poêle.'],
])('doubles the amounts of "%s"', (text, expected) => {
  expect(formatStep(text, 2)).toBe(expected);
});

test.each([
  'Shape into 50 g balls',
  'Shape into 50 g dough balls',
  'Stir in 150 ml wine',
  'Reduce to 1 cup. Butter the dish.',
  'Add half the butter and ⅓ of the flour.',
  'Top each with 1 tbsp butter and ¼ tsp salt.',
  'Use 1 tsp butter per pancake.',
  'Add 1 egg at a time.',
  'Unire 1 uovo alla volta.',
  'Jeweils 1 EL Mehl darauf geben.',
  'Verser 1 cl d’huile par personne dans la poêle.',
  'You should get 24 butter cookies.',
  'Bake in 2 butter-lined tins.',
  'Cut into 8 butter cubes.',
  'Heat to 180 C butter a 9 x 13 inch dish.',
  'Spoon in 2 tbsp of the egg mixture.',
  '2 Butter the tin.',
])('leaves "%s" unchanged', text => {
  expect(formatStep(text, 2)).toBe(text);
});

test('scales an ingredient that is stored without a name', () => {
  const [step] = parseSteps([{ text: 'Add 100 g rice.' }], [{ name: null, rawText: '200 g rice' }]);

  expect(joinSegments(formatStepSegments(step, { scaleFactor: 2, unitPref: 'original' }))).toBe(
    'Add 200 g rice.',
  );
});

test('converts an ingredient to the preferred units', () => {
  expect(formatStep('Pour 475 ml stock into a 2 litre dish.', 1, 'us')).toBe(
    'Pour 2 cups stock into a 2 litre dish.',
  );
});

test('marks amounts and durations', () => {
  expect(
    formatStepSegments(parseStep('Boil 1 l stock for 5 min'), {
      scaleFactor: 1,
      unitPref: 'original',
    }),
  ).toEqual([
    { text: 'Boil ', isAmount: false },
    { text: '1 l', isAmount: true },
    { text: ' stock for ', isAmount: false },
    { text: '5 min', isAmount: false, duration: { seconds: 300, maxSeconds: null } },
  ]);
});

test('×1 as written returns any step unchanged', () => {
  const word = fc.constantFrom(
    ...'1 2 ½ 30 - ( ) / . a half of the and each g cup can eggs stock butter hour minutes'.split(
      ' ',
    ),
  );
  const anyStep = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(word, { maxLength: 20, size: 'max' }).map(words => words.join(' ')),
  );
  fc.assert(
    fc.property(anyStep, text => formatStep(text, 1) === text),
    { seed: 20270110, numRuns: 1000 },
  );
});
