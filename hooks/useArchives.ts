import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import type { ArchiveTask, TaskState } from '../services/archives/ArchiveTask';
import type { SharedFile } from '../services/deviceServices';

export function useTaskState<Result>(task: ArchiveTask<Result>): TaskState<Result> {
  return useSyncExternalStore(task.subscribe, task.getState);
}

/** Opens the file picker and starts the import, whose outcome is the import task's state. */
export function usePickArchiveMutation(): UseMutationResult<void, Error, void> {
  const { archives } = useAccount();
  const { documentPicker } = useDeviceServices();
  return useMutation({
    async mutationFn() {
      const document = await documentPicker.pickDocument();
      if (document.status === 'picked') {
        void archives.startImport(document);
      }
    },
  });
}

export function useShareFileMutation(): UseMutationResult<void, Error, SharedFile> {
  const { shareSheet } = useDeviceServices();
  return useMutation({ mutationFn: file => shareSheet.shareFile(file) });
}
