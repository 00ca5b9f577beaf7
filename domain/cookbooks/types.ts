import type { RecipeSummary } from '../recipes/types';
import type { Cookbook } from '../records';

export interface CookbookSummary extends Cookbook {
  recipeCount: number;
  /** The first three recipes, for the collage of a cookbook that has no cover. */
  coverRecipes: RecipeSummary[];
}

export interface CookbookDetails {
  cookbook: Cookbook;
  recipes: RecipeSummary[];
}
