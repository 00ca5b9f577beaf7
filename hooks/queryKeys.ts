import type { SearchCriteria } from '../domain/search/types';
import type { ImageSize } from '../services/images/imageFiles';
import type { NutritionRequest } from '../services/nutrition/nutritionApi';

export const queryKeys = {
  collectionCounts: ['collectionCounts'],
  conflicts: (recipeId?: string) => ['conflicts', recipeId] as const,
  cookbook: (cookbookId: string) => ['cookbook', cookbookId] as const,
  cookbooks: ['cookbooks'],
  deletedRecipes: ['deletedRecipes'],
  foodSearch: (text: string) => ['foodSearch', text] as const,
  imageDownload: (imageUrl: string | null, size: ImageSize) =>
    ['imageDownload', imageUrl, size] as const,
  imageFile: (imageUrl: string | null, size: ImageSize) => ['imageFile', imageUrl, size] as const,
  imageUploadError: (imageUrl: string | null) => ['imageUploadError', imageUrl] as const,
  pendingImports: ['pendingImports'],
  nutrition: (recipeId: string, request: NutritionRequest, isOnline: boolean) =>
    ['nutrition', recipeId, request, isOnline] as const,
  planEntries: (weekStart: string) => ['planEntries', weekStart] as const,
  recipe: (recipeId: string) => ['recipe', recipeId] as const,
  recipeSearch: (criteria: SearchCriteria) => ['recipeSearch', criteria] as const,
  refusedRecords: ['refusedRecords'],
  unitPref: ['unitPref'],
} as const;
