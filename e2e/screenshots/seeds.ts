import type { Seed, SeedRecipe } from '../../dev/seedAccount';
import { createDemoSeed } from '../../dev/demo/createDemoSeed';
import { toCalendarDate } from '../../domain/plan/calendarDates';
import { MEAL_TYPES } from '../../domain/records';

export const RAGU_TITLE = 'Rigatoni with Slow Ragù';

/** The demo account with its newest recipe only, for states that need no more. */
export function createRaguSeed(): Seed {
  const { cookbooks, recipes } = createDemoSeed();
  return { cookbooks, recipes: recipes.filter(({ title }) => title === RAGU_TITLE) };
}

export const LONG_COOKBOOK_NAME = 'Everything Grandmother Wilhelmina Cooked for Sunday Lunches';

const LONG_RECIPE: SeedRecipe = {
  title:
    'Great-Grandmother’s Slow-Braised Donaudampfschifffahrtskapitän Short Ribs with Caramelised ' +
    'Shallots, Horseradish Gremolata and the Creamiest Parmesan Polenta You Will Ever Make for ' +
    'a Crowd on Sundays',
  servings: 100,
  prepMin: 135,
  cookMin: 1470,
  mealTypes: [...MEAL_TYPES],
  sourceUrl: 'https://recipes.the-very-long-name-of-a-family-cooking-blog.example/short-ribs',
  ingredients: [
    'For the short ribs, the braising liquid and the aromatics that go in with them:',
    '12 1/2 lb bone-in beef short ribs, trimmed, patted dry and brought to room temperature',
    ...Array.from({ length: 24 }, (_, index) => `${index + 2} tbsp chopped parsley`),
  ],
  steps: [
    'Brown the short ribs for 10 minutes, rest them for 5 minutes and braise for 24 hours. ' +
      'Turn them often, skim the fat and top up the liquid whenever the pan looks dry. '.repeat(6),
    ...Array.from({ length: 19 }, () => 'Stir in a little more parsley.'),
  ],
  cookbookNames: [LONG_COOKBOOK_NAME],
  tried: true,
  planEntries: MEAL_TYPES.map(mealType => ({
    date: toCalendarDate(Date.now()),
    mealType,
    servings: 100,
  })),
};

export const LONG_SEED: Seed = {
  cookbooks: [
    { name: LONG_COOKBOOK_NAME, description: 'Copied from the tin on her dresser. '.repeat(8) },
    ...Array.from({ length: 15 }, (_, index) => ({ name: `Supper Club ${index + 1}` })),
  ],
  recipes: [
    ...Array.from({ length: 40 }, (_, index) => ({
      title: `Soup ${index + 1}`,
      cookbookNames: [LONG_COOKBOOK_NAME],
    })),
    LONG_RECIPE,
  ],
};
