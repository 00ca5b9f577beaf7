import type { SearchCriteria } from '../domain/search/types';

export const queryKeys = {
  collectionCounts: ['collectionCounts'],
  cookbook: (cookbookId: string) => ['cookbook', cookbookId] as const,
  cookbooks: ['cookbooks'],
  deletedRecipes: ['deletedRecipes'],
  recipe: (recipeId: string) => ['recipe', recipeId] as const,
  recipeSearch: (criteria: SearchCriteria) => ['recipeSearch', criteria] as const,
  unitPref: ['unitPref'],
} as const;
