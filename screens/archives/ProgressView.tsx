import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { SheetFooter } from '../../components/SheetFooter';
import { SheetScrollView } from '../../components/SheetScrollView';
import { Spinner } from '../../components/Spinner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { ArchiveProgress } from '../../services/archives/ArchiveTask';
import { describeProgress, STAGE_TITLES } from './archiveText';

interface ProgressViewProps {
  progress: ArchiveProgress;
  onCancel: () => void;
}

export function ProgressView({ progress, onCancel }: ProgressViewProps): ReactElement {
  const { stage, completed, total } = progress;
  const isOnline = useIsOnline();
  const isImporting = stage === 'importing';
  // The system suspends a transfer when the screen locks.
  useKeepAwake();
  useAnnouncement(STAGE_TITLES[stage]);
  return (
    <>
      <SheetScrollView>
        {!isOnline && <Notice icon={CloudOff} message="You’re offline. Waiting to reconnect." />}
        <View className="items-center pb-4 pt-8">
          <Spinner size="large" />
          <ThemedText variant="section" className="mt-5 text-center">
            {STAGE_TITLES[stage]}
          </ThemedText>
          <ThemedText color="textSecondary" className="mt-1 text-center">
            {isImporting
              ? 'This carries on if you leave. If you stop it, the recipes added so far stay.'
              : 'Keep Dogear open for this step.'}
          </ThemedText>
        </View>
        <View className="pb-4">
          <ProgressBar label={describeProgress(progress)} completed={completed} total={total} />
        </View>
      </SheetScrollView>
      <SheetFooter>
        <Button
          variant="secondary"
          label={isImporting ? 'Stop importing' : 'Cancel'}
          onPress={onCancel}
        />
      </SheetFooter>
    </>
  );
}
