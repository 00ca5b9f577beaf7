import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { DeletedRecipeSummary, RecipeDetails } from '../domain/recipes/types';
import {
  deleteRecipe,
  listDeletedRecipes,
  restoreRecipe,
} from '../services/database/repositories/deletedRecipes';
import {
  getRecipe,
  setRecipeTried,
  type TriedChange,
} from '../services/database/repositories/recipes';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

/** `data` is null if the recipe is missing or deleted. */
export function useRecipeQuery(recipeId: string): UseQueryResult<RecipeDetails | null> {
  return useDatabaseQuery({
    queryKey: queryKeys.recipe(recipeId),
    tables: ['recipes', 'ingredients', 'steps', 'cookbooks', 'cookbookEntries'],
    queryFn: database => getRecipe(database, recipeId),
  });
}

export function useDeletedRecipesQuery(): UseQueryResult<DeletedRecipeSummary[]> {
  return useDatabaseQuery({
    queryKey: queryKeys.deletedRecipes,
    tables: ['recipes'],
    queryFn: listDeletedRecipes,
  });
}

export function useSetRecipeTriedMutation(): UseMutationResult<void, Error, TriedChange> {
  return useDatabaseMutation(setRecipeTried);
}

export function useDeleteRecipeMutation(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(deleteRecipe);
}

export function useRestoreRecipeMutation(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(restoreRecipe);
}
