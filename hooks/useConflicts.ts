import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { ConflictSummary } from '../domain/sync/types';
import {
  dismissConflict,
  listConflicts,
  restoreLosingVersion,
} from '../services/database/repositories/conflicts';
import { SYNCED_TABLE_NAMES } from '../services/database/rowMapping';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

/** The conflicts of `recipeId`, or of the whole collection. */
export function useConflictsQuery(recipeId?: string): UseQueryResult<ConflictSummary[]> {
  return useDatabaseQuery({
    queryKey: queryKeys.conflicts(recipeId),
    tables: SYNCED_TABLE_NAMES,
    queryFn: database => listConflicts(database, recipeId),
  });
}

export function useDismissConflictMutation(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(dismissConflict);
}

export function useRestoreLosingVersionMutation(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(restoreLosingVersion);
}
