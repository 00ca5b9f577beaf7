import { formatRecipeText } from './formatRecipeText';

const RECIPE = {
  title: 'Flatbread',
  servings: 2,
  prepMin: null,
  cookMin: null,
  totalMin: null,
  notes: null,
  sourceUrl: null,
};

test('lists a whole recipe at the chosen servings and units', () => {
  const details = {
    recipe: {
      ...RECIPE,
      prepMin: 10,
      totalMin: 70,
      notes: 'Best warm.',
      sourceUrl: 'https://kitchen.example/flatbread',
    },
    ingredients: [
      { section: null, rawText: '1 cup (120 g) flour', name: 'flour' },
      { section: 'To finish', rawText: '1 tbsp butter', name: 'butter' },
    ],
    steps: [
      { section: null, text: 'Knead and rest.' },
      { section: 'To finish', text: 'Brush with 1 tbsp butter.' },
    ],
  };
  expect(formatRecipeText(details, 4, 'metric')).toBe(`Flatbread
4 servings · Prep 10 min · Total 1 h 10

Ingredients
• 240 g flour
To finish:
• 2 tbsp butter

Steps
1. Knead and rest.
To finish:
2. Brush with 2 tbsp butter.

Notes
Best warm.

https://kitchen.example/flatbread`);
});

test('leaves out the parts that a recipe lacks', () => {
  expect(formatRecipeText({ recipe: RECIPE, ingredients: [], steps: [] }, 1, 'original')).toBe(
    'Flatbread\n1 serving',
  );
});

test('leaves out a total that is only prep plus cook', () => {
  const recipe = { ...RECIPE, prepMin: 10, cookMin: 5, totalMin: 15 };
  expect(formatRecipeText({ recipe, ingredients: [], steps: [] }, 2, 'original')).toBe(
    'Flatbread\n2 servings · Prep 10 min · Cook 5 min',
  );
});
