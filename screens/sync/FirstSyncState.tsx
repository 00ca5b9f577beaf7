import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { PlaceholderMessage } from '../../components/PlaceholderMessage';
import { IconBadge } from '../../components/IconBadge';
import { Spinner } from '../../components/Spinner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncNowMutation, useSyncStatus } from '../../hooks/useSync';

/** Replaces a list's empty state until the first sync has succeeded. */
export function FirstSyncState(): ReactElement {
  const { failure } = useSyncStatus();
  const isOnline = useIsOnline();
  const syncNow = useSyncNowMutation();

  if (isOnline && failure === null) {
    return (
      <PlaceholderMessage
        illustration={<IconBadge icon={CloudDownload} tone="primary" size="large" />}
        title="Fetching your recipes"
        message="They’ll appear here as they arrive."
      >
        <Spinner />
      </PlaceholderMessage>
    );
  }
  return (
    <PlaceholderMessage
      illustration={<IconBadge icon={CloudOff} tone="info" size="large" />}
      title={isOnline ? 'Couldn’t fetch your recipes' : 'You’re offline'}
      message="Your recipes will appear as soon as Dogear can sync. You can add new ones meanwhile."
    >
      <Button
        variant="secondary"
        label="Try again"
        isLoading={syncNow.isPending}
        onPress={() => syncNow.mutate()}
      />
    </PlaceholderMessage>
  );
}
