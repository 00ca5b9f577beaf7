import {
  keepPreviousData,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import type { RecipeDetails } from '../domain/recipes/types';
import { type FoodMatch, setFoodMatch } from '../services/database/repositories/foodMatches';
import { waitForDelay } from '../services/device/waitForDelay';
import { createNutritionRequest, loadNutrition } from '../services/nutrition/loadNutrition';
import { type Food, type NutritionEstimate, searchFoods } from '../services/nutrition/nutritionApi';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation } from './useDatabase';
import { useIsOnline } from './useIsOnline';

const MAX_SEARCH_LENGTH = 100;
const SEARCH_DELAY_MS = 200;

type NutritionStatus = 'none' | 'computing' | 'ready' | 'partial' | 'failed';

interface Nutrition {
  status: NutritionStatus;
  /** While `status` is `computing`, the estimate of the previous ingredients, if there was one. */
  estimate: NutritionEstimate | null;
  retry: () => void;
}

function getNutritionStatus(query: UseQueryResult<NutritionEstimate | null>): NutritionStatus {
  if (query.isFetching) {
    return 'computing';
  }
  if (query.isError) {
    return 'failed';
  }
  if (!query.data) {
    return 'none';
  }
  return query.data.unmatchedCount > 0 ? 'partial' : 'ready';
}

/** Loads the recipe's estimate, and again when its ingredients or the connection change. */
export function useNutrition({ recipe, ingredients }: RecipeDetails): Nutrition {
  const { api, database } = useAccount();
  const isOnline = useIsOnline();
  const request = createNutritionRequest(ingredients);
  const query = useQuery({
    queryKey: queryKeys.nutrition(recipe.id, request, isOnline),
    queryFn: () => loadNutrition({ api, database, recipeId: recipe.id, request, isOnline }),
    placeholderData: keepPreviousData,
    // The database is the cache. A result served from memory would not be written back to it.
    gcTime: 0,
  });
  return {
    status: getNutritionStatus(query),
    estimate: query.data ?? null,
    retry: () => void query.refetch(),
  };
}

export function useMatchingFoodsQuery(text: string): UseQueryResult<Food[]> {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const searchText = text.trim().slice(0, MAX_SEARCH_LENGTH);
  return useQuery({
    queryKey: queryKeys.foodSearch(searchText),
    queryFn: async ({ signal }) => {
      // A keystroke during the delay changes the key, which aborts this query and drops its result.
      await waitForDelay(SEARCH_DELAY_MS);
      return signal.aborted ? [] : searchFoods(api, searchText);
    },
    enabled: isOnline,
    placeholderData: keepPreviousData,
  });
}

export function useSetFoodMatchMutation(): UseMutationResult<void, Error, FoodMatch> {
  return useDatabaseMutation(setFoodMatch);
}
