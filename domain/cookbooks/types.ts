import type { RecipeSummary } from '../recipes/types';
import type { Cookbook } from '../records';

export interface CookbookSummary extends Cookbook {
  recipeCount: number;
  /** Up to three recipes, those with a photo first, for the collage of a cookbook with no cover. */
  coverRecipes: RecipeSummary[];
}

export interface CookbookDetails {
  cookbook: Cookbook;
  recipes: RecipeSummary[];
  coverRecipes: CookbookSummary['coverRecipes'];
}
