import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import type { RecipeSearchPage, SearchCriteria } from '../domain/search/types';
import { SEARCH_PAGE_SIZE, searchRecipes } from '../services/database/repositories/searchRecipes';
import { queryKeys } from './queryKeys';

/** A write between two page loads shifts the offsets, so a recipe can be on both until refetched. */
function mergePages({ pages }: InfiniteData<RecipeSearchPage>): RecipeSearchPage {
  const recipesById = new Map(pages.flatMap(page => page.recipes).map(item => [item.id, item]));
  return { ...pages[0]!, recipes: [...recipesById.values()] };
}

/** `data` holds every page loaded so far, and the previous results while new criteria load. */
export function useRecipeSearchQuery(
  criteria: SearchCriteria,
): UseInfiniteQueryResult<RecipeSearchPage> {
  const { database } = useAccount();
  return useInfiniteQuery({
    queryKey: queryKeys.recipeSearch(criteria),
    queryFn: ({ pageParam }) => searchRecipes(database, criteria, pageParam),
    meta: { tables: ['recipes', 'ingredients', 'cookbooks', 'cookbookEntries'] },
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastOffset + SEARCH_PAGE_SIZE < lastPage.totalCount ? lastOffset + SEARCH_PAGE_SIZE : null,
    select: mergePages,
    placeholderData: keepPreviousData,
    // Each keystroke is a new key; cached results would show stale cards when a key comes back.
    gcTime: 0,
  });
}
