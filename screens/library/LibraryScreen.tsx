import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useCollectionCountsQuery } from '../../hooks/useCollectionCountsQuery';
import { useIsFirstSyncPending } from '../../hooks/useSync';
import { FirstSyncState } from '../sync/FirstSyncState';
import { EmptyLibrary } from './EmptyLibrary';
import { LibraryPlaceholder } from './LibraryPlaceholder';
import { RecipeBrowser } from './RecipeBrowser';
import { RecipeGridSkeleton } from './RecipeGridSkeleton';

export function LibraryScreen(): ReactElement {
  const counts = useCollectionCountsQuery();
  const isFirstSyncPending = useIsFirstSyncPending();

  function renderContent(): ReactElement {
    if (counts.isPending) {
      return <RecipeGridSkeleton />;
    }
    if (counts.data && counts.data.recipeCount > 0) {
      return <RecipeBrowser />;
    }
    return (
      <LibraryPlaceholder>
        {counts.isError ? (
          <ErrorState title="Couldn’t open your library" onRetry={counts.refetch} />
        ) : isFirstSyncPending ? (
          <FirstSyncState />
        ) : (
          <EmptyLibrary />
        )}
      </LibraryPlaceholder>
    );
  }

  return (
    <Screen>
      <TabHeader title="Library" />
      {renderContent()}
    </Screen>
  );
}
