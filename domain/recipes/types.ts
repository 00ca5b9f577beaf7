import type { Ingredient, Recipe, Step } from '../records';

/** A recipe with its rows in order. It is JSON-serializable. */
export interface RecipeDetails {
  recipe: Recipe;
  ingredients: Ingredient[];
  steps: Step[];
  cookbookIds: string[];
}

/** What a card or a list row shows. */
export interface RecipeSummary extends Pick<
  Recipe,
  'id' | 'title' | 'imageUrl' | 'servings' | 'mealTypes' | 'tried'
> {
  totalMinutes: number | null;
}

export interface DeletedRecipeSummary extends RecipeSummary {
  deletedAt: string;
}

/** How long a deleted recipe can be restored; the server purges it afterwards. */
export const DELETED_RECIPE_RETENTION_DAYS = 30;
