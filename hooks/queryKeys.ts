import type { SearchCriteria } from '../domain/search/types';
import type { ImageSize } from '../services/images/imageFiles';

export const queryKeys = {
  collectionCounts: ['collectionCounts'],
  conflicts: (recipeId?: string) => ['conflicts', recipeId] as const,
  cookbook: (cookbookId: string) => ['cookbook', cookbookId] as const,
  cookbooks: ['cookbooks'],
  deletedRecipes: ['deletedRecipes'],
  imageDownload: (imageUrl: string | null, size: ImageSize) =>
    ['imageDownload', imageUrl, size] as const,
  imageFile: (imageUrl: string | null, size: ImageSize) => ['imageFile', imageUrl, size] as const,
  imageUploadError: (imageUrl: string | null) => ['imageUploadError', imageUrl] as const,
  pendingImports: ['pendingImports'],
  recipe: (recipeId: string) => ['recipe', recipeId] as const,
  recipeSearch: (criteria: SearchCriteria) => ['recipeSearch', criteria] as const,
  refusedRecords: ['refusedRecords'],
  unitPref: ['unitPref'],
} as const;
