import { formatGrams, formatNutrient, getEnergyShare } from './nutrients';

const NUTRIENTS = {
  calories: 4801,
  protein: 90,
  fat: 40,
  carbohydrate: 180,
  fibre: null,
  sugar: 10,
  sodium: 2481,
};

test.each([
  ['calories', '1,200'],
  ['protein', '23 g'],
  ['sugar', '2.5 g'],
  ['sodium', '620 mg'],
  ['fibre', '–'],
] as const)('formats a quarter of the %s as %s', (nutrient, expectedText) => {
  expect(formatNutrient(NUTRIENTS, nutrient, 4)).toBe(expectedText);
});

test('a trace does not show as zero', () => {
  expect(formatGrams(0.02)).toBe('<0.1 g');
});

test('an energy share weighs fat at 9 kcal a gram', () => {
  expect(getEnergyShare(NUTRIENTS, 'fat')).toBe(0.25);
});

test('an energy share is zero without macronutrients', () => {
  expect(getEnergyShare({ ...NUTRIENTS, protein: null, fat: 0, carbohydrate: 0 }, 'fat')).toBe(0);
});
