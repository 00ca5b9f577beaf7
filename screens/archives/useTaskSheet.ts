import { useState } from 'react';

import { useTaskState } from '../../hooks/useArchives';
import type { ArchiveTask, TaskState } from '../../services/archives/ArchiveTask';

interface TaskSheet<Result> {
  isOpen: boolean;
  /** The task's state, frozen while the sheet slides out. */
  shownState: TaskState<Result>;
  /** The status text of the task's row in Settings. */
  statusLabel: string | undefined;
  openSheet(): void;
  /** Dismisses an outcome. A running task continues. */
  closeSheet(): void;
}

const STATUS_LABELS = { idle: undefined, running: 'Working…', done: 'Finished', failed: 'Stopped' };

export function useTaskSheet<Result>(task: ArchiveTask<Result>): TaskSheet<Result> {
  const state = useTaskState(task);
  const [isOpen, setIsOpen] = useState(false);
  const [shownState, setShownState] = useState(state);
  if (isOpen && shownState !== state) {
    setShownState(state);
  }
  return {
    isOpen,
    shownState,
    statusLabel: STATUS_LABELS[state.status],
    openSheet: () => setIsOpen(true),
    closeSheet() {
      setIsOpen(false);
      if (state.status !== 'running') {
        void task.reset();
      }
    },
  };
}
