import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncStatus } from '../../hooks/useSync';

/** What Library says about sync, which is nothing while all is well. */
export function LibrarySyncNotice({ className }: { className?: string }): ReactElement | null {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { failure, firstSync, pendingChanges, refusedCount } = useSyncStatus();

  if (!isOnline || failure !== null) {
    const cause = isOnline ? 'Can’t sync right now' : 'Offline';
    const detail = pendingChanges > 0 ? 'Your changes will sync later' : 'Showing saved recipes';
    return (
      <Notice
        tone="neutral"
        icon={CloudOff}
        message={`${cause} · ${detail}`}
        className={className}
      />
    );
  }
  if (firstSync?.totalCount) {
    return (
      <View className={className}>
        <ProgressBar
          label="Syncing your recipes"
          completed={firstSync.receivedCount}
          total={firstSync.totalCount}
        />
      </View>
    );
  }
  if (refusedCount > 0) {
    return (
      <Notice
        tone="warning"
        icon={CloudAlert}
        message={`${pluralize('change', refusedCount, true)} couldn’t be synced`}
        action={{ label: 'View', onPress: () => navigation.navigate('Settings') }}
        className={className}
      />
    );
  }
  return null;
}
