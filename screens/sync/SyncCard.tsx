import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { formatLastSynced } from '../../domain/sync/formatLastSynced';
import { useConflictsQuery } from '../../hooks/useConflicts';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncNowMutation, useSyncStatus } from '../../hooks/useSync';
import { ConflictSheet } from './ConflictSheet';
import { RefusedRecordsSheet } from './RefusedRecordsSheet';

const CLOCK_INTERVAL_MS = 15_000;

function describeProblem(isOnline: boolean, hasFailed: boolean): string | undefined {
  if (!isOnline) {
    return 'You’re offline';
  }
  return hasFailed ? 'Can’t sync right now' : undefined;
}

/** The Sync section of Settings. */
export function SyncCard(): ReactElement {
  const { lastSyncedAt, pendingChanges, refusedCount, failure } = useSyncStatus();
  const conflictCount = useConflictsQuery().data?.length ?? 0;
  const syncNow = useSyncNowMutation();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const problem = describeProblem(useIsOnline(), failure !== null);
  const [openSheet, setOpenSheet] = useState<'refused' | 'conflicts' | null>(null);
  const chevron = <Icon icon={ChevronRight} size={18} color="textSecondary" />;

  return (
    <>
      <Card>
        <ListRow
          icon={problem ? CloudOff : CloudCheck}
          title="Last synced"
          subtitle={problem}
          value={formatLastSynced(lastSyncedAt, currentTime)}
        />
        <ListRow icon={CloudUpload} title="Pending changes" value={String(pendingChanges)} />
        {refusedCount > 0 && (
          <ListRow
            icon={CloudAlert}
            title="Couldn’t be synced"
            color="warning"
            value={String(refusedCount)}
            trailing={chevron}
            onPress={() => setOpenSheet('refused')}
          />
        )}
        {conflictCount > 0 && (
          <ListRow
            icon={GitCompareArrows}
            title="Edited on two devices"
            value={String(conflictCount)}
            trailing={chevron}
            onPress={() => setOpenSheet('conflicts')}
          />
        )}
        <ListRow
          icon={RefreshCw}
          title="Sync now"
          color="primary"
          trailing={syncNow.isPending && <Spinner label="Syncing" />}
          isDisabled={syncNow.isPending}
          onPress={() => syncNow.mutate()}
        />
      </Card>
      <RefusedRecordsSheet isOpen={openSheet === 'refused'} onClose={() => setOpenSheet(null)} />
      <ConflictSheet isOpen={openSheet === 'conflicts'} onClose={() => setOpenSheet(null)} />
    </>
  );
}
