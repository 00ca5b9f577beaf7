import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import type { ImportJob } from '../domain/imports/importJob';
import type { PendingImport } from '../domain/records';
import {
  listPendingImports,
  queueImport,
  removePendingImport,
} from '../services/database/repositories/pendingImports';
import {
  type ActiveImportStore,
  createActiveImportStore,
} from '../services/imports/createActiveImportStore';
import {
  type ImportOutcome,
  importText,
  runImport,
  type TextImport,
} from '../services/imports/runImport';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

interface ImportVariables {
  job: ImportJob;
  signal: AbortSignal;
}

export function useImportMutation(): UseMutationResult<ImportOutcome, Error, ImportVariables> {
  const { api, database } = useAccount();
  const { networkMonitor, pageFetcher } = useDeviceServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: ({ job, signal }) =>
      runImport({ api, database, networkMonitor, pageFetcher }, job, signal),
  });
}

export function useActiveImportStore(): ActiveImportStore {
  const { storage, database } = useAccount();
  return useMemo(() => createActiveImportStore(storage, database), [storage, database]);
}

export function useTextImportMutation(): UseMutationResult<ImportOutcome, Error, TextImport> {
  const { api } = useAccount();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: textImport => importText(api, textImport),
  });
}

export function usePendingImportsQuery(): UseQueryResult<PendingImport[]> {
  return useDatabaseQuery({
    queryKey: queryKeys.pendingImports,
    tables: ['pendingImports'],
    queryFn: listPendingImports,
  });
}

export function useQueueImportMutation(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(queueImport);
}

export function useRemovePendingImportMutation(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(removePendingImport);
}
