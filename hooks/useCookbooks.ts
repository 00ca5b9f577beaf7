import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { CookbookDraft } from '../domain/cookbooks/cookbookDraft';
import type { CookbookDetails, CookbookSummary } from '../domain/cookbooks/types';
import {
  addRecipesToCookbook,
  moveRecipeInCookbook,
  removeRecipesFromCookbook,
  type CookbookRecipes,
  type RecipeMove,
} from '../services/database/repositories/cookbookEntries';
import {
  createCookbook,
  deleteCookbook,
  getCookbook,
  listCookbooks,
  updateCookbook,
  type CookbookUpdate,
} from '../services/database/repositories/cookbooks';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

const COOKBOOK_TABLES = ['cookbooks', 'cookbookEntries', 'recipes'] as const;

export function useCookbooksQuery(): UseQueryResult<CookbookSummary[]> {
  return useDatabaseQuery({
    queryKey: queryKeys.cookbooks,
    tables: COOKBOOK_TABLES,
    queryFn: listCookbooks,
  });
}

/** `data` is null if the cookbook is missing or deleted. */
export function useCookbookQuery(cookbookId: string): UseQueryResult<CookbookDetails | null> {
  return useDatabaseQuery({
    queryKey: queryKeys.cookbook(cookbookId),
    tables: COOKBOOK_TABLES,
    queryFn: database => getCookbook(database, cookbookId),
  });
}

/** The caller shows the error, such as a duplicate name, beside its field. */
export function useCreateCookbookMutation(): UseMutationResult<string, Error, CookbookDraft> {
  return useDatabaseMutation(createCookbook, { hasInlineError: true });
}

/** The caller shows the error, such as a duplicate name, beside its field. */
export function useUpdateCookbookMutation(): UseMutationResult<void, Error, CookbookUpdate> {
  return useDatabaseMutation(updateCookbook, { hasInlineError: true });
}

export function useDeleteCookbookMutation(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(deleteCookbook);
}

export function useAddToCookbookMutation(): UseMutationResult<void, Error, CookbookRecipes> {
  return useDatabaseMutation(addRecipesToCookbook);
}

export function useRemoveFromCookbookMutation(): UseMutationResult<void, Error, CookbookRecipes> {
  return useDatabaseMutation(removeRecipesFromCookbook);
}

export function useMoveInCookbookMutation(): UseMutationResult<void, Error, RecipeMove> {
  return useDatabaseMutation(moveRecipeInCookbook);
}
