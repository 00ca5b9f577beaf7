import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import type { UnitPref } from '../domain/records';
import { getUnitPref, setUnitPref } from '../services/database/repositories/preferences';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

export function useUnitPrefQuery(): UseQueryResult<UnitPref> {
  const { user } = useAccount();
  return useDatabaseQuery({
    queryKey: queryKeys.unitPref,
    tables: ['preferences'],
    queryFn: database => getUnitPref(database, user.id),
  });
}

export function useSetUnitPrefMutation(): UseMutationResult<void, Error, UnitPref> {
  const { user } = useAccount();
  return useDatabaseMutation((database, unitPref) => setUnitPref(database, user.id, unitPref));
}
