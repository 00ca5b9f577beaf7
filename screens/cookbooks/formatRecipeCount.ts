import pluralize from 'pluralize';

export function formatRecipeCount(recipeCount: number): string {
  return recipeCount === 0 ? 'No recipes yet' : pluralize('recipe', recipeCount, true);
}
