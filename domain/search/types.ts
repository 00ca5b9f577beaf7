import type { RecipeSummary } from '../recipes/types';
import type { MealType } from '../records';

type TriedFilter = 'all' | 'tried' | 'untried';
export type RecipeSort = 'newest' | 'title' | 'recentlyCooked';

export interface SearchCriteria {
  text: string;
  /** Combined with OR. Empty means any recipe, including those with no meal type. */
  mealTypes: readonly MealType[];
  tried: TriedFilter;
  sort: RecipeSort;
}

export const DEFAULT_SEARCH_CRITERIA: SearchCriteria = {
  text: '',
  mealTypes: [],
  tried: 'all',
  sort: 'newest',
};

/** Where the search terms that the title lacks were found. */
export type SearchMatch = { field: 'ingredient' | 'cookbook'; name: string } | { field: 'notes' };

export interface RecipeSearchResult extends RecipeSummary {
  /** Null when the title holds every term. */
  match: SearchMatch | null;
}

export interface RecipeSearchPage {
  /** The criteria that produced this page, which may lag behind those on screen. */
  criteria: SearchCriteria;
  recipes: RecipeSearchResult[];
  /** The number of matches on all pages. */
  totalCount: number;
}
