import type { Page } from '@playwright/test';
import { getField, openNewRecipe, pressButton } from './editor';

/** Types a recipe of 4 servings into an empty Library, and ends on its Recipe Detail. */
export async function addRecipeManually(page: Page, title: string, ingredients: string[]) {
  await openNewRecipe(page, title);
  await getField(page, 'Servings').fill('4');
  await getField(page, 'Ingredient 1').fill(ingredients.join('\n'));
  await pressButton(page, 'Save');
}
