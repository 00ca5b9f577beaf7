import { createDraftFromRecipe, type RecipeDraft } from '../../domain/recipes/recipeDraft';
import type { RecipeDetails } from '../../domain/recipes/types';
import { getRecipe } from '../../services/database/repositories/recipes';
import { saveRecipe } from '../../services/database/repositories/saveRecipe';
import type { SimulatedDevice } from './SimulatedDevice';

export async function syncInOrder(...devices: SimulatedDevice[]): Promise<void> {
  for (const device of devices) {
    await device.sync();
  }
}

export async function loadRecipe(
  { database }: SimulatedDevice,
  recipeId: string,
): Promise<RecipeDetails> {
  return (await getRecipe(database, recipeId))!;
}

export async function editRecipe(
  device: SimulatedDevice,
  recipeId: string,
  changeDraft: (draft: RecipeDraft) => unknown,
): Promise<void> {
  const original = await loadRecipe(device, recipeId);
  const draft = createDraftFromRecipe(original);
  changeDraft(draft);
  await saveRecipe(device.database, { draft, original });
}
