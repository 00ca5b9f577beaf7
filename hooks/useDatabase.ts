import {
  useMutation,
  useQuery,
  useQueryClient,
  type MutationMeta,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '../contexts/AccountContext';
import type { Database } from '../services/database/database';
import type { TableName } from '../services/database/schema';

declare module '@tanstack/react-query' {
  interface Register {
    /** `tables` are those that the query reads; a write to one of them invalidates it. */
    queryMeta: { tables?: readonly TableName[] };
  }
}

interface DatabaseQueryOptions<Data> {
  queryKey: QueryKey;
  tables: readonly TableName[];
  queryFn: (database: Database) => Promise<Data>;
  enabled?: boolean;
}

export function useDatabaseQuery<Data>({
  tables,
  queryFn,
  ...options
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useAccount();
  return useQuery({
    ...options,
    queryFn: () => queryFn(database),
    meta: { tables },
  });
}

export function useDatabaseMutation<Variables, Result>(
  mutationFn: (database: Database, variables: Variables) => Promise<Result>,
  meta?: MutationMeta,
): UseMutationResult<Result, Error, Variables> {
  const { database } = useAccount();
  return useMutation({
    mutationFn: variables => mutationFn(database, variables),
    meta,
  });
}

/** Invalidates the queries that read a changed table. Call it once, above every screen. */
export function useDatabaseInvalidation(database: Database): void {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      database.subscribe(({ tables }) => {
        void queryClient.invalidateQueries({
          predicate: query => query.meta?.tables?.some(table => tables.has(table)) ?? false,
        });
      }),
    [database, queryClient],
  );
}
