import {
  createEmptyDraft,
  createIngredientDraft,
  createStepDraft,
  type RecipeDraft,
} from '../../domain/recipes/recipeDraft';
import type { RecipeDetails } from '../../domain/recipes/types';
import type { Database } from '../../services/database/database';
import { getRecipe } from '../../services/database/repositories/recipes';
import { saveRecipe } from '../../services/database/repositories/saveRecipe';

type TestRecipe = Partial<Omit<RecipeDraft, 'ingredients' | 'steps'>> & {
  ingredients?: string[];
  steps?: string[];
};

/** Saves a new recipe through the real repository, and returns it as stored. */
export async function saveTestRecipe(
  database: Database,
  { ingredients = [], steps = [], ...fields }: TestRecipe = {},
): Promise<RecipeDetails> {
  const draft = {
    ...createEmptyDraft(),
    title: 'Lentil Soup',
    ...fields,
    ingredients: ingredients.map(rawText => createIngredientDraft(rawText)),
    steps: steps.map(text => createStepDraft(text)),
  };
  await saveRecipe(database, { draft, original: null });
  return (await getRecipe(database, draft.id))!;
}
