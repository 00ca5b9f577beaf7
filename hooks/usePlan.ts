import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import {
  type MergedIngredient,
  mergeIngredientLines,
} from '../domain/ingredients/mergeIngredientLines';
import type { CalendarDate } from '../domain/plan/calendarDates';
import type { PlanEntry } from '../domain/plan/types';
import {
  addPlanEntry,
  listPlanEntries,
  listPlannedIngredientLines,
  type NewPlanEntry,
  type PlanEntryUpdate,
  removePlanEntry,
  restorePlanEntry,
  updatePlanEntry,
} from '../services/database/repositories/planEntries';
import { getUnitPref } from '../services/database/repositories/preferences';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

export function usePlanEntriesQuery(weekStart: CalendarDate): UseQueryResult<PlanEntry[]> {
  return useDatabaseQuery({
    queryKey: queryKeys.planEntries(weekStart),
    tables: ['scheduledRecipes', 'recipes'],
    queryFn: database => listPlanEntries(database, weekStart),
  });
}

export function useAddPlanEntryMutation(): UseMutationResult<string, Error, NewPlanEntry> {
  return useDatabaseMutation(addPlanEntry);
}

export function useUpdatePlanEntryMutation(): UseMutationResult<void, Error, PlanEntryUpdate> {
  return useDatabaseMutation(updatePlanEntry);
}

export function useRemovePlanEntryMutation(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(removePlanEntry);
}

export function useRestorePlanEntryMutation(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(restorePlanEntry);
}

/** Builds a week's grocery items on demand, so that a sync cannot change a list that is open. */
export function useMergeWeekIngredientsMutation(): UseMutationResult<
  MergedIngredient[],
  Error,
  CalendarDate
> {
  const { user } = useAccount();
  return useDatabaseMutation(async (database, weekStart) =>
    mergeIngredientLines(
      await listPlannedIngredientLines(database, weekStart),
      await getUnitPref(database, user.id),
    ),
  );
}
