import type { ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useSyncNowMutation } from '../hooks/useSync';
import { useColors } from '../theme/colors';

/** Pull-to-refresh that syncs. On Android the scroll view passes itself and its style as props. */
export function SyncRefreshControl(props: ViewProps): ReactElement {
  const colors = useColors();
  const syncNow = useSyncNowMutation();
  return (
    <RefreshControl
      {...props}
      refreshing={syncNow.isPending}
      onRefresh={() => syncNow.mutate()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
