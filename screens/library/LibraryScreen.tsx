import type { ReactElement } from 'react';
import { RetryMessage } from '../../components/RetryMessage';
import { GridSkeleton } from '../../components/GridSkeleton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { TabPlaceholder } from '../../components/TabPlaceholder';
import { useCollectionCountsQuery } from '../../hooks/useCollectionCountsQuery';
import { useIsFirstSyncPending } from '../../hooks/useSync';
import { PendingImportList } from '../add/PendingImportList';
import { FirstSyncState } from '../sync/FirstSyncState';
import { EmptyLibrary } from './EmptyLibrary';
import { RecipeBrowser } from './RecipeBrowser';

export function LibraryScreen(): ReactElement {
  const counts = useCollectionCountsQuery();
  const isFirstSyncPending = useIsFirstSyncPending();

  function renderPlaceholder(): ReactElement {
    if (counts.isError) {
      return <RetryMessage title="Couldn’t open your library" onRetry={counts.refetch} />;
    }
    if (counts.isSuccess && isFirstSyncPending) {
      return <FirstSyncState />;
    }
    // The count is refetched after a first sync's last page, when it may still read 0.
    return counts.isFetching ? <GridSkeleton label="Loading recipes" /> : <EmptyLibrary />;
  }

  return (
    <Screen>
      <TabHeader title="Library" />
      {counts.data?.recipeCount ? (
        <RecipeBrowser />
      ) : (
        <TabPlaceholder>
          <PendingImportList />
          {renderPlaceholder()}
        </TabPlaceholder>
      )}
    </Screen>
  );
}
