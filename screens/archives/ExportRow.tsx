import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../contexts/AccountContext';
import { TASK_FAILURE_MESSAGES } from './archiveText';
import { ExportResultView } from './ExportResultView';
import { ProgressView } from './ProgressView';
import { StartView } from './StartView';
import { useTaskSheet } from './useTaskSheet';

const TITLE = 'Export everything';

const CONTENTS = [
  { icon: BookOpen, title: 'Every recipe', subtitle: 'With its photo, notes and tried date' },
  { icon: CalendarDays, title: 'Cookbooks and plan', subtitle: 'In the order you put them' },
  {
    icon: FileArchive,
    title: 'One ZIP file',
    subtitle: 'In an open format, which Dogear can import again',
  },
];

export function ExportRow(): ReactElement {
  const { archives } = useAccount();
  const { isOpen, shownState, statusLabel, openSheet, closeSheet } = useTaskSheet(
    archives.exportTask,
  );
  const errorMessage =
    shownState.status === 'failed' ? TASK_FAILURE_MESSAGES[shownState.failure] : null;

  return (
    <>
      <ListRow title={TITLE} icon={Share} value={statusLabel} onPress={openSheet} />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={TITLE}
        subtitle="Keep a copy of your collection, or take it elsewhere."
      >
        {(shownState.status === 'idle' || shownState.status === 'failed') && (
          <StartView
            rows={CONTENTS}
            errorMessage={errorMessage}
            offlineMessage="You’re offline. Reconnect to export your recipes."
            actionLabel={errorMessage ? 'Try again' : 'Create export'}
            onStart={() => void archives.startExport()}
          />
        )}
        {shownState.status === 'running' && (
          <ProgressView
            progress={shownState.progress}
            onCancel={() => void archives.exportTask.reset()}
          />
        )}
        {shownState.status === 'done' && (
          <ExportResultView result={shownState.result} onDone={closeSheet} />
        )}
      </Sheet>
    </>
  );
}
