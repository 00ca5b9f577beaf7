import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { FirstSyncProgress } from '../../services/sync/SyncStateStore';

export function FirstSyncProgressBar({
  receivedCount,
  totalCount,
}: FirstSyncProgress): ReactElement {
  // Records written during the sync can take receivedCount past totalCount.
  const percent = totalCount ? Math.min(Math.floor((100 * receivedCount) / totalCount), 99) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Syncing your recipes"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <View className="flex-row justify-between gap-3">
        <AppText variant="secondary" weight="semibold" color="textSecondary" className="shrink">
          Syncing your recipes…
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {percent}%
        </AppText>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-primaryMuted">
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
