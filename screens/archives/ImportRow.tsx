import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { type ReactElement, useEffect } from 'react';

import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../contexts/AccountContext';
import { usePickArchiveMutation, useTaskState } from '../../hooks/useArchives';
import { JOB_FAILURE_MESSAGES, TASK_FAILURE_MESSAGES } from './archiveText';
import { ImportResultView } from './ImportResultView';
import { ProgressView } from './ProgressView';
import { StartView } from './StartView';
import { useTaskSheet } from './useTaskSheet';

const TITLE = 'Import from another app';

const SOURCES = [
  {
    icon: BookOpen,
    title: 'Paprika',
    subtitle: 'Export in Paprika Recipe Format, then choose the .paprikarecipes file',
  },
  {
    icon: NotebookText,
    title: 'Mela',
    subtitle: 'Export your recipes, then choose the .melarecipes file',
  },
  { icon: FileArchive, title: 'Dogear', subtitle: 'Choose the ZIP from Export everything' },
];

export function ImportRow(): ReactElement {
  const { archives } = useAccount();
  const { isOpen, shownState, statusLabel, openSheet, closeSheet } = useTaskSheet(
    archives.importTask,
  );
  const state = useTaskState(archives.importTask);
  const hasJobFailed = state.status === 'done' && Boolean(state.result.error);
  const pickArchive = usePickArchiveMutation();

  useEffect(() => void archives.resumeImport(), [archives]);

  function openImport(): void {
    openSheet();
    void archives.resumeImport();
  }

  function renderStartView(errorMessage: string | null): ReactElement {
    return (
      <StartView
        rows={SOURCES}
        errorMessage={errorMessage}
        offlineMessage="You’re offline. Reconnect to import your recipes."
        actionLabel="Choose a file"
        onStart={() => pickArchive.mutate()}
      />
    );
  }

  function renderContent(): ReactElement {
    switch (shownState.status) {
      case 'idle':
        return renderStartView(null);
      case 'failed':
        return renderStartView(TASK_FAILURE_MESSAGES[shownState.failure]);
      case 'running':
        return (
          <ProgressView
            progress={shownState.progress}
            onCancel={() => void archives.importTask.reset()}
          />
        );
      case 'done': {
        const job = shownState.result;
        return job.error && job.processedCount === 0 ? (
          renderStartView(JOB_FAILURE_MESSAGES[job.error])
        ) : (
          <ImportResultView job={job} onDone={closeSheet} />
        );
      }
    }
  }

  return (
    <>
      <ListRow
        title={TITLE}
        icon={Download}
        value={hasJobFailed ? 'Stopped' : statusLabel}
        onPress={openImport}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={TITLE}
        subtitle="Photos come too, and categories become cookbooks."
      >
        {renderContent()}
      </Sheet>
    </>
  );
}
