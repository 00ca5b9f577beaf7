import { type ReactElement, useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useSyncNowMutation } from '../hooks/useSync';
import { useColors } from '../theme/colors';

/** Pull-to-refresh that syncs. On Android the scroll view passes itself and its style as props. */
export function SyncRefreshControl(props: ViewProps): ReactElement {
  const colors = useColors();
  const syncNow = useSyncNowMutation();
  // `isPending` turns true a tick after `onRefresh`, by which time the native spinner has retracted.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    syncNow.mutate(undefined, { onSettled: () => setIsRefreshing(false) });
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
