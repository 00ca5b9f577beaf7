import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { useToast } from '../contexts/ToastContext';
import type { RefusedRecord } from '../domain/sync/types';
import { SYNCED_TABLE_NAMES } from '../services/database/rowMapping';
import { listRefusedRecords } from '../services/sync/listRefusedRecords';
import type { SyncFailure, SyncStatus } from '../services/sync/SyncEngine';
import { queryKeys } from './queryKeys';
import { useDatabaseQuery } from './useDatabase';

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  unreachable: 'Can’t sync right now. Check your connection.',
  failed: 'Couldn’t sync. Nothing is lost, and we’ll try again.',
};

export function useSyncStatus(): SyncStatus {
  const { sync } = useAccount();
  return useSyncExternalStore(sync.subscribe, sync.getStatus);
}

/** While this is true, an empty database does not mean that the account is empty. */
export function useIsFirstSyncPending(): boolean {
  const { sync } = useAccount();
  return useSyncExternalStore(sync.subscribe, () => sync.getStatus().firstSync !== null);
}

/** A sync that the user asked for. A failure is shown in a toast. */
export function useSyncNowMutation(): UseMutationResult<void, Error, void> {
  const { sync } = useAccount();
  const showToast = useToast();
  return useMutation({
    async mutationFn() {
      await sync.syncNow();
      const { failure } = sync.getStatus();
      if (failure) {
        showToast({ message: FAILURE_MESSAGES[failure] });
      }
    },
  });
}

export function useRefusedRecordsQuery(): UseQueryResult<RefusedRecord[]> {
  return useDatabaseQuery({
    queryKey: queryKeys.refusedRecords,
    tables: SYNCED_TABLE_NAMES,
    queryFn: listRefusedRecords,
  });
}
