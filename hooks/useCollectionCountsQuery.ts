import type { UseQueryResult } from '@tanstack/react-query';

import {
  getCollectionCounts,
  type CollectionCounts,
} from '../services/database/repositories/collectionCounts';
import { queryKeys } from './queryKeys';
import { useDatabaseQuery } from './useDatabase';

export function useCollectionCountsQuery(): UseQueryResult<CollectionCounts> {
  return useDatabaseQuery({
    queryKey: queryKeys.collectionCounts,
    tables: ['recipes', 'cookbooks'],
    queryFn: getCollectionCounts,
  });
}
